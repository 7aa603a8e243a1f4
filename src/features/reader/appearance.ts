export const READER_THEME_NAMES = ['light', 'sepia', 'dark'] as const;
export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

export const TEXT_SIZE_NAMES = ['small', 'medium', 'large'] as const;
export type TextSizeName = (typeof TEXT_SIZE_NAMES)[number];

interface TextSize {
  fontSize: number;
  lineHeight: number;
}

const TEXT_SIZES: Record<TextSizeName, TextSize> = {
  small: { fontSize: 16, lineHeight: 26 },
  medium: { fontSize: 19, lineHeight: 31 },
  large: { fontSize: 24, lineHeight: 38 },
};

/** `fontScale` is the system's. React Native's `Text` applies that itself; a WebView does not. */
export function getTextSize(name: TextSizeName, fontScale = 1): TextSize {
  const { fontSize, lineHeight } = TEXT_SIZES[name];
  return { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale };
}
