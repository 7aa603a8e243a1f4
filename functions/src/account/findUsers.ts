import { Filter, type Query } from 'firebase-admin/firestore';
import type { z } from 'zod';
import type { searchUsersContract } from '../../../src/features/account/roles';
import { userProfileSchema } from '../../../src/features/account/userProfile';
import { auth, firestore, parseDocument } from '../common/database';
import { hasVerifiedEmail } from './authUsers';

export const USER_PAGE_SIZE = 20;

function createUsersQuery(emailPrefix: string): Query {
  const users = firestore.collection('users').orderBy('email');
  if (emailPrefix === '') {
    return users.where(
      Filter.or(Filter.where('isMember', '==', true), Filter.where('isStaff', '==', true)),
    );
  }
  // U+F8FF sorts after every character that an address can contain.
  return users.where('email', '>=', emailPrefix).where('email', '<', `${emailPrefix}\uf8ff`);
}

export async function findUsers({
  emailPrefix,
  cursor,
}: z.output<typeof searchUsersContract.input>): Promise<
  z.output<typeof searchUsersContract.output>
> {
  const query = createUsersQuery(emailPrefix).limit(USER_PAGE_SIZE);
  const { docs } = await (cursor ? query.startAfter(cursor) : query).get();
  const profiles = docs.map((snapshot) => parseDocument(snapshot, userProfileSchema));
  const { users: authUsers } = await auth.getUsers(profiles.map(({ id }) => ({ uid: id })));

  return {
    users: profiles.map(({ id, email, displayName, isMember, isStaff }) => {
      const authUser = authUsers.find(({ uid }) => uid === id) ?? null;
      const isEmailVerified = hasVerifiedEmail(authUser, email);
      return { id, email, displayName, isMember, isStaff, isEmailVerified };
    }),
    nextCursor: profiles[USER_PAGE_SIZE - 1]?.email ?? null,
  };
}
