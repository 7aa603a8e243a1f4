import { setCurrentUser, useSessionStore } from './sessionStore';

it('keeps the same user object when an equal one is reported', () => {
  const user = { id: 'user-1', displayName: 'Ayşe Yılmaz' };
  setCurrentUser(user);

  setCurrentUser({ ...user });

  expect(useSessionStore.getState().user).toBe(user);
});
