import type { Transaction } from 'firebase-admin/firestore';

import type { UserResponse } from '../../../src/domain/api';
import type { User } from '../../../src/domain/household';
import { getReference, readDocument } from '../database/collections';
import { createRefusal } from '../request';
import type { LockedHousehold } from './lockHousehold';

/** An ID token outlives a deleted account by up to an hour; such a caller is refused. */
export async function readUser(transaction: Transaction, userId: string): Promise<User> {
  const user = await readDocument(transaction, 'users', userId);
  if (!user) throw createRefusal('notMember', `User ${userId} does not exist`);
  return user;
}

/** Writes `user` under its next version, and returns it as stored. */
export function writeUser(transaction: Transaction, user: User): User {
  const storedUser = { ...user, version: user.version + 1 };
  transaction.set(getReference('users', user.id), storedUser);
  return storedUser;
}

export function createUserResponse(user: User, { data }: LockedHousehold): UserResponse {
  return { user, documents: { households: [data.household], memberships: Object.values(data.memberships) } };
}
