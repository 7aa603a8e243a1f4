import { storeOrder } from '../../../dev/testing/orderFixtures';
import { firestore } from '../common/database';
import { ORDER_COUNTER_PATH } from './orderDocument';
import { assertBelowOrderLimit, queryUnconfirmedOrders } from './orderLimit';

it('counts an order that was placed after the early read', async () => {
  const buyer = { id: 'buyer', email: 'buyer@example.com' };
  await storeOrder({ buyer });
  await storeOrder({ buyer });
  const earlyResult = await queryUnconfirmedOrders(buyer.id).get();
  await storeOrder({ buyer });

  const check = firestore.runTransaction(async (transaction) => {
    const counter = await transaction.get(firestore.doc(ORDER_COUNTER_PATH));
    await assertBelowOrderLimit(transaction, earlyResult, counter);
  });

  await expect(check).rejects.toMatchObject({ code: 'tooManyUnconfirmedOrders' });
});
