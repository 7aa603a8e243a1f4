import { fillHolyDaysContract } from '../../src/features/holyDays/holyDaysContracts';
import type { SeedContext } from './seedContext';

export async function seedHolyDays({ callAs }: SeedContext): Promise<void> {
  await callAs('staff', fillHolyDaysContract, {});
}
