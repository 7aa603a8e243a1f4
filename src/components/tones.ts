import type { ColorName } from '../theme/colors';

/** The colour pairs of badges and banners. */
export const TONES = {
  brand: { background: 'brandTint', foreground: 'brandText' },
  accent: { background: 'accentTint', foreground: 'accent' },
  neutral: { background: 'controlBackground', foreground: 'secondaryText' },
  error: { background: 'errorTint', foreground: 'error' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

export type Tone = keyof typeof TONES;
