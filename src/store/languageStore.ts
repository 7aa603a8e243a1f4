import { z } from 'zod';
import { languageSchema, type Language } from '../features/common/schemas';
import { createPersistedStore } from './createPersistedStore';

const languageStateSchema = z.object({
  /** Null follows the phone's language. */
  chosenLanguage: languageSchema.nullable(),
});

export const useLanguageStore = createPersistedStore(
  { key: 'language', version: 1, schema: languageStateSchema },
  { chosenLanguage: null },
);

export function chooseLanguage(chosenLanguage: Language | null): void {
  useLanguageStore.setState({ chosenLanguage });
}

export function getLanguage(): Language {
  const { chosenLanguage } = useLanguageStore.getState();
  if (chosenLanguage) {
    return chosenLanguage;
  }
  return Intl.DateTimeFormat().resolvedOptions().locale.startsWith('tr') ? 'tr' : 'en';
}
