import type { SeedContext } from './context';

export async function seedPlanning(_context: SeedContext): Promise<void> {}
