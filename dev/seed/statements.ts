import type { SeedContext } from './context';

export async function seedStatements(_context: SeedContext): Promise<void> {}
