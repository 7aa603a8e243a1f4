// Owner: readings
import type { SeedContext } from './seedContext';

export async function seedReadings(_context: SeedContext): Promise<void> {}
