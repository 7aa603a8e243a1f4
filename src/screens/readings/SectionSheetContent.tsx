import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { ErrorBanner, OfflineBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Stack';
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
import { ConfirmationStep } from './ConfirmationStep';
import { SectionFacts } from './SectionFacts';
import { SectionNotice } from './SectionNotice';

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
  const { sectionNumber, state } = section;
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

  function renderStep(): ReactElement {
    if (step === 'assign') {
      return (
        <AssigneeForm
          isPending={isPending}
          onSubmit={(name) => onCommand({ action: 'assign', section, name })}
          onCancel={onClose}
        />
      );
    }
    if (step === 'release') {
      return (
        <ConfirmationStep
          message={t(`${labels.release}Message`)}
          confirmLabel={t(labels.release)}
          isPending={isPending}
          onConfirm={() => onCommand({ action: 'release', section })}
          onCancel={onClose}
        />
      );
    }
    return (
      <>
        {reading.status === 'open' && !error && !isOffline && (
          <SectionNotice
            state={state}
            actions={actions}
            remainingCount={remainingCount}
            isBlockedByLimit={actions.some(exceedsLimit)}
            isOrganising={isOrganiser(reading, user)}
          />
        )}
        {actions.map((action) => (
          <Button
            key={action}
            variant={action === 'take' || action === 'finish' ? 'primary' : 'secondary'}
            label={t(labels[action])}
            isLoading={isPending && action === step}
            isDisabled={isOffline || exceedsLimit(action) || (isPending && action !== step)}
            onPress={() => chooseAction(action)}
          />
        ))}
        <Button
          // Below a second action, one more filled button would read as a third.
          variant={actions.length > 1 ? 'text' : 'secondary'}
          label={t(actions.length > 0 ? 'common.cancel' : 'common.close')}
          onPress={onClose}
        />
      </>
    );
  }

  return (
    <>
      <Row isWrapping gap="sm" justify="space-between">
        <Text role="heading" variant="largeTitle" color="brandText">
          {t('readings.sectionTitle', { sectionNumber })}
        </Text>
        <Badge
          tone={state === 'taken' ? 'accent' : 'brand'}
          label={t(`readings.states.${state}`)}
        />
      </Row>
      {/* The assignee's field needs this space while the keyboard is open. */}
      {step !== 'assign' && <SectionFacts detail={detail} section={section} user={user} />}
      {isOffline && !error ? <OfflineBanner /> : <ErrorBanner error={error} />}
      {renderStep()}
    </>
  );
}
