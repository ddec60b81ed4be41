import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { getStackAddresses } from '../../dev/stack/stackAddresses';

const { host, ports } = getStackAddresses();
// A project of its own gives this file its own data and coverage report.
const PROJECT_ID = `demo-rules-${randomUUID().slice(0, 8)}`;
const RULES = readFileSync('firestore.rules', 'utf8');

const ROLES = ['owner', 'member', 'removed', 'nonMember', 'signedOut'] as const;
const HOUSEHOLD_COLLECTIONS = ['memberships', 'pets', 'medications', 'doseLogs', 'doseConflicts', 'metrics'];
const SERVER_COLLECTIONS = ['revisions', 'processedChanges', 'receipts', 'signInCodes', 'rateLimits'];
const ALL_COLLECTIONS = ['households', 'entitlements', 'invites', ...HOUSEHOLD_COLLECTIONS, ...SERVER_COLLECTIONS];
const DEVICE = { pushToken: 'token', platform: 'ios', updatedAt: 1_800_000_000_000 };

type Database = ReturnType<ReturnType<RulesTestEnvironment['unauthenticatedContext']>['firestore']>;
type Operation = (database: Database) => Promise<unknown>;

interface CoverageNode {
  sourcePosition: { line: number };
  values?: { value: { boolValue?: boolean } }[];
  children?: CoverageNode[];
}

let environment: RulesTestEnvironment;
let databases: Record<(typeof ROLES)[number], Database>;

async function isAllowed(database: Database, operation: Operation) {
  try {
    await operation(database);
    return true;
  } catch (error) {
    if ((error as { code?: string }).code === 'permission-denied') return false;
    throw error;
  }
}

async function listAllowedRoles(operation: Operation) {
  const results = await Promise.all(ROLES.map((role) => isAllowed(databases[role], operation)));
  return ROLES.filter((_, index) => results[index]);
}

function listChanges(collection: string): Operation {
  return (database) =>
    database.collection(collection).where('householdId', '==', 'household').where('version', '>', 0).get();
}

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: { host, port: ports.firestore, rules: RULES },
  });
  await environment.withSecurityRulesDisabled(async (context) => {
    const database = context.firestore();
    const batch = database.batch();
    const fields = { householdId: 'household', version: 1, deletedAt: null };
    for (const collection of ALL_COLLECTIONS) batch.set(database.doc(`${collection}/household`), fields);
    for (const userId of ['owner', 'member', 'nonMember']) batch.set(database.doc(`users/${userId}`), { id: userId });
    batch.set(database.doc('memberships/household_owner'), { ...fields, role: 'owner' });
    batch.set(database.doc('memberships/household_member'), { ...fields, role: 'member', canEdit: true });
    batch.set(database.doc('memberships/household_removed'), { ...fields, role: 'owner', deletedAt: 1 });
    batch.set(database.doc('memberships/other_nonMember'), { ...fields, householdId: 'other', role: 'owner' });
    await batch.commit();
  });
  databases = {
    owner: environment.authenticatedContext('owner').firestore(),
    member: environment.authenticatedContext('member').firestore(),
    removed: environment.authenticatedContext('removed').firestore(),
    nonMember: environment.authenticatedContext('nonMember').firestore(),
    signedOut: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(() => environment.cleanup());

describe('reads', () => {
  it.each(['households', 'entitlements', ...HOUSEHOLD_COLLECTIONS])(
    'lets only current members get a document of %s',
    async (collection) => {
      expect(await listAllowedRoles((database) => database.doc(`${collection}/household`).get())).toEqual([
        'owner',
        'member',
      ]);
    },
  );

  it.each(HOUSEHOLD_COLLECTIONS)('lets only current members query their %s', async (collection) => {
    expect(await listAllowedRoles(listChanges(collection))).toEqual(['owner', 'member']);
  });

  it('lets only the owner read invites', async () => {
    expect(await listAllowedRoles((database) => database.doc('invites/household').get())).toEqual(['owner']);
    expect(await listAllowedRoles(listChanges('invites'))).toEqual(['owner']);
  });

  it('lets only that user read a user document, even a missing one', async () => {
    expect(await listAllowedRoles((database) => database.doc('users/member').get())).toEqual(['member']);
    expect(await listAllowedRoles((database) => database.doc('users/removed').get())).toEqual(['removed']);
  });

  it.each(SERVER_COLLECTIONS)('lets nobody read %s', async (collection) => {
    expect(await listAllowedRoles((database) => database.doc(`${collection}/household`).get())).toEqual([]);
  });

  it.each(['users', ...ALL_COLLECTIONS])('lets nobody list %s across households', async (collection) => {
    expect(await listAllowedRoles((database) => database.collection(collection).get())).toEqual([]);
  });
});

describe('writes', () => {
  it.each([
    ...ALL_COLLECTIONS.map((collection) => `${collection}/household`),
    'memberships/household_member',
    'users/member',
  ])('lets nobody create, update or delete %s', async (path) => {
    const fields = { householdId: 'household', tier: 'care', role: 'owner', canEdit: true };

    expect(await listAllowedRoles((database) => database.doc(`${path}-new`).set(fields))).toEqual([]);
    expect(await listAllowedRoles((database) => database.doc(path).update(fields))).toEqual([]);
    expect(await listAllowedRoles((database) => database.doc(path).delete())).toEqual([]);
  });
});

describe('devices', () => {
  const path = 'users/member/devices/phone-1';

  it('lets only its user create, update, read and delete a device', async () => {
    expect(await listAllowedRoles((database) => database.doc(path).set(DEVICE))).toEqual(['member']);
    expect(await listAllowedRoles((database) => database.doc(path).update({ pushToken: 'new' }))).toEqual(['member']);
    expect(await listAllowedRoles((database) => database.doc(path).get())).toEqual(['member']);
    expect(await listAllowedRoles((database) => database.doc(path).delete())).toEqual(['member']);
  });

  it.each([
    ['an extra field', { ...DEVICE, tier: 'care' }],
    ['a missing field', { pushToken: 'token', platform: 'ios' }],
    ['an empty token', { ...DEVICE, pushToken: '' }],
    ['an oversized token', { ...DEVICE, pushToken: 'x'.repeat(4097) }],
    ['a token that is not a string', { ...DEVICE, pushToken: 1 }],
    ['an unknown platform', { ...DEVICE, platform: 'web' }],
    ['a time that is not an integer', { ...DEVICE, updatedAt: 'now' }],
  ])('denies a device with %s', async (_, device) => {
    expect(await isAllowed(databases.member, (database) => database.doc(path).set(device))).toBe(false);
  });

  it('denies an oversized device id', async () => {
    expect(await listAllowedRoles((database) => database.doc(path + 'x'.repeat(64)).set(DEVICE))).toEqual([]);
  });

  it('denies a device for a user whose document is deleted', async () => {
    expect(await listAllowedRoles((database) => database.doc('users/removed/devices/phone-1').set(DEVICE))).toEqual([]);
  });
});

// It reads the coverage of the tests above, so it must stay last.
it('reaches every expression, and has each rule both allow and deny', async () => {
  const response = await fetch(`http://${host}:${ports.firestore}/emulator/v1/projects/${PROJECT_ID}:ruleCoverage`);
  const { report } = (await response.json()) as { report: CoverageNode[] };
  const flattenNode = (node: CoverageNode): CoverageNode[] => [node, ...(node.children ?? []).flatMap(flattenNode)];
  const hasResult = (line: number, result: boolean) =>
    report.some(
      ({ sourcePosition, values = [] }) =>
        sourcePosition.line === line && values.some(({ value }) => value.boolValue === result),
    );
  const ruleLines = RULES.split('\n').flatMap((text, index) => (/^\s*allow /.test(text) ? [index + 1] : []));

  expect(report.flatMap(flattenNode).filter(({ values }) => !values)).toEqual([]);
  expect(ruleLines).toHaveLength(12);
  expect(ruleLines.filter((line) => !hasResult(line, true) || !hasResult(line, false))).toEqual([]);
});
