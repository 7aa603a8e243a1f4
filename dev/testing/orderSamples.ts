import type { FoundationSettings } from '../../src/features/foundation/foundationSettings';
import type { PaidBook } from '../../src/features/library/book';
import type { OrderDetails } from '../../src/features/orders/orderForms';

export const sampleSeller: FoundationSettings = {
  name: 'Örnek Vakfı',
  registrationNumber: '0000000000000000',
  address: 'Örnek Mahallesi, Deneme Sokak No: 1, Fatih / İstanbul',
  phone: '02120000000',
  email: 'vakif@example.com',
  returnCarrier: 'Örnek Kargo',
  paymentInstructions:
    'Tutarı havale ya da EFT ile gönderin; açıklamaya sipariş numaranızı yazın.\nÖrnek Vakfı\nTR00 0000 0000 0000 0000 0000 00',
};

export const sampleBook: PaidBook = {
  id: 'paid-mevlid',
  kind: 'paid',
  title: 'Mevlid',
  author: 'Süleyman Çelebi',
  description:
    'Süleyman Çelebi’nin Vesîletü’n-Necât adlı mesnevisi. Büyük puntolu, ciltli örnek baskı.',
  coverKey: null,
  priceTry: 170,
  stock: 40,
  active: true,
  version: 1,
  createdAt: Date.UTC(2026, 0, 1),
  updatedAt: Date.UTC(2026, 0, 1),
};

export const sampleDetails: OrderDetails = {
  quantity: 2,
  fullName: 'Ayşe Yılmaz',
  phone: '05000000000',
  address: 'Misal Mahallesi, Numune Caddesi No: 12 Daire 4, Selçuklu',
  city: 'Konya',
};
