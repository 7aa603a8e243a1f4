import type { TextStyle } from 'react-native';

/** Android finds a font by its file name and iOS by its PostScript name; here they are equal. */
export const fonts = {
  display: 'Manrope-ExtraBold',
  heading: 'Manrope-Bold',
  body: 'PlusJakartaSans-Regular',
  bodyStrong: 'PlusJakartaSans-SemiBold',
  serif: 'Literata-Regular',
  serifStrong: 'Literata-SemiBold',
  arabic: 'Amiri-Regular',
} as const;

export const typography = {
  countdown: {
    fontFamily: fonts.display,
    fontSize: 42,
    lineHeight: 52,
    fontVariant: ['tabular-nums'],
  },
  largeTitle: { fontFamily: fonts.display, fontSize: 30, lineHeight: 38, letterSpacing: -0.4 },
  title: { fontFamily: fonts.heading, fontSize: 19, lineHeight: 26 },
  heading: { fontFamily: fonts.heading, fontSize: 17, lineHeight: 24 },
  figure: {
    fontFamily: fonts.heading,
    fontSize: 19,
    lineHeight: 26,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.body, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: fonts.bodyStrong, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: fonts.body, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: fonts.bodyStrong, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.bodyStrong, fontSize: 12, lineHeight: 16 },
  quote: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 29 },
  serif: { fontFamily: fonts.serif, fontSize: 16, lineHeight: 25 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
