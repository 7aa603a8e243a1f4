import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { FormTextField } from '../../components/FormFields';
import { createLastFieldProps } from '../../components/inputProps';
import type { Order } from '../../features/orders/order';
import {
  changeOrderStatusContract,
  type ChangeOrderStatusInput,
} from '../../features/orders/orderContracts';
import { shipmentSchema } from '../../features/orders/orderForms';
import { getNextStatuses, type NextOrderStatus } from '../../features/orders/orderStatus';
import { STAFF_ORDERS_QUERY_KEY } from '../../hooks/orders/useStaffOrders';
import { useCallable } from '../../hooks/useCallable';
import { showToast } from '../../store/toastStore';

/** A button for each legal next step, and the sheet that confirms it. */
export function StatusActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const statusChange = useCallable(changeOrderStatusContract, STAFF_ORDERS_QUERY_KEY);
  const shipmentForm = useForm({
    resolver: zodResolver(shipmentSchema),
    defaultValues: { trackingCode: '' },
  });
  const [status, setStatus] = useState<NextOrderStatus>('confirmed');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // After a withdrawal, moving the order on is possible but no longer the expected step.
  const advanceVariant = order.withdrawal ? 'secondary' : 'primary';

  function openSheet(nextStatus: NextOrderStatus): void {
    statusChange.reset();
    setStatus(nextStatus);
    setIsSheetOpen(true);
  }

  function changeStatus(input: ChangeOrderStatusInput): void {
    statusChange.mutate(input, {
      onSuccess: () => {
        setIsSheetOpen(false);
        showToast(t('orders.staff.statusChanged'));
      },
    });
  }

  function confirmStep(): void {
    const orderId = order.id;
    if (status === 'shipped') {
      void shipmentForm.handleSubmit((shipment) =>
        changeStatus({ orderId, status, ...shipment }),
      )();
    } else {
      changeStatus({ orderId, status });
    }
  }

  return (
    <>
      {getNextStatuses(order.status).map((nextStatus) => (
        <Button
          key={nextStatus}
          variant={nextStatus === 'cancelled' ? 'destructive' : advanceVariant}
          label={t(`orders.staff.actions.${nextStatus}.label`)}
          onPress={() => openSheet(nextStatus)}
        />
      ))}
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t(`orders.staff.actions.${status}.question`)}
        message={t(`orders.staff.actions.${status}.message`)}
        confirmLabel={t(`orders.staff.actions.${status}.confirm`)}
        cancelLabel={status === 'cancelled' ? t('orders.staff.keepOrder') : undefined}
        isDestructive={status === 'cancelled'}
        isPending={statusChange.isPending}
        error={statusChange.error}
        onConfirm={confirmStep}
        onClose={() => setIsSheetOpen(false)}
      >
        {order.withdrawal && status !== 'cancelled' && (
          <Banner title={t('orders.staff.withdrawalReceived')} />
        )}
        {status === 'shipped' && (
          <FormTextField
            control={shipmentForm.control}
            name="trackingCode"
            label={t('orders.staff.trackingCode')}
            autoCapitalize="none"
            autoCorrect={false}
            {...createLastFieldProps(confirmStep)}
          />
        )}
      </ConfirmSheet>
    </>
  );
}
