import type { SeedContext } from './context';

export async function seedAbsences(_context: SeedContext): Promise<void> {}
