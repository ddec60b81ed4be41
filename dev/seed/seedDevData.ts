import { getFirestore } from 'firebase-admin/firestore';
import { getAdminApp } from '../stack/adminApp';
import { DEV_HOUSEHOLD_ID } from './accounts';
import { generateHousehold } from './generateHousehold';
import { writeHousehold } from './writeHousehold';

/** Writes the typical household in this computer's time zone, unless an earlier run has saved it. */
export async function seedDevData(): Promise<void> {
  const revision = await getFirestore(getAdminApp()).doc(`revisions/${DEV_HOUSEHOLD_ID}`).get();
  if (revision.exists) return;
  console.log('Writing the sample household…');
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  await writeHousehold(generateHousehold({ id: DEV_HOUSEHOLD_ID, timeZone, nowMs: Date.now() }));
}
