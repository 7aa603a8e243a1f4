import { act, waitFor } from '@testing-library/react-native';
import { renderHookWithServices } from '../../../dev/testing/renderWithServices';
import { AppError } from '../../features/common/appError';
import { setFavourite } from '../../services/firebase/favourites';
import { useSessionStore } from '../../store/sessionStore';
import { useFavourites } from './useFavourites';

jest.mock('../../services/firebase/favourites', () => ({
  setFavourite: jest.fn(),
  subscribeToFavouriteIds: jest.fn(),
}));

beforeEach(() => useSessionStore.setState({ user: { id: 'user-1' } }));

it('shows every favourite that is still being saved', async () => {
  jest.mocked(setFavourite).mockReturnValue(new Promise(() => {}));
  const { result } = renderHookWithServices(useFavourites);

  act(() => result.current.toggleFavourite('first'));
  act(() => result.current.toggleFavourite('second'));

  await waitFor(() => expect([...result.current.sayingIds]).toEqual(['first', 'second']));
});

it('drops a favourite whose save failed', async () => {
  let failSave;
  jest.mocked(setFavourite).mockReturnValue(new Promise((_resolve, reject) => (failSave = reject)));
  const { result } = renderHookWithServices(useFavourites);
  act(() => result.current.toggleFavourite('first'));
  await waitFor(() => expect(result.current.sayingIds.has('first')).toBe(true));

  failSave(new AppError('unreachable', 'no response'));

  await waitFor(() => expect(result.current.sayingIds.size).toBe(0));
});
