import { FirebaseError } from 'firebase/app';
import { enableNetwork, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';
import { fetchDocument } from './reads';

jest.mock('firebase/firestore', () => ({
  disableNetwork: jest.fn(),
  enableNetwork: jest.fn(),
  getDocFromServer: jest.fn(),
}));

const client = { isOnline: () => true };
const fetchTestDocument = () => fetchDocument(client, {}, z.object({ id: z.string() }));

beforeEach(() => {
  jest.resetAllMocks();
  getDocFromServer.mockRejectedValue(new FirebaseError('unavailable', 'the client is offline'));
});

it('reads from a server that has recovered while Firestore backs off', async () => {
  const snapshot = { id: 'a', exists: () => true, data: () => ({}) };
  enableNetwork.mockImplementation(async () => getDocFromServer.mockResolvedValue(snapshot));

  await expect(fetchTestDocument()).resolves.toEqual({ id: 'a' });
});

it('reports a server that is still down after the reconnection', async () => {
  await expect(fetchTestDocument()).rejects.toMatchObject({ code: 'unreachable' });
});

it('reconnects once for concurrent reads', async () => {
  await Promise.allSettled([fetchTestDocument(), fetchTestDocument()]);

  expect(enableNetwork).toHaveBeenCalledTimes(1);
});
