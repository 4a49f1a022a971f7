import type { SeedContext } from './context';

export async function seedFleet(_context: SeedContext): Promise<void> {}
