import { waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { renderHookWithServices } from '../../dev/testing/renderWithServices';
import { tr } from '../i18n/locales/tr';
import { useToastStore } from '../store/toastStore';
import { useOpenLink } from './useOpenLink';

it('says so when no app can open the link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No Activity found to handle Intent'));
  const { result } = renderHookWithServices(useOpenLink);

  result.current('mailto:vakif@example.com');

  await waitFor(() => expect(useToastStore.getState().toast.message).toBe(tr.errors.linkNotOpened));
});
