import { screen } from '@testing-library/react-native';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import { tr } from '../../i18n/locales/tr';
import { OrderScreen } from './OrderScreen';

jest.mock('../../hooks/account/useCurrentUser', () => ({
  useCurrentUser: () => ({ id: 'buyer' }),
}));
jest.mock('../../hooks/orders/useOrders', () => ({
  useOrder: () => ({ data: null, error: null }),
}));

it('says that an order that does not exist was not found', () => {
  renderWithServices(<OrderScreen orderId="order">{() => null}</OrderScreen>);

  expect(screen.getByText(tr.orders.detail.notFoundTitle)).toBeOnTheScreen();
});

it('shows a new order as loading until the subscription receives it', () => {
  renderWithServices(
    <OrderScreen orderId="order" isJustPlaced>
      {() => null}
    </OrderScreen>,
  );

  expect(screen.getByRole('progressbar')).toBeOnTheScreen();
});
