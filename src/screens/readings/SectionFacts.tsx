import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { DetailRow } from '../../components/DetailRow';
import type { CurrentUser } from '../../features/account/userProfile';
import { isOrganiser } from '../../features/readings/readingPermissions';
import type { Section } from '../../features/readings/section';
import { getSectionRange } from '../../features/readings/sectionRanges';
import type { ReadingDetail } from '../../hooks/readings/useReadingDetail';
import { useSectionHolders } from '../../hooks/readings/useSectionHolders';
import { useFormatDate } from '../../hooks/useFormatDate';

interface SectionFactsProps {
  detail: ReadingDetail;
  section: Section;
  user: CurrentUser;
}

/** The section's surahs and pages, its due date and its holder. */
export function SectionFacts({ detail, section, user }: SectionFactsProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const { reading } = detail;
  const { sectionNumber, state, takenBy, initials } = section;
  const { start, end, firstPage, lastPage } = getSectionRange(sectionNumber);
  const isOwn = takenBy === user.id;
  const holders = useSectionHolders(
    detail,
    state !== 'free' && !isOwn && isOrganiser(reading, user),
  );
  const fullName = holders.data?.find((holder) => holder.sectionNumber === sectionNumber)?.name;
  const holderLabel = isOwn ? t('readings.detail.you') : (fullName ?? initials);

  return (
    <Card>
      <DetailRow label={t('readings.section.surahs')} value={`${start} – ${end}`} />
      <DetailRow label={t('readings.section.pages')} value={`${firstPage}–${lastPage}`} />
      {reading.dueDate !== null && (
        <DetailRow
          label={t('readings.section.dueDate')}
          value={formatDate(reading.dueDate, 'dayMonthWeekday')}
        />
      )}
      {!!holderLabel && <DetailRow label={t('readings.section.holder')} value={holderLabel} />}
    </Card>
  );
}
