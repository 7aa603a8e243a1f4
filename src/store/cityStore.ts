import { z } from 'zod';
import { citySchema, type City } from '../features/prayerTimes/city';
import { createPersistedStore } from './createPersistedStore';

const cityStateSchema = z.object({
  city: citySchema.nullable(),
  /** The user whose profile has this city, or null until a profile has it. */
  syncedUserId: z.string().nullable(),
});

export const useCityStore = createPersistedStore(
  { key: 'city', version: 1, schema: cityStateSchema },
  { city: null, syncedUserId: null },
);

export function chooseCity(city: City): void {
  useCityStore.setState({ city, syncedUserId: null });
}

/** Sets a city that the user's profile already has. */
export function setSyncedCity(city: City, userId: string): void {
  useCityStore.setState({ city, syncedUserId: userId });
}
