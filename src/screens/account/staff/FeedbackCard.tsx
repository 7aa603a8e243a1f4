import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { Feedback } from '../../../features/account/feedback';
import { buildMailUrl } from '../../../features/common/contactUrls';
import { useFormatDate } from '../../../hooks/useFormatDate';
import { useOpenLink } from '../../../hooks/useOpenLink';
import { spacing } from '../../../theme/layout';

function ActionButton(props: ComponentProps<typeof Button>): ReactElement {
  return <Button variant="secondary" isCompact style={styles.action} {...props} />;
}

interface FeedbackCardProps {
  feedback: Feedback;
  isSaving: boolean;
  onToggleResolved: () => void;
}

export function FeedbackCard({
  feedback: { kind, text, readingId, sender, isResolved, createdAt },
  isSaving,
  onToggleResolved,
}: FeedbackCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const openLink = useOpenLink();

  return (
    <Card>
      <Row gap="sm" justify="space-between" isWrapping>
        <Badge
          tone={kind === 'report' ? 'error' : 'brand'}
          label={t(`account.inbox.kinds.${kind}`)}
        />
        <Text variant="caption" color="secondaryText">
          {formatDate(createdAt, 'dayMonthTime')}
        </Text>
      </Row>
      <Text selectable color={text ? 'text' : 'secondaryText'}>
        {text || t('account.inbox.noReason')}
      </Text>
      <Text selectable variant="caption" color="secondaryText">
        {sender ? `${sender.displayName} · ${sender.email}` : t('account.inbox.guest')}
      </Text>
      <Row gap="sm" isWrapping style={styles.actions}>
        {readingId && (
          <ActionButton
            label={t('account.inbox.openReading')}
            onPress={() => navigation.navigate('ReadingDetail', { readingId })}
          />
        )}
        {sender && (
          <ActionButton
            label={t('account.inbox.reply')}
            onPress={() => openLink(buildMailUrl(sender.email))}
          />
        )}
        <ActionButton
          icon={isResolved ? Undo2 : Check}
          label={t(isResolved ? 'account.inbox.reopen' : 'account.inbox.resolve')}
          isLoading={isSaving}
          onPress={onToggleResolved}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: spacing.xs },
  action: { flexGrow: 1, maxWidth: '100%' },
});
