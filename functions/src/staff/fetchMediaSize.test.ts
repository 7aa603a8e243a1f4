import { fetchMediaSize } from './fetchMediaSize';

function fetchSizeWithReply(reply: ResponseInit) {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, reply));
  return fetchMediaSize('https://media.example', 'books/book.json');
}

afterEach(() => jest.restoreAllMocks());

it('returns the length that the host states', async () => {
  expect(await fetchSizeWithReply({ headers: { 'Content-Length': '1200' } })).toBe(1200);
});

it.each([{ 'Content-Length': '0' }, {}])('refuses a file with the headers %j', async (headers) => {
  await expect(fetchSizeWithReply({ headers })).rejects.toMatchObject({ code: 'mediaFileEmpty' });
});

it.each([
  [403, 'mediaKeyNotFound'],
  [503, 'mediaHostUnreachable'],
])('reports status %i as %s', async (status, code) => {
  await expect(fetchSizeWithReply({ status })).rejects.toMatchObject({ code });
});
