export const orders = {};

export const ordersErrors = {
  invalidPrice: 'Fiyatı 19,90 biçiminde yazın.',
  ambiguousPrice: 'Bu fiyat iki türlü okunabilir. Kuruşuyla yazın: 1234,00 ya da 1,23 gibi.',
  priceOutOfRange: 'Fiyat sıfırdan büyük, en çok ₺100.000 olmalı.',
};
