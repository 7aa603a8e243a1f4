import type * as tr from '../tr/orderContract';

/** A change here needs a new `CONTRACT_VERSION`. */
export const orderContract: typeof tr.orderContract = {
  titles: {
    information: 'Preliminary information',
    agreement: 'Distance sales contract',
    summary: 'Order summary',
  },
  sections: {
    seller: {
      heading: 'Seller',
      text: '{{seller.name}}\nMERSİS / tax no: {{seller.registrationNumber}}\n{{seller.address}}\n{{seller.phone}}\n{{seller.email}}',
    },
    buyer: { heading: 'Buyer and delivery address' },
    goods: {
      heading: 'Goods',
      text: '{{bookTitle}}, {{bookAuthor}} (printed book)\n{{quantity}} × {{price}}',
    },
    total: {
      heading: 'Total',
      text: '{{total}}, including VAT and delivery. There is no other charge.',
    },
    payment: {
      heading: 'Payment',
      text: 'You pay after ordering, outside the app.\n{{seller.paymentInstructions}}',
    },
    delivery: {
      heading: 'Delivery',
      text: 'Delivery is by courier, to addresses in Türkiye only, within 30 days of the order.',
    },
    withdrawal: {
      heading: 'Right of withdrawal',
      text: 'You may withdraw before delivery or within 14 days of it, without giving a reason or paying a penalty. Send a withdrawal notice from your order’s page, or write to either of these addresses:\n{{seller.email}}\n{{seller.address}}',
    },
    returns: {
      heading: 'Returns and refunds',
      text: 'If you have received the book, send it back to the seller’s address within 14 days of your notice. The return carrier is {{seller.returnCarrier}}, with which returns are free. All that you paid is refunded within 14 days of your notice arriving.',
    },
    withdrawalException: {
      heading: 'When you cannot withdraw',
      text: 'You cannot withdraw once a book’s protective wrapping has been opened after delivery.',
    },
    disputes: {
      heading: 'Complaints and disputes',
      text: 'You can send complaints to the seller. In a dispute you may apply, according to the monetary limits in force, to the consumer arbitration committee or the consumer court where you live or where the purchase was made.',
    },
    parties: {
      heading: '1. Parties',
      text: 'This contract is between {{seller.name}} (the seller) and the buyer named in the preliminary information, which is an integral part of it.',
    },
    subject: {
      heading: '2. Subject',
      text: 'The contract covers the sale and delivery of {{quantity}} × “{{bookTitle}}” for {{total}}, including VAT and delivery. Türkiye’s Consumer Protection Law and Distance Contracts Regulation apply.',
    },
    sellerDuties: {
      heading: '3. The seller’s duties',
      text: 'The seller delivers the book complete and undamaged within 30 days, and is liable for loss or damage until delivery. After that period the buyer may terminate the contract. On termination, cancellation or withdrawal, any payment is refunded within 14 days.',
    },
    buyerDuties: {
      heading: '4. The buyer’s rights and duties',
      text: 'The buyer pays as the preliminary information describes; the seller may cancel an unpaid order. The buyer may withdraw on the terms stated there, and may apply to the consumer arbitration committee or the consumer court.',
    },
    formation: {
      heading: '5. Entry into force',
      text: 'The contract is made when the buyer accepts this text and places the order. The accepted text is kept with the order and e-mailed to the buyer.',
    },
    withdrawalSummary: {
      heading: 'Right of withdrawal',
      text: 'You may withdraw without a reason before delivery or within 14 days of it, in the app or by writing to the seller. Returns with {{seller.returnCarrier}} are free. You cannot withdraw once the book’s protective wrapping has been opened.',
    },
  },
  acceptance: 'I have read and accept the preliminary information and the distance sales contract.',
};
