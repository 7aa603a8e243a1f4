// Owner: library
import type { SeedContext } from './seedContext';

export async function seedAudio(_context: SeedContext): Promise<void> {}
