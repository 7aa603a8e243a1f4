import type { SectionState } from '../../features/readings/section';
import type { ColorName } from '../../theme/colors';

/** The colours of the strip's bars and the legend's swatches. */
export const SECTION_STATE_COLORS: Record<SectionState, ColorName> = {
  finished: 'brandText',
  taken: 'accentFill',
  free: 'progressTrack',
};
