import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { BookLocation, BookManifest } from '../../features/reader/bookFile';
import { findContentsEntry, getFraction, getPercent } from '../../features/reader/position';

interface LocationLabelProps {
  manifest: BookManifest;
  location: BookLocation;
}

export function PercentLabel({ manifest, location }: LocationLabelProps): ReactElement {
  const { t } = useTranslation();
  const value = getPercent(getFraction(manifest.chapterLengths, location));
  return (
    <Text
      variant="caption"
      color="secondaryText"
      maxFontSizeMultiplier={1.3}
      style={styles.percent}
    >
      {t('common.percent', { value })}
    </Text>
  );
}

/** The title of the chapter that `location` lies in, and its percentage. */
export function LocationLabel({ manifest, location }: LocationLabelProps): ReactElement {
  return (
    <Row gap="md">
      <Text variant="caption" color="secondaryText" numberOfLines={1} style={styles.title}>
        {findContentsEntry(manifest.contents, location)?.title ?? manifest.title}
      </Text>
      <PercentLabel manifest={manifest} location={location} />
    </Row>
  );
}

const styles = StyleSheet.create({
  // An Arabic title would otherwise align right, against the percentage.
  title: { flex: 1, textAlign: 'left' },
  percent: { flexShrink: 0, fontVariant: ['tabular-nums'] },
});
