import type { SeedContext } from './context';

export async function seedFiles(_context: SeedContext): Promise<void> {}
