import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, ErrorBanner, OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import type { CurrentUser } from '../../features/account/userProfile';
import {
  getSectionActions,
  isOrganiser,
  type SectionAction,
} from '../../features/readings/readingPermissions';
import {
  getHeldSections,
  MAX_HELD_SECTION_COUNT,
  type Section,
} from '../../features/readings/section';
import type { ReadingDetail } from '../../hooks/readings/useReadingDetail';
import type { SectionCommand } from '../../hooks/readings/useSectionMutation';
import { useTurkeyDate } from '../../hooks/readings/useTurkeyDate';
import { AssigneeForm } from './AssigneeForm';
import { SectionFacts } from './SectionFacts';

const OWN_ACTION_LABELS = {
  take: 'readings.section.take',
  assign: 'readings.section.assign',
  finish: 'readings.section.finish',
  undoFinish: 'readings.section.undoFinish',
  release: 'readings.section.release',
} as const;

const ORGANISER_ACTION_LABELS = {
  ...OWN_ACTION_LABELS,
  finish: 'readings.section.finishForOther',
  release: 'readings.section.releaseForOther',
} as const;

interface SectionSheetContentProps {
  detail: ReadingDetail;
  section: Section;
  user: CurrentUser;
  isOffline: boolean;
  isPending: boolean;
  error: Error | null;
  onCommand: (command: SectionCommand) => void;
  onClose: () => void;
}

/** Assigning and releasing are steps within this sheet, because iOS presents one at a time. */
export function SectionSheetContent({
  detail,
  section,
  user,
  isOffline,
  isPending,
  error,
  onCommand,
  onClose,
}: SectionSheetContentProps): ReactElement {
  const { t } = useTranslation();
  const today = useTurkeyDate();
  const [chosenAction, setChosenAction] = useState<SectionAction | null>(null);
  const { reading, sections } = detail;
  const isOwn = section.takenBy === user.id;
  const labels = isOwn ? OWN_ACTION_LABELS : ORGANISER_ACTION_LABELS;
  const actions = getSectionActions(reading, section, user, today);
  // The section is live, so the chosen action can cease to apply.
  const step = actions.find((action) => action === chosenAction);
  const remainingCount = MAX_HELD_SECTION_COUNT - getHeldSections(sections, user.id).length;

  function exceedsLimit(action: SectionAction): boolean {
    return remainingCount === 0 && (action === 'take' || (action === 'undoFinish' && isOwn));
  }

  function chooseAction(action: SectionAction): void {
    setChosenAction(action);
    if (action !== 'assign' && action !== 'release') {
      onCommand({ action, section });
    }
  }

  function renderNotice(): ReactElement | null {
    if (error) {
      return <ErrorBanner error={error} />;
    }
    if (isOffline) {
      return <OfflineBanner />;
    }
    if (reading.status !== 'open' || step) {
      return null;
    }
    if (actions.some(exceedsLimit)) {
      return <Banner message={t('errors.sectionLimitReached')} />;
    }
    if (section.state === 'taken' && actions.length === 0) {
      const isOrganising = isOrganiser(reading, user);
      return (
        <Banner
          message={t(isOrganising ? 'readings.section.releaseLater' : 'errors.sectionAlreadyTaken')}
        />
      );
    }
    return null;
  }

  function renderControls(): ReactElement | ReactElement[] {
    if (step === 'assign') {
      return (
        <AssigneeForm
          isPending={isPending}
          isDisabled={isOffline}
          onSubmit={(name) => onCommand({ action: 'assign', section, name })}
        />
      );
    }
    if (step === 'release') {
      return (
        <>
          <Text>{t(`${labels.release}Message`)}</Text>
          <Button
            variant="destructive"
            label={t(labels.release)}
            isLoading={isPending}
            isDisabled={isOffline}
            onPress={() => onCommand({ action: 'release', section })}
          />
        </>
      );
    }
    return actions.map((action) => (
      <Button
        key={action}
        variant={action === 'take' || action === 'finish' ? 'primary' : 'secondary'}
        label={t(labels[action])}
        isLoading={isPending && action === step}
        isDisabled={isOffline || exceedsLimit(action) || (isPending && action !== step)}
        onPress={() => chooseAction(action)}
      />
    ));
  }

  return (
    <>
      <SectionFacts detail={detail} section={section} user={user} />
      {renderNotice()}
      {actions.includes('take') && remainingCount > 0 && step !== 'assign' && (
        <Text variant="caption" color="secondaryText" align="center">
          {t('readings.section.remaining', { count: remainingCount })}{' '}
          {t('readings.section.nameNotice')}
        </Text>
      )}
      {renderControls()}
      <Button
        variant="secondary"
        label={t(actions.length > 0 ? 'common.cancel' : 'common.close')}
        onPress={onClose}
      />
    </>
  );
}
