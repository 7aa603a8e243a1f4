import { sampleDetails } from '../../../dev/testing/orderSamples';
import { orderDetailsSchema } from './orderForms';

it.each([
  ['0532 123 45 67', '05321234567'],
  ['(0532) 123-4567', '05321234567'],
  ['+90 532 123 45 67', '+905321234567'],
])('accepts the phone "%s"', (phone, expected) => {
  expect(orderDetailsSchema.parse({ ...sampleDetails, phone }).phone).toBe(expected);
});

it('puts an address typed on several lines on one', () => {
  const address = ' Misal Mahallesi\n  No: 12 ';

  const details = orderDetailsSchema.parse({ ...sampleDetails, address });

  expect(details.address).toBe('Misal Mahallesi No: 12');
});

it.each([
  ['phone', '532 123', 'invalidPhone'],
  ['fullName', '   ', 'invalidRecipientName'],
  ['address', 'x'.repeat(301), 'invalidDeliveryAddress'],
  ['city', '', 'invalidDeliveryCity'],
])('names the cause when %s is invalid', (field, value, errorCode) => {
  const result = orderDetailsSchema.safeParse({ ...sampleDetails, [field]: value });

  expect(result.error?.issues).toMatchObject([{ path: [field], message: errorCode }]);
});

it.each([0, 11, 1.5])('rejects the quantity %d', (quantity) => {
  expect(orderDetailsSchema.safeParse({ ...sampleDetails, quantity }).success).toBe(false);
});
