import { seedAudio } from './audio';
import { seedHolyDays } from './holyDays';
import { seedLibrary } from './library';
import { seedOrders } from './orders';
import { seedReadings } from './readings';
import { seedSayings } from './sayings';
import type { Seed } from './seedContext';

export const allSeeds: Seed[] = [
  seedSayings,
  seedHolyDays,
  seedLibrary,
  seedAudio,
  seedOrders,
  seedReadings,
];
