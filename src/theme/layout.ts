export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 8, field: 16, card: 24, sheet: 32, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.xl;

/** Above the platforms' 44 points, because many users are over 60. */
export const MIN_TOUCH_SIZE = 48;
