import { onCall } from 'firebase-functions/https';
import { z } from 'zod';

import { getReference } from '../../functions/src/database/collections';
import { runTransaction } from '../../functions/src/database/transactions';
import { authenticateRequest, validateRequest } from '../../functions/src/request';
import { idSchema } from '../../src/domain/fields';

const requestSchema = z.object({ householdId: idSchema, version: z.int() });

/** The smallest first-write-wins callable: one read and one write. The benchmarks compare `logDose` with it. */
export const writeBaseline = onCall(async (request) => {
  authenticateRequest(request);
  const { householdId, version } = validateRequest(requestSchema, request);
  const reference = getReference('doseLogs', `${householdId}_baseline_${version}`).withConverter(null);
  await runTransaction(async (transaction) => {
    if (!(await transaction.get(reference)).exists) transaction.set(reference, { householdId, version });
  });
});
