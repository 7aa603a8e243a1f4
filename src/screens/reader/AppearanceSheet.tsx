import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  getTextSize,
  READER_THEME_NAMES,
  TEXT_SIZE_NAMES,
  type ReaderThemeName,
} from '../../features/reader/appearance';
import { useReaderAppearance } from '../../hooks/reader/useReaderAppearance';
import { ThemeContext, useTheme } from '../../hooks/useTheme';
import { chooseReaderTheme, chooseTextSize } from '../../store/readerAppearanceStore';
import { radii, spacing } from '../../theme/layout';
import { readerThemes } from '../../theme/readerThemes';
import { fonts } from '../../theme/typography';

interface AppearanceSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function AppearanceSheet({ isOpen, onClose }: AppearanceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { themeName, textSizeName } = useReaderAppearance();
  const segments = TEXT_SIZE_NAMES.map((name) => ({
    value: name,
    label: t(`reader.appearance.textSizes.${name}`),
    labelStyle: { fontFamily: fonts.serif, ...getTextSize(name) },
  }));

  return (
    <Sheet isDimmed={false} isOpen={isOpen} onClose={onClose} title={t('reader.appearance.title')}>
      <Row role="radiogroup" aria-label={t('reader.appearance.theme')} gap="md" align="stretch">
        {READER_THEME_NAMES.map((name) => (
          <ThemeOption key={name} name={name} isSelected={name === themeName} />
        ))}
      </Row>
      <SegmentedControl segments={segments} value={textSizeName} onChange={chooseTextSize} />
    </Sheet>
  );
}

interface ThemeOptionProps {
  name: ReaderThemeName;
  isSelected: boolean;
}

/** A sample of the theme, in the theme's own colours. */
function ThemeOption({ name, isSelected }: ThemeOptionProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const theme = readerThemes[name];
  const label = t(`reader.appearance.themes.${name}`);
  const border = isSelected
    ? [styles.selected, { borderColor: colors.brandText }]
    : { borderColor: colors.progressTrack };

  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => chooseReaderTheme(name)}
      style={[styles.option, { backgroundColor: theme.pageColor }, border]}
    >
      <ThemeContext value={theme}>
        <Text variant="serif" maxFontSizeMultiplier={1.3} style={styles.sample}>
          Aa
        </Text>
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </ThemeContext>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  // The padding gives way to the thicker border, so that the sample does not move.
  selected: { borderWidth: 3, paddingVertical: spacing.md - 2 },
  sample: { fontSize: 26, lineHeight: 34 },
});
