import { fireEvent, screen } from '@testing-library/react-native';
import { sampleBook, sampleSeller } from '../../../dev/testing/orderSamples';
import { renderWithServices } from '../../../dev/testing/renderWithServices';
import { createOffer, type Offer } from '../../features/orders/offer';
import { OrderAcceptance } from './OrderAcceptance';

const offer = createOffer(sampleBook, sampleSeller);

function createElement(currentOffer: Offer) {
  return (
    <OrderAcceptance
      offer={currentOffer}
      openingPriceTry={offer.priceTry}
      label="Kabul ediyorum"
      error={null}
      isPending={false}
      onOrder={jest.fn()}
    />
  );
}

function renderAccepted() {
  renderWithServices(createElement(offer));
  fireEvent.press(screen.getByRole('checkbox'));
}

const getOrderButton = () => screen.getByRole('button', { name: /Ödeme yükümlülüğü/ });

it('starts unticked, with the button disabled', () => {
  renderWithServices(createElement(offer));

  expect(screen.getByRole('checkbox')).not.toBeChecked();
  expect(getOrderButton()).toBeDisabled();
});

it('keeps the acceptance while the offer stays equal', () => {
  renderAccepted();

  screen.rerender(createElement({ ...offer }));

  expect(getOrderButton()).toBeEnabled();
});

describe.each([
  ['the price', { priceTry: 190 }, /₺170,00 iken ₺190,00/],
  [
    'the seller',
    { seller: { ...sampleSeller, returnCarrier: 'PTT' } },
    /Sözleşmedeki bilgiler değişti/,
  ],
])('after a change of %s', (_name, changes, expectedNotice) => {
  beforeEach(() => {
    renderAccepted();
    screen.rerender(createElement({ ...offer, ...changes }));
  });

  it('withdraws the acceptance', () => {
    expect(getOrderButton()).toBeDisabled();
  });

  it('says what changed', () => {
    expect(screen.getByText(expectedNotice)).toBeOnTheScreen();
  });
});
