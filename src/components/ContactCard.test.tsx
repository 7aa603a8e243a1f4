import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderWithServices } from '../../dev/testing/renderWithServices';
import { tr } from '../i18n/locales/tr';
import { ContactCard } from './ContactCard';

const card = <ContactCard name="Örnek Vakfı" lines={[]} phone="02120000000" email={null} />;

it('opens the dialler with the phone number', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(undefined);
  renderWithServices(card);

  fireEvent.press(screen.getByRole('button', { name: '0212 000 00 00' }));

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith('tel:02120000000'));
});

it('says so when the device has no dialler', async () => {
  jest.mocked(Linking.openURL).mockRejectedValue(new Error('Unable to open URL'));
  renderWithServices(card);

  fireEvent.press(screen.getByRole('button', { name: '0212 000 00 00' }));

  expect(await screen.findByText(tr.errors.linkNotOpened)).toBeOnTheScreen();
});
