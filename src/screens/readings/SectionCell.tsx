import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Section, SectionState } from '../../features/readings/section';
import { useTheme } from '../../hooks/useTheme';
import type { ColorName } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';

export const CELL_HEIGHT = 60;

// Five cells share a row, so larger text would not fit a 320-point screen.
const MAX_FONT_SCALE = 1.3;

const CELL_COLORS = {
  free: { background: 'cardBackground', number: 'text', caption: 'secondaryText' },
  taken: { background: 'accentTint', number: 'accent', caption: 'accent' },
  finished: { background: 'brand', number: 'textOnBrand', caption: 'secondaryTextOnBrand' },
} satisfies Record<SectionState, Record<string, ColorName>>;

interface SectionCellProps {
  section: Section;
  isOwn: boolean;
  onSelect: (sectionNumber: number) => void;
}

/** Memoised: an unchanged `section` keeps its identity, so a change re-renders one cell. */
export const SectionCell = memo(function SectionCell({
  section: { sectionNumber, state, initials },
  isOwn,
  onSelect,
}: SectionCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const cellColors = CELL_COLORS[state];
  const stateLabel = t(`readings.states.${state}`);
  const holderLabel = isOwn ? t('readings.detail.you') : initials;
  const labelParts = [t('readings.sectionTitle', { sectionNumber }), stateLabel, holderLabel];
  const backgroundColor = colors[cellColors.background];
  const borderColor = isOwn && state === 'taken' ? colors.accent : backgroundColor;

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => onSelect(sectionNumber)}
      style={[styles.cell, { backgroundColor, borderColor }]}
    >
      <Text variant="title" color={cellColors.number} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {sectionNumber}
      </Text>
      <Row style={styles.caption}>
        {state === 'finished' && <Icon glyph={Check} color={cellColors.caption} size={12} />}
        <Text
          style={styles.initials}
          variant="label"
          color={cellColors.caption}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {state === 'free' ? stateLabel : holderLabel}
        </Text>
      </Row>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    minHeight: CELL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderWidth: 2,
    borderRadius: radii.field,
  },
  caption: { minHeight: 16, gap: 2 },
  // Keeps narrow pairs such as "İI" apart.
  initials: { letterSpacing: 0.5 },
});
