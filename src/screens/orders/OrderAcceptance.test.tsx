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

it('withdraws the acceptance and shows both prices when the price changes', () => {
  renderAccepted();

  screen.rerender(createElement({ ...offer, priceTry: 190 }));

  expect(getOrderButton()).toBeDisabled();
  expect(screen.getByText(/₺170,00 iken ₺190,00/)).toBeOnTheScreen();
});

it('withdraws the acceptance and says so when the seller’s details change', () => {
  renderAccepted();

  screen.rerender(createElement({ ...offer, seller: { ...sampleSeller, returnCarrier: 'PTT' } }));

  expect(getOrderButton()).toBeDisabled();
  expect(screen.getByText(/Sözleşmedeki bilgiler değişti/)).toBeOnTheScreen();
});
