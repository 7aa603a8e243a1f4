import BookOpen from 'lucide-react-native/icons/book-open';
import Mail from 'lucide-react-native/icons/mail';
import Package from 'lucide-react-native/icons/package';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  DELETION_DELAY_DAYS,
  requestAccountDeletionContract,
} from '../../features/account/deletion';
import { addDays } from '../../features/common/dates';
import { useCallable } from '../../hooks/useCallable';
import { useToday } from '../../hooks/useClock';
import { useFormatDate } from '../../hooks/useFormatDate';
import { useLanguage } from '../../hooks/useLanguage';
import { showToast } from '../../store/toastStore';

const CONSEQUENCES = [
  { key: 'personalData', icon: UserX },
  { key: 'readings', icon: BookOpen },
  { key: 'orders', icon: Package },
  { key: 'confirmation', icon: Mail },
] as const;

interface DeletionSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function DeletionSheet({ isOpen, onClose }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const formatDate = useFormatDate();
  const date = formatDate(addDays(useToday(), DELETION_DELAY_DAYS), 'date');
  const request = useCallable(requestAccountDeletionContract);

  function closeSheet(): void {
    request.reset();
    onClose();
  }

  function handleRequestSuccess(): void {
    closeSheet();
    showToast(t('account.deletion.requested', { date }));
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('account.deletion.title')}
      message={t('account.deletion.message', { days: DELETION_DELAY_DAYS, date })}
      confirmLabel={t('account.deletion.confirm')}
      isDestructive
      isPending={request.isPending}
      error={request.error}
      onConfirm={() => request.mutate({ language }, { onSuccess: handleRequestSuccess })}
      onClose={closeSheet}
    >
      <Card>
        <Column gap="md">
          {CONSEQUENCES.map(({ key, icon }) => (
            <Row key={key} gap="md" align="flex-start">
              <Icon glyph={icon} size={20} />
              <Column isFlexible>
                <Text variant="caption">{t(`account.deletion.${key}`)}</Text>
              </Column>
            </Row>
          ))}
        </Column>
      </Card>
    </ConfirmSheet>
  );
}
