import { mediaKeySchema } from './mediaKey';

it.each([
  ['kalem-1a2b3c4d.json', 'kalem-1a2b3c4d.json'],
  [' /ses/İlk ders (2).mp3 ', 'ses/İlk ders (2).mp3'],
])('reads %j as %j', (typedKey, expectedKey) => {
  expect(mediaKeySchema.parse(typedKey)).toBe(expectedKey);
});

it.each(['', 'https://media.example/a.mp3', '../a.mp3', 'ses/../../a.mp3', 'a.mp3?b', 'ses/'])(
  'refuses %j',
  (typedKey) => {
    expect(mediaKeySchema.safeParse(typedKey).error?.issues[0]?.message).toBe('invalidMediaKey');
  },
);
