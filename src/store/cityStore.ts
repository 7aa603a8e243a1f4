// Owner: prayer
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useCityStore = createPersistedStore(
  { key: 'city', version: 1, schema: z.object({}) },
  {},
);
