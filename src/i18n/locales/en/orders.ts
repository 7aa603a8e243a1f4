import type * as tr from '../tr/orders';
import { orderContract } from './orderContract';

export const orders: typeof tr.orders = {
  title: 'Order {{number}}',
  quantityWithDelivery: 'Qty {{quantity}} · delivery included',
  buyerErased: 'The buyer’s details were removed when their account was deleted.',
  contract: orderContract,
  statuses: {
    received: 'Received',
    confirmed: 'Confirmed',
    shipped: 'Shipped',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
  timeline: {
    received: 'Order received',
    confirmed: 'Confirmed',
    shipped: 'Shipped',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    trackingCode: 'Tracking no.',
    pendingStep: '{{step}}: not yet',
  },
  store: {
    inStock: 'In stock',
    stockCount: '{{count}} in stock',
    lowStock: 'Only {{count}} left',
    soldOut: 'Sold out',
    priceNote: 'Prices include VAT and delivery within Türkiye.',
    emptyTitle: 'No books for sale',
    emptyMessage: 'The foundation’s publications appear here when they go on sale.',
    browseFreeBooks: 'See the free books',
    priceIncludes: 'VAT and delivery included',
    order: 'Order this book',
  },
  terms: {
    title: 'Delivery and payment',
    delivery: 'Delivered within 30 days, to addresses in Türkiye only.',
    payment: 'You pay after ordering, outside the app.',
    withdrawal: 'You may withdraw within 14 days of delivery.',
  },
  seller: {
    title: 'Seller',
    contact: 'Contact the seller',
    registrationNumber: 'MERSİS / tax no: {{registrationNumber}}',
    missing: 'The foundation has not entered its contact details yet.',
  },
  form: {
    title: 'Order details',
    quantity: 'Quantity {{quantity}}',
    decreaseQuantity: 'Decrease quantity',
    increaseQuantity: 'Increase quantity',
    fullName: 'Full name',
    phone: 'Phone',
    phoneHint: 'For example: 0532 123 45 67',
    address: 'Delivery address',
    addressHint: 'Neighbourhood, street, building and flat number, district',
    city: 'City',
    continue: 'Continue to the contract',
  },
  review: {
    title: 'Contract and confirmation',
    introduction: 'Check your details and read the terms, then confirm at the end of the page.',
    priceChanged: 'The price has changed from {{oldPrice}} to {{newPrice}}. The total is updated.',
    offerChanged: 'The details in the contract have changed. Please read and accept it again.',
    submit: 'Order with obligation to pay',
  },
  confirmation: {
    title: 'Order placed',
    number: 'Your order number',
    mailNotice: 'A copy of your contract is on its way to {{email}}.',
    viewOrder: 'View the order',
  },
  payment: {
    title: 'How to pay',
    amount: 'Amount to pay',
    reference: 'Order no.',
    nextStep: 'We will let you know when your order is confirmed.',
    seeContract: 'The payment details are in your contract.',
  },
  list: {
    title: 'My orders',
    emptyTitle: 'No orders yet',
    emptyMessage: 'Orders that you place in the Library’s store appear here.',
    openStore: 'Go to the store',
    signInTitle: 'Sign in to see your orders',
    signInMessage: 'Your orders and their delivery status appear here.',
  },
  detail: {
    title: 'Order',
    notFoundTitle: 'Order not found',
    notFoundMessage: 'The link may be wrong, or the order may belong to another account.',
    recipient: 'Delivery address',
    contract: 'Contract and preliminary information',
    acceptedAt: 'Accepted',
    refund: 'If you have paid, you will be refunded within 14 days.',
  },
  withdrawal: {
    title: 'Withdrawal notice',
    explanation:
      'This tells the seller that you no longer want the order. You do not need to give a reason. Anything you paid is refunded within 14 days.',
    deadline: 'Until {{date}}',
    note: 'Your note',
    keepOrder: 'Keep my order',
    send: 'Send the withdrawal notice',
    received: 'Withdrawal notice received',
    nextSteps:
      'Anything you paid is refunded within 14 days. If the book has reached you, return it free of charge with the carrier named in your contract.',
    badge: 'Withdrawal sent',
  },
  staff: {
    title: 'Orders',
    search: 'Search by order number',
    withdrawals: 'Withdrawals',
    emptyTitle: 'No orders in this list',
    emptyMessage: 'Choose another status, or search by order number.',
    erasedBuyer: 'Deleted account',
    buyerDeleted:
      'The buyer deleted their account. The delivery details are removed when the order ends.',
    withdrawalReceived: 'The buyer has withdrawn',
    refundDue: 'Any payment must be refunded by {{date}}.',
    trackingCode: 'Tracking number',
    keepOrder: 'No, keep it',
    statusChanged: 'Order status updated',
    actions: {
      confirmed: {
        label: 'Confirm the order',
        question: 'Confirm this order?',
        message: 'The buyer is notified. Remember to check the payment outside the app.',
        confirm: 'Yes, confirm',
      },
      shipped: {
        label: 'Mark as shipped',
        question: 'Has the order been shipped?',
        message: 'The buyer is notified. A shipped order cannot be cancelled.',
        confirm: 'Yes, it has been shipped',
      },
      delivered: {
        label: 'Mark as delivered',
        question: 'Has the order been delivered?',
        message: 'The buyer is notified, and the 14-day withdrawal period begins.',
        confirm: 'Yes, it has been delivered',
      },
      cancelled: {
        label: 'Cancel the order',
        question: 'Cancel this order?',
        message:
          'The books return to stock and the buyer is notified. Refund any payment within 14 days. This cannot be undone.',
        confirm: 'Yes, cancel it',
      },
    },
  },
  mail: {
    orderLine: '{{quantity}} × “{{bookTitle}}”, total {{total}}',
    contract: {
      subject: 'We have your order: {{number}}',
      opening:
        'We received your order {{number}} on {{time}}. The payment details and the text that you accepted follow; please keep this e-mail.',
    },
    orderNotice: {
      subject: 'New order: {{number}}',
      opening: 'Order {{number}} was placed on {{time}}.',
    },
    withdrawalReceipt: {
      subject: 'We have your withdrawal notice: {{number}}',
      opening: 'We received your withdrawal notice for order {{number}} on {{time}}.',
    },
    withdrawalNotice: {
      subject: 'Withdrawal notice: {{number}}',
      opening:
        'The buyer withdrew from order {{number}} on {{time}}. Any payment must be refunded within 14 days.',
    },
    openStaffArea: 'The details are in the app, under Profile › Staff area › Orders.',
  },
};

export const ordersErrors: typeof tr.ordersErrors = {
  invalidPrice: 'Enter a price such as 19.90.',
  ambiguousPrice: 'This price can be read two ways. Include the kuruş, as in 1234.00 or 1.23.',
  priceOutOfRange: 'The price must be above zero and at most ₺100,000.',
  invalidRecipientName: 'Enter the recipient’s full name (3–80 characters).',
  invalidDeliveryAddress: 'Enter the full address (10–300 characters).',
  invalidDeliveryCity: 'Enter the city (2–60 characters).',
  invalidTrackingCode: 'Enter the tracking number (4–60 characters).',
  withdrawalNoteTooLong: 'Your note can be 500 characters at most.',
  orderingUnavailable: 'Ordering is unavailable until the seller’s details are complete.',
  bookNotForSale: 'This book is no longer for sale.',
  bookSoldOut: 'This book is sold out.',
  insufficientStock: 'Only {{stock}} left in stock. Please lower the quantity.',
  priceChanged: 'The price is now {{price}}, so your order was not placed. Accept the new total.',
  offerChanged:
    'The details in the contract changed, so your order was not placed. Read and accept it again.',
  contractOutdated: 'The contract has been revised. Update the app to place an order.',
  orderNeedsVerifiedEmail:
    'Verify your e-mail address first, so that we can send your contract. What you typed stays here.',
  tooManyUnconfirmedOrders:
    'You have {{limit}} orders awaiting confirmation. You can order again when one is confirmed.',
  illegalOrderTransition: 'This step is not possible in the order’s current status.',
  orderCancelled: 'This order has been cancelled.',
  withdrawalPeriodEnded:
    'The 14-day withdrawal period has ended. Contact the seller if something is wrong.',
};
