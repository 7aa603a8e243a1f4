import { useColorScheme } from 'react-native';
import type { ReaderThemeName, TextSizeName } from '../../features/reader/appearance';
import { useReaderAppearanceStore } from '../../store/readerAppearanceStore';
import { readerThemes, type ReaderTheme } from '../../theme/readerThemes';

interface ReaderAppearance {
  themeName: ReaderThemeName;
  theme: ReaderTheme;
  textSizeName: TextSizeName;
}

export function useReaderAppearance(): ReaderAppearance {
  const { chosenThemeName, textSizeName } = useReaderAppearanceStore();
  const systemThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const themeName = chosenThemeName ?? systemThemeName;
  return { themeName, theme: readerThemes[themeName], textSizeName };
}
