import { DAY_MS, HOUR_MS } from '../../src/features/common/dates';
import { storeOrder, storePaidBook, storeSeller } from '../testing/orderFixtures';
import type { SeedContext } from './seedContext';

export async function seedOrders({ logins }: SeedContext): Promise<void> {
  await storeSeller();
  const mevlid = await storePaidBook({ createdAt: Date.UTC(2026, 3, 1) });
  const divan = await storePaidBook({
    id: 'paid-divan',
    title: 'Divan’dan Seçmeler',
    author: 'Yunus Emre',
    description: 'Yunus Emre’nin şiirlerinden bir seçki. Cep boy, sözlüklü örnek baskı.',
    priceTry: 89.9,
    stock: 3,
    createdAt: Date.UTC(2026, 2, 1),
  });
  const primer = await storePaidBook({
    id: 'paid-elifba',
    title: 'Elifba',
    author: 'Örnek Vakfı Yayınları',
    description: 'Harfleri ve harekeleri alıştırmalarla öğreten örnek kitapçık.',
    priceTry: 19.9,
    stock: 120,
    createdAt: Date.UTC(2026, 1, 1),
  });
  await storePaidBook({
    id: 'paid-mesnevi',
    title: 'Mesnevî (Altı Cilt, Kutulu Takım)',
    author: 'Mevlânâ Celâleddîn-i Rûmî',
    description: 'Mesnevî’nin altı defteri bir arada. Kutulu örnek baskı.',
    priceTry: 1250,
    stock: 0,
  });

  const now = Date.now();
  const buyer = logins.user;
  await storeOrder({ buyer, book: divan, status: 'delivered', placedAt: now - 9 * DAY_MS });
  await storeOrder({ buyer, book: mevlid, status: 'shipped', placedAt: now - 4 * DAY_MS });
  await storeOrder({
    buyer: logins.secondUser,
    book: mevlid,
    details: { quantity: 1, fullName: logins.secondUser.displayName },
    status: 'confirmed',
    placedAt: now - 2 * DAY_MS,
    withdrawalNote: 'Aynı kitap hediye geldi.',
  });
  await storeOrder({ buyer, book: primer, details: { quantity: 3 }, placedAt: now - HOUR_MS });
}
