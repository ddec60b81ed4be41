import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { z } from 'zod';

import { emailSchema, tierSchema } from '../../src/domain/household';
import { DAY_MS } from '../../src/domain/time';
import { buildQuery, fetchDocuments } from '../src/database/queries';
import { runTransaction } from '../src/database/transactions';
import { writeEntitlement } from '../src/households/entitlements';
import { lockHousehold } from '../src/households/lockHousehold';

const USAGE = 'Usage: npm run grant-tier -- --project <id> --email <address> --tier free|pro|care [--days 365]';

const optionsSchema = z.object({
  project: z.string().min(1),
  email: emailSchema,
  tier: tierSchema,
  days: z.coerce.number().int().min(1).max(36_500).default(365),
});

function parseOptions(): z.infer<typeof optionsSchema> {
  const options = Object.fromEntries(
    Object.keys(optionsSchema.shape).map((name) => [name, { type: 'string' as const }]),
  );
  const { data, error } = optionsSchema.safeParse(parseArgs({ options }).values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  return data;
}

/** Sets the tier of a user's current household, with the operator's Application Default Credentials. */
async function grantTier(): Promise<void> {
  const { project, email, tier, days } = parseOptions();
  initializeApp({ projectId: project });
  const [user] = await fetchDocuments(buildQuery('byEmail', 'users', { email }));
  if (!user) throw new Error(`No user has the address ${email} in project ${project}`);

  const validUntil = Date.now() + days * DAY_MS;
  await runTransaction(async (transaction) => {
    const household = await lockHousehold(transaction, user.householdId);
    writeEntitlement(transaction, household, { tier, source: 'operator', validUntil });
  });
  const expiry = tier === 'free' ? '' : ` until ${new Date(validUntil).toISOString()}`;
  console.log(`Household ${user.householdId} is on ${tier}${expiry}.`);
}

grantTier().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
