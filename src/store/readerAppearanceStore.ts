import { z } from 'zod';
import {
  READER_THEME_NAMES,
  TEXT_SIZE_NAMES,
  type ReaderThemeName,
  type TextSizeName,
} from '../features/reader/appearance';
import { createPersistedStore } from './createPersistedStore';

const readerAppearanceSchema = z.object({
  /** Null follows the system's light or dark setting. */
  chosenThemeName: z.enum(READER_THEME_NAMES).nullable(),
  textSizeName: z.enum(TEXT_SIZE_NAMES),
});

export const useReaderAppearanceStore = createPersistedStore(
  { key: 'readerAppearance', version: 1, schema: readerAppearanceSchema },
  { chosenThemeName: null, textSizeName: 'medium' },
);

export function chooseReaderTheme(chosenThemeName: ReaderThemeName): void {
  useReaderAppearanceStore.setState({ chosenThemeName });
}

export function chooseTextSize(textSizeName: TextSizeName): void {
  useReaderAppearanceStore.setState({ textSizeName });
}
