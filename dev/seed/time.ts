import type { SeedContext } from './context';

export async function seedTime(_context: SeedContext): Promise<void> {}
