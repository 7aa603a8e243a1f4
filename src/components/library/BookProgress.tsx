import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../ProgressBar';
import { Column } from '../Stack';
import { Text } from '../Text';

interface BookProgressProps {
  kind: 'downloading' | 'reading';
  /** From 0 to 1. */
  fraction: number;
}

export function BookProgress({ kind, fraction }: BookProgressProps): ReactElement {
  const { t } = useTranslation();
  const percent = Math.round(fraction * 100);
  const readingLabel =
    fraction === 1 ? t('library.finished') : t('library.percentRead', { percent });
  return (
    <Column gap="sm">
      <ProgressBar fraction={fraction} color={kind === 'reading' ? 'brandText' : 'accentFill'} />
      <Text variant="caption" color="secondaryText">
        {kind === 'reading' ? readingLabel : t('library.downloading', { percent })}
      </Text>
    </Column>
  );
}
