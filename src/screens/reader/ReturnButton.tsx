import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import type { BookLocation, BookManifest } from '../../features/reader/bookFile';
import { getFraction, getPercent } from '../../features/reader/position';

interface ReturnButtonProps {
  manifest: BookManifest;
  origin: BookLocation;
  onPress: () => void;
}

export function ReturnButton({ manifest, origin, onPress }: ReturnButtonProps): ReactElement {
  const { t } = useTranslation();
  const percent = getPercent(getFraction(manifest.chapterLengths, origin));
  return (
    <Button
      isCompact
      variant="secondary"
      icon={Undo2}
      label={t('reader.returnTo', { percent })}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { flexShrink: 1 } });
