import { useQueryClient } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { z } from 'zod';
import {
  createTestServices,
  renderHookWithServices,
} from '../../../dev/testing/renderWithServices';
import { getUserKey } from '../../services/deviceStorage';
import { subscribeToSession } from '../../services/firebase/session';
import { useSessionStore } from '../../store/sessionStore';
import { useSessionSync } from './useSessionSync';

jest.mock('../../services/firebase/session', () => ({ subscribeToSession: jest.fn() }));

const user = { id: 'user-1', displayName: 'Ayşe Yılmaz' };
const createEntry = (key) => ({ key, version: 1, schema: z.string() });

function renderSignedIn() {
  useSessionStore.setState({ user });
  const { storage } = createTestServices();
  const { result } = renderHookWithServices(
    () => {
      useSessionSync();
      return useQueryClient();
    },
    { storage },
  );
  const [, onChange] = jest.mocked(subscribeToSession).mock.lastCall;
  return {
    storage,
    queryClient: result.current,
    reportUser: (nextUser) => act(() => onChange(nextUser)),
  };
}

it('removes only the user’s stored entries at sign-out', async () => {
  const { storage, reportUser } = renderSignedIn();
  await storage.write(createEntry(getUserKey(user.id, 'orders')), 'private');
  await storage.write(createEntry('city'), 'Konya');

  reportUser(null);

  expect(storage.listKeys('')).toEqual(['city']);
});

it('drops the user’s cached queries at sign-out', () => {
  const { queryClient, reportUser } = renderSignedIn();
  queryClient.setQueryData(['orders', user.id], ['private']);

  reportUser(null);

  expect(queryClient.getQueryData(['orders', user.id])).toBeUndefined();
});

it('keeps the user’s data when their profile changes', async () => {
  const { storage, reportUser } = renderSignedIn();
  const entry = createEntry(getUserKey(user.id, 'orders'));
  await storage.write(entry, 'private');

  reportUser({ ...user, displayName: 'Ayşe Kaya' });

  expect(storage.read(entry)).toBe('private');
});
