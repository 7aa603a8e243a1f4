import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import ListIcon from 'lucide-react-native/icons/list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Slider } from '../../components/Slider';
import { Row } from '../../components/Stack';
import type { BookLocation, BookManifest } from '../../features/reader/bookFile';
import { getFraction, getLocationAtFraction } from '../../features/reader/position';
import { useVisibleLocation, type PageStore } from '../../hooks/reader/useVisibleLocation';
import { useTheme } from '../../hooks/useTheme';
import { radii, SCREEN_MARGIN, spacing } from '../../theme/layout';
import { LocationLabel } from './LocationLabel';

interface ControlPanelProps {
  manifest: BookManifest;
  pageStore: PageStore;
  returnButton: ReactNode;
  onSlide: (fraction: number) => void;
  onOpenContents: () => void;
  onOpenAppearance: () => void;
}

export function ControlPanel({
  manifest,
  pageStore,
  returnButton,
  onSlide,
  onOpenContents,
  onOpenAppearance,
}: ControlPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors, dockShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const location = useVisibleLocation(pageStore);
  const { chapterLengths, direction } = manifest;
  // While the slider is dragged, the label shows where releasing it would lead.
  const [draggedLocation, setDraggedLocation] = useState<BookLocation | null>(null);
  const panelStyle = {
    backgroundColor: colors.background,
    boxShadow: dockShadow,
    paddingBottom: Math.max(insets.bottom, spacing.sm) + spacing.md,
  };

  return (
    <View style={[styles.panel, panelStyle]}>
      {returnButton && <View style={styles.returnButton}>{returnButton}</View>}
      <LocationLabel manifest={manifest} location={draggedLocation ?? location} />
      <Slider
        label={t('reader.position')}
        fraction={getFraction(chapterLengths, location)}
        isInverted={direction === 'rtl'}
        onDrag={(fraction) => setDraggedLocation(getLocationAtFraction(chapterLengths, fraction))}
        onRelease={(fraction) => {
          setDraggedLocation(null);
          onSlide(fraction);
        }}
      />
      <Row gap="md" isWrapping>
        <Button
          isCompact
          variant="secondary"
          icon={ListIcon}
          label={t('reader.contents.title')}
          onPress={onOpenContents}
          style={styles.button}
        />
        <Button
          isCompact
          variant="secondary"
          icon={ALargeSmall}
          label={t('reader.appearance.title')}
          onPress={onOpenAppearance}
          style={styles.button}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.xl,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  returnButton: { marginBottom: spacing.lg },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
