import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormFields';
import { sendWithdrawalNoticeContract } from '../../features/orders/orderContracts';
import { withdrawalNoticeSchema } from '../../features/orders/orderForms';
import { useCallable } from '../../hooks/useCallable';
import { showToast } from '../../store/toastStore';

interface WithdrawalSheetProps {
  orderId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function WithdrawalSheet({ orderId, isOpen, onClose }: WithdrawalSheetProps): ReactElement {
  const { t } = useTranslation();
  const notice = useCallable(sendWithdrawalNoticeContract);
  const form = useForm({
    resolver: zodResolver(withdrawalNoticeSchema),
    defaultValues: { note: '' },
  });

  function handleNoticeSuccess(): void {
    onClose();
    showToast(t('orders.withdrawal.received'));
  }

  const sendNotice = form.handleSubmit(({ note }) =>
    notice.mutate({ orderId, note }, { onSuccess: handleNoticeSuccess }),
  );

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('orders.withdrawal.title')}
      message={t('orders.withdrawal.explanation')}
      confirmLabel={t('orders.withdrawal.send')}
      cancelLabel={t('orders.withdrawal.keepOrder')}
      isDestructive
      isPending={notice.isPending}
      error={notice.error}
      onConfirm={() => void sendNotice()}
      onClose={onClose}
    >
      <FormTextField
        control={form.control}
        name="note"
        label={t('common.optional', { label: t('orders.withdrawal.note') })}
        multiline
      />
    </ConfirmSheet>
  );
}
