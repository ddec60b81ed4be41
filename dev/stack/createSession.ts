import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import type { CallableResponses } from '../../src/domain/api';
import { householdSchema, membershipSchema, userSchema } from '../../src/domain/household';
import { getAdminApp } from './adminApp';

/** Returns what `verifyCode` would for the existing user with `email`, with a custom token from the Admin SDK. */
export async function createSession(email: string): Promise<CallableResponses['verifyCode']> {
  const auth = getAuth(getAdminApp());
  const firestore = getFirestore(getAdminApp());
  const [userDocument] = (await firestore.collection('users').where('email', '==', email).get()).docs;
  if (!userDocument) throw new Error(`No user has the email ${email}`);
  const user = userSchema.parse(userDocument.data());
  const household = await firestore.doc(`households/${user.householdId}`).get();
  const memberships = await firestore.collection('memberships').where('householdId', '==', user.householdId).get();
  return {
    customToken: await auth.createCustomToken(user.id),
    user,
    documents: {
      households: [householdSchema.parse(household.data())],
      memberships: memberships.docs.map((membership) => membershipSchema.parse(membership.data())),
    },
  };
}
