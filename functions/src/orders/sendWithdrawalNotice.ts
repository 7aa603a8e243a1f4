import { Timestamp } from 'firebase-admin/firestore';
import type { CurrentUser } from '../../../src/features/account/userProfile';
import { AppError } from '../../../src/features/common/appError';
import { FOUNDATION_SETTINGS_PATH } from '../../../src/features/foundation/foundationSettings';
import { orderSchema } from '../../../src/features/orders/order';
import type { WithdrawalNoticeInput } from '../../../src/features/orders/orderContracts';
import { findWithdrawalBlocker } from '../../../src/features/orders/withdrawal';
import { firestore, parseDocument } from '../common/database';
import { queueMail } from '../mail/queueMail';
import { buildWithdrawalNoticeMail, buildWithdrawalReceiptMail } from './orderMails';
import { parseSellerSettings } from './parseSellerSettings';

/** Records the buyer's notice and leaves the status to staff. A repeat changes nothing. */
export async function sendWithdrawalNotice(
  { orderId, note }: WithdrawalNoticeInput,
  buyer: CurrentUser,
): Promise<null> {
  const reference = firestore.doc(`orders/${orderId}`);
  const settings = parseSellerSettings(await firestore.doc(FOUNDATION_SETTINGS_PATH).get());

  await firestore.runTransaction(async (transaction) => {
    const order = parseDocument(await transaction.get(reference), orderSchema);
    if (order.userId !== buyer.id) {
      throw new AppError('permissionDenied', `order ${orderId} belongs to another user`);
    }
    if (order.withdrawal) {
      return;
    }
    const sentAt = Timestamp.now();
    const blocker = findWithdrawalBlocker(order, sentAt.toMillis());
    if (blocker) {
      throw new AppError(blocker, `order ${orderId} admits no withdrawal: ${blocker}`);
    }

    transaction.update(reference, { withdrawal: { sentAt, note }, updatedAt: sentAt });
    const buyerMail = { to: buyer.email, ...buildWithdrawalReceiptMail(order, sentAt.toMillis()) };
    queueMail(transaction, `withdrawalReceipt-${orderId}`, buyerMail, buyer.id);
    const foundationMail = {
      to: settings.email,
      ...buildWithdrawalNoticeMail(order, sentAt.toMillis()),
    };
    queueMail(transaction, `withdrawalNotice-${orderId}`, foundationMail, buyer.id);
  });
  return null;
}
