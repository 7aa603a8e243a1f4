import { buildMediaUrl, mediaKeySchema } from './mediaKey';

it.each([
  ['kalem-1a2b3c4d.json', 'kalem-1a2b3c4d.json'],
  [' /ses/İlk ders (2).mp3 ', 'ses/İlk ders (2).mp3'],
  ["Kur'an, 1. bölüm.mp3", "Kur'an, 1. bölüm.mp3"],
  ['S\u0327aban.mp3', 'S\u0327aban.mp3'],
])('reads %j as %j', (typedKey, expectedKey) => {
  expect(mediaKeySchema.parse(typedKey)).toBe(expectedKey);
});

it.each(['', 'https://media.example/a.mp3', '../a.mp3', 'ses/../../a.mp3', 'a.mp3?b', 'ses/'])(
  'refuses %j',
  (typedKey) => {
    expect(mediaKeySchema.safeParse(typedKey).error?.issues[0]?.message).toBe('invalidMediaKey');
  },
);

it('joins a key to a base URL that ends in a slash', () => {
  expect(buildMediaUrl('https://example.org/media/', 'a b.mp3')).toBe(
    'https://example.org/media/a%20b.mp3',
  );
});
