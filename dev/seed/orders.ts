// Owner: orders
import type { SeedContext } from './seedContext';

export async function seedOrders(_context: SeedContext): Promise<void> {}
