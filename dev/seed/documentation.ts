import type { SeedContext } from './context';

export async function seedDocumentation(_context: SeedContext): Promise<void> {}
