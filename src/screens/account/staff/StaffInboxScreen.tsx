import Inbox from 'lucide-react-native/icons/inbox';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { List } from '../../../components/List';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { setFeedbackResolvedContract, type Feedback } from '../../../features/account/feedback';
import { useInbox } from '../../../hooks/account/useInbox';
import { useCallable } from '../../../hooks/useCallable';
import { useErrorToast } from '../../../hooks/useErrorToast';
import { FeedbackCard } from './FeedbackCard';

const SEGMENTS = ['open', 'resolved'] as const;

export function StaffInboxScreen(): ReactElement {
  const { t } = useTranslation();
  const showError = useErrorToast();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('open');
  const inbox = useInbox(segment === 'resolved');
  const resolution = useCallable(setFeedbackResolvedContract);

  function toggleResolved({ id, isResolved }: Feedback): void {
    resolution.mutateAsync({ feedbackId: id, isResolved: !isResolved }).catch(showError);
  }

  return (
    <Screen
      hasList
      header={
        <>
          <ScreenHeader title={t('account.inbox.title')} />
          <SegmentedControl
            segments={SEGMENTS.map((value) => ({
              value,
              label: t(`account.inbox.${value}.label`),
            }))}
            value={segment}
            onChange={setSegment}
          />
        </>
      }
    >
      <List
        query={inbox}
        scrollResetKey={segment}
        renderItem={(feedback) => (
          <FeedbackCard
            feedback={feedback}
            isSaving={resolution.isPending && resolution.variables.feedbackId === feedback.id}
            onToggleResolved={() => toggleResolved(feedback)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Inbox}
            title={t(`account.inbox.${segment}.emptyTitle`)}
            message={t(`account.inbox.${segment}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}
