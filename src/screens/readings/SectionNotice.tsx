import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Column } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { SectionAction } from '../../features/readings/readingPermissions';
import type { SectionState } from '../../features/readings/section';

interface SectionNoticeProps {
  state: SectionState;
  actions: SectionAction[];
  /** How many more sections the user may hold. */
  remainingCount: number;
  isBlockedByLimit: boolean;
  isOrganising: boolean;
}

/** Says what taking a section of an open reading involves, or why it cannot be changed. */
export function SectionNotice({
  state,
  actions,
  remainingCount,
  isBlockedByLimit,
  isOrganising,
}: SectionNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  if (isBlockedByLimit) {
    return <Banner message={t('errors.sectionLimitReached')} />;
  }
  if (state === 'taken' && actions.length === 0) {
    const key = isOrganising ? 'readings.section.releaseLater' : 'errors.sectionAlreadyTaken';
    return <Banner message={t(key)} />;
  }
  if (state !== 'free') {
    return null;
  }
  return (
    <Column gap="xs">
      <Text variant="captionStrong" color="secondaryText" align="center">
        {t('readings.section.remaining', { count: remainingCount })}
      </Text>
      {!isOrganising && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('readings.section.nameNotice')}
        </Text>
      )}
    </Column>
  );
}
