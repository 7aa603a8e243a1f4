import { getCitySyncAction } from './citySync';

it.each([
  ["takes the profile's city on a new device", null, null, 'tr-06', 'download'],
  ['does nothing while neither has a city', null, null, null, 'none'],
  ["sends a new choice over the profile's city", 'tr-34', null, 'tr-06', 'upload'],
  ['records that the profile has the choice', 'tr-34', null, 'tr-34', 'markSynced'],
  ['keeps its city when another device changes the profile', 'tr-34', 'user', 'tr-06', 'none'],
  ["replaces a previous user's city with the profile's", 'tr-34', 'other', 'tr-06', 'download'],
  ["fills an empty profile with a previous user's city", 'tr-34', 'other', null, 'upload'],
])('%s', (_, cityId, syncedUserId, profileCityId, expectedAction) => {
  const action = getCitySyncAction({ cityId, syncedUserId }, { id: 'user', cityId: profileCityId });

  expect(action).toBe(expectedAction);
});
