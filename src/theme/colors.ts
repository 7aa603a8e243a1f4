const lightColors = {
  background: '#FAF8EE',
  cardBackground: '#FFFFFF',
  controlBackground: '#F0EDDD',
  progressTrack: '#E2DEC9',
  brand: '#064E3B',
  textOnBrand: '#FFFFFF',
  secondaryTextOnBrand: '#BFDCCF',
  brandText: '#064E3B',
  brandTint: '#DCEAE1',
  accent: '#6B5500',
  accentFill: '#C9AE5B',
  accentTint: '#F1E5BC',
  text: '#17211C',
  secondaryText: '#525C55',
  outline: '#7C867F',
  error: '#A32A21',
  errorTint: '#F8E3DD',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

const darkColors: Colors = {
  background: '#0D1512',
  cardBackground: '#17221D',
  controlBackground: '#1F2D27',
  progressTrack: '#2C3D35',
  brand: '#1F5A47',
  textOnBrand: '#F0F7F3',
  secondaryTextOnBrand: '#BFDCCF',
  brandText: '#93D9BF',
  brandTint: '#1B352B',
  accent: '#E3CD86',
  accentFill: '#E3CD86',
  accentTint: '#3A3320',
  text: '#ECF2EE',
  secondaryText: '#A7B6AD',
  outline: '#6B7A72',
  error: '#F2B8B0',
  errorTint: '#3D211E',
};

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** The `boxShadow` that sets a bar at the bottom edge apart from the content above it. */
  dockShadow: string;
}

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  dockShadow: '0 -6px 24px rgba(6, 78, 59, 0.07)',
};
export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  dockShadow: '0 -4px 16px rgba(0, 0, 0, 0.6)',
};

/** For what lies over a dark screen. Dimming hardly shows there, so its surfaces are lighter. */
export const elevatedDarkTheme: Theme = {
  ...darkTheme,
  colors: {
    ...darkColors,
    background: '#17221D',
    cardBackground: '#1F2D27',
    controlBackground: '#263730',
    progressTrack: '#384C42',
    brandTint: '#204034',
  },
};
