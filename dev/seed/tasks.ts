import type { SeedContext } from './context';

export async function seedTasks(_context: SeedContext): Promise<void> {}
