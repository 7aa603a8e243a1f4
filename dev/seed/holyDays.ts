// Owner: prayer
import type { SeedContext } from './seedContext';

export async function seedHolyDays(_context: SeedContext): Promise<void> {}
