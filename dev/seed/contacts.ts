import type { SeedContext } from './context';

export async function seedContacts(_context: SeedContext): Promise<void> {}
