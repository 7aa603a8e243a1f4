import { once } from 'node:events';
import { createServer } from 'node:net';
import { HOST } from '../../dev/settings';
import { requireCommand, requireFreePorts } from './prerequisites';

async function startServer() {
  const server = createServer().listen(0, HOST);
  await once(server, 'listening');
  return { port: server.address().port, close: () => once(server.close(), 'close') };
}

it('names a missing command and how to install it', () => {
  expect(() => requireCommand('rahle-missing-command', 'Install it.')).toThrow(
    'The command "rahle-missing-command" is not on PATH. Install it.',
  );
});

it('names a port that is in use', async () => {
  const { port, close } = await startServer();

  const check = requireFreePorts({ firestore: port }).finally(close);

  await expect(check).rejects.toThrow(`Port ${port} (firestore) is in use.`);
});

it('accepts a port that has been released', async () => {
  const { port, close } = await startServer();
  await close();

  await expect(requireFreePorts({ firestore: port })).resolves.toBeUndefined();
});
