// Owner: library
import type { SeedContext } from './seedContext';

export async function seedLibrary(_context: SeedContext): Promise<void> {}
