// Owner: lead
import type { SeedContext } from './seedContext';

export async function seedSayings(_context: SeedContext): Promise<void> {}
