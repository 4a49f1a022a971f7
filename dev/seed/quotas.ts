import type { SeedContext } from './context';

export async function seedQuotas(_context: SeedContext): Promise<void> {}
