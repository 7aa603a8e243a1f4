import { adminFirestore } from '../../../dev/admin';
import { waitForMail } from '../../../dev/mail/waitForMail';
import {
  buildPlaceOrderInput,
  countOrders,
  readOrder,
  readStock,
  storeOrder,
  storePaidBook,
  storeSeller,
} from '../../../dev/testing/orderFixtures';
import { sampleBook, sampleSeller } from '../../../dev/testing/orderSamples';
import { resetData } from '../../../dev/testing/resetData';
import { createTestUser, type TestUser } from '../../../dev/testing/testUsers';
import { FOUNDATION_SETTINGS_PATH } from '../../../src/features/foundation/foundationSettings';
import { buildContract } from '../../../src/features/orders/salesContract';
import {
  placeOrderContract,
  type PlaceOrderInput,
} from '../../../src/features/orders/orderContracts';
import { callFunction } from '../../../src/services/firebase/callFunction';

let buyer: TestUser;

function placeOrder(input: PlaceOrderInput, user = buyer) {
  return callFunction(user.client, placeOrderContract, input);
}

async function getOutcomes(calls: Promise<unknown>[]) {
  const results = await Promise.allSettled(calls);
  return results.map((result) => (result.status === 'fulfilled' ? 'placed' : result.reason.code));
}

beforeEach(async () => {
  await resetData();
  [buyer] = await Promise.all([createTestUser(), storeSeller(), storePaidBook()]);
});

describe('a placed order', () => {
  it('is received, with a total calculated in whole kuruş', async () => {
    const input = buildPlaceOrderInput(await storePaidBook({ priceTry: 19.9 }), { quantity: 3 });

    await placeOrder(input);

    const order = await readOrder(input.orderId);
    expect(order).toMatchObject({ userId: buyer.id, status: 'received', totalTry: 59.7 });
  });

  it('reserves its quantity', async () => {
    await placeOrder(buildPlaceOrderInput(sampleBook, { quantity: 3 }));

    expect(await readStock(sampleBook.id)).toBe(sampleBook.stock - 3);
  });

  it('takes the next order number', async () => {
    await storeOrder({ buyer });

    const { orderNumber } = await placeOrder(buildPlaceOrderInput(sampleBook));

    expect(orderNumber).toMatch(/^\d{4}-0002$/);
  });

  it('stores the text that the app showed, in the buyer’s language', async () => {
    const input = { ...buildPlaceOrderInput(sampleBook), language: 'en' as const };
    const shownContract = buildContract({ ...input, offer: input.shownOffer, email: buyer.email });

    await placeOrder(input);

    expect((await readOrder(input.orderId)).contract).toEqual(shownContract);
  });

  it('mails the contract to the buyer', async () => {
    const { orderNumber } = await placeOrder(buildPlaceOrderInput(sampleBook));

    const mail = await waitForMail(buyer.email, new RegExp(orderNumber));
    expect(mail.text).toContain('Mesafeli satış sözleşmesi');
  });

  it('mails a notice to the foundation', async () => {
    const seller = { ...sampleSeller, email: `foundation-${buyer.email}` };
    await storeSeller(seller);
    const input = buildPlaceOrderInput(sampleBook);

    const { orderNumber } = await placeOrder({
      ...input,
      shownOffer: { ...input.shownOffer, seller },
    });

    expect((await waitForMail(seller.email)).subject).toBe(`Yeni sipariş: ${orderNumber}`);
  });

  it('keeps markup in the name and address as text in the contract and the e-mail', async () => {
    const details = { fullName: '<b>Ali</b> Veli', address: '<img src=x> Sokak & No: 1' };
    const input = buildPlaceOrderInput(sampleBook, details);

    await placeOrder(input);

    const { contract } = await readOrder(input.orderId);
    const { html } = await waitForMail(buyer.email);
    expect(JSON.stringify(contract)).toContain('<b>Ali</b> Veli\\n<img src=x> Sokak & No: 1');
    expect(html).toContain('&lt;b&gt;Ali&lt;/b&gt; Veli<br>&lt;img src=x&gt; Sokak &amp; No: 1');
  });
});

describe('a repeated request', () => {
  it('returns the first order, even when that took the last copies', async () => {
    const input = buildPlaceOrderInput(await storePaidBook({ stock: 2 }), { quantity: 2 });
    const firstResult = await placeOrder(input);

    const secondResult = await placeOrder(input);

    expect(secondResult).toEqual(firstResult);
    expect(await countOrders()).toBe(1);
  });

  it('reserves stock once when both arrive together', async () => {
    const input = buildPlaceOrderInput(sampleBook, { quantity: 1 });

    await Promise.all([placeOrder(input), placeOrder(input)]);

    expect(await readStock(sampleBook.id)).toBe(sampleBook.stock - 1);
  });

  it('is refused for another user’s order id', async () => {
    const orderId = await storeOrder({ buyer: { id: 'other', email: 'other@example.com' } });

    const call = placeOrder({ ...buildPlaceOrderInput(sampleBook), orderId });

    await expect(call).rejects.toMatchObject({ code: 'permissionDenied' });
  });
});

describe('concurrent orders', () => {
  it('gives 5 orders to 20 buyers racing for 5 copies', async () => {
    const book = await storePaidBook({ stock: 5 });
    const buyers = await Promise.all(Array.from({ length: 20 }, () => createTestUser()));

    const outcomes = await getOutcomes(
      buyers.map((user) => placeOrder(buildPlaceOrderInput(book, { quantity: 1 }), user)),
    );

    expect(outcomes.sort()).toEqual([...Array(15).fill('bookSoldOut'), ...Array(5).fill('placed')]);
    expect(await countOrders()).toBe(5);
    expect(await readStock(book.id)).toBe(0);
  });

  it('cannot take one user past 3 unconfirmed orders', async () => {
    await storeOrder({ buyer });
    await storeOrder({ buyer });

    const outcomes = await getOutcomes([
      placeOrder(buildPlaceOrderInput(sampleBook)),
      placeOrder(buildPlaceOrderInput(sampleBook)),
    ]);

    expect(outcomes.sort()).toEqual(['placed', 'tooManyUnconfirmedOrders']);
  });
});

describe('the checks', () => {
  it.each([{ totalTry: 1 }, { status: 'delivered' }, { isContractAccepted: false }])(
    'refuse a request forged with %j',
    async (forgedFields) => {
      const input = { ...buildPlaceOrderInput(sampleBook), ...forgedFields } as PlaceOrderInput;

      await expect(placeOrder(input)).rejects.toMatchObject({ code: 'invalidInput' });
      expect(await countOrders()).toBe(0);
    },
  );

  it('refuse a changed price, and name the new one', async () => {
    await storePaidBook({ priceTry: 190 });

    const call = placeOrder(buildPlaceOrderInput(sampleBook));

    await expect(call).rejects.toMatchObject({
      code: 'priceChanged',
      values: { price: '₺190,00' },
    });
  });

  it('refuse changed seller details', async () => {
    await storeSeller({ paymentInstructions: 'Kapıda ödeyin.' });

    const call = placeOrder(buildPlaceOrderInput(sampleBook));

    await expect(call).rejects.toMatchObject({ code: 'offerChanged' });
  });

  it('refuse a release that showed another version of the contract', async () => {
    const input = buildPlaceOrderInput(sampleBook);

    const call = placeOrder({ ...input, shownOffer: { ...input.shownOffer, contractVersion: 0 } });

    await expect(call).rejects.toMatchObject({ code: 'contractOutdated' });
  });

  it('refuse an order before the seller’s details exist', async () => {
    await adminFirestore.doc(FOUNDATION_SETTINGS_PATH).delete();

    const call = placeOrder(buildPlaceOrderInput(sampleBook));

    await expect(call).rejects.toMatchObject({ code: 'orderingUnavailable' });
  });

  it('refuse a quantity beyond the stock, and name the stock', async () => {
    const book = await storePaidBook({ stock: 2 });

    const call = placeOrder(buildPlaceOrderInput(book, { quantity: 3 }));

    await expect(call).rejects.toMatchObject({ code: 'insufficientStock', values: { stock: 2 } });
  });

  it('refuse a retired book', async () => {
    const book = await storePaidBook({ active: false });

    const call = placeOrder(buildPlaceOrderInput(book));

    await expect(call).rejects.toMatchObject({ code: 'bookNotForSale' });
  });

  it('refuse an unverified e-mail address', async () => {
    const unverifiedUser = await createTestUser({ isEmailVerified: false });

    const call = placeOrder(buildPlaceOrderInput(sampleBook), unverifiedUser);

    await expect(call).rejects.toMatchObject({ code: 'orderNeedsVerifiedEmail' });
  });

  it('refuse a buyer whose verified address is not the one on the profile', async () => {
    await adminFirestore.doc(`users/${buyer.id}`).update({ email: 'other@example.com' });

    const call = placeOrder(buildPlaceOrderInput(sampleBook));

    await expect(call).rejects.toMatchObject({ code: 'orderNeedsVerifiedEmail' });
  });

  it('do not count confirmed or cancelled orders towards the limit', async () => {
    for (const status of ['received', 'received', 'confirmed', 'cancelled'] as const) {
      await storeOrder({ buyer, status });
    }

    await placeOrder(buildPlaceOrderInput(sampleBook));

    expect(await countOrders()).toBe(5);
  });
});
