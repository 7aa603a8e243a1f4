import { elevatedDarkTheme, lightTheme, type Theme } from './colors';

/** `colors.background` is the ground of the reader's sheets and panels, above the page. */
export interface ReaderTheme extends Theme {
  pageColor: string;
  highlightColor: string;
}

export const readerThemes = {
  light: {
    ...lightTheme,
    pageColor: '#FDFCF7',
    highlightColor: '#F1DF9E',
  },
  sepia: {
    ...lightTheme,
    pageColor: '#F3E9D2',
    highlightColor: '#E3C876',
    colors: {
      ...lightTheme.colors,
      background: '#FAF2DF',
      cardBackground: '#F3E9D2',
      controlBackground: '#E9DDBF',
      progressTrack: '#DCCCA3',
      brandTint: '#E0E3C9',
      text: '#33261A',
      secondaryText: '#5F503E',
      outline: '#87775F',
    },
  },
  dark: {
    ...elevatedDarkTheme,
    pageColor: '#111714',
    highlightColor: '#5A4D1E',
    colors: { ...elevatedDarkTheme.colors, text: '#DDE3D8' },
  },
} satisfies Record<string, ReaderTheme>;
