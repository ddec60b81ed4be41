import { retry } from 'es-toolkit/function';
import { getFirestore, type WriteBatch } from 'firebase-admin/firestore';

import { getAdminApp } from './adminApp';

const RETRY_COUNT = 5;

/** The Firestore emulator fails a commit that coincides with any client closing its listen stream. */
export async function commitWithRetry(addWrites: (batch: WriteBatch) => void): Promise<void> {
  await retry(() => {
    const batch = getFirestore(getAdminApp()).batch();
    addWrites(batch);
    return batch.commit();
  }, RETRY_COUNT);
}
