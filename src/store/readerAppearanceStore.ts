// Owner: reader
import { z } from 'zod';
import { createPersistedStore } from './createPersistedStore';

export const useReaderAppearanceStore = createPersistedStore(
  { key: 'readerAppearance', version: 1, schema: z.object({}) },
  {},
);
