import { setImmediate } from 'node:timers/promises';

import { buildSeedHousehold } from '../seed/buildSeedHousehold';
import { writeHousehold } from '../seed/writeHousehold';
import { stopTestClient } from '../testing/createTestClient';
import { waitUntil } from '../testing/waitUntil';
import { assertActionInvariants } from './actionInvariants';
import { FaultyNetwork } from './faultyNetwork';
import { injectFault } from './injectFault';
import { performAction } from './performAction';
import { assertDataRetained, assertPhoneMatchesServer, assertQueueEmpty, assertReminders } from './phoneInvariants';
import { deleteServerDocuments, fetchServerDocuments, type ServerDocuments } from './serverDocuments';
import { SimulatedPhone } from './simulatedPhone';
import type { Simulation } from './simulation';
import { generateSteps, type Step } from './steps';

export interface RunSummary {
  savedActionCount: number;
  conflictCount: number;
  refusalCount: number;
}

async function createSimulation(): Promise<Simulation> {
  const initialData = buildSeedHousehold({
    historyDays: 3,
    members: [{}, { canEdit: true }, { canEdit: false }],
    pets: [
      { medications: [{ stockCount: 500 }] },
      { name: 'Bruno', medications: [{ name: 'Tablets', stockCount: 300.5, schedule: { doseAmount: 1.5 } }] },
    ],
  });
  const network = new FaultyNetwork();
  const users = await writeHousehold(initialData);
  const phones = await Promise.all(users.map((user) => SimulatedPhone.install(user, network.createBackend())));
  return { initialData, network, phones, savedActions: [] };
}

async function waitForRequests({ network }: Simulation): Promise<void> {
  await waitUntil(async () => {
    await setImmediate();
    return network.isIdle;
  });
}

async function runSteps(simulation: Simulation, steps: Step[]): Promise<void> {
  const { phones } = simulation;
  for (const [stepIndex, { phoneIndex, event, waitsForRequests }] of steps.entries()) {
    const phone = phones[phoneIndex];
    if (!phone) throw new Error(`phoneIndex must be below ${phones.length}, received ${phoneIndex}`);
    await phone.recover();
    if ('action' in event) await performAction(simulation, phone, event.action, stepIndex);
    else await injectFault(simulation, phone, event.fault);
    if (waitsForRequests) await waitForRequests(simulation);
    assertDataRetained(simulation);
  }
}

/** Only the network's return prompts the phones: they must catch up through their own queues and listeners. */
async function endFaults(simulation: Simulation): Promise<void> {
  const { phones, network } = simulation;
  for (const phone of phones) phone.clearFaults();
  await waitForRequests(simulation);
  for (const phone of phones) {
    await phone.recover();
    await phone.goOnline();
  }
  await waitUntil(() => phones.forEach(assertQueueEmpty));
  await network.deliverLateRequests();
  await waitForRequests(simulation);
}

async function assertPhones({ phones }: Simulation, server: ServerDocuments): Promise<void> {
  for (const phone of phones) {
    await phone.backend.waitForListeners();
    // An erasure that a storage error interrupted is finished at the next launch, which is checked below.
    await waitUntil(() => phone.hasLeftHousehold || assertPhoneMatchesServer(phone, server));
    await waitUntil(() => assertReminders(phone, server));

    // A listener that is retrying after a failed write has its documents in memory before they are in storage.
    await phone.backend.waitForListeners();
    await setImmediate();
    await phone.goOffline();
    await phone.restart();
    await assertPhoneMatchesServer(phone, server);
  }
}

/** Runs the steps of `seed` on a new household, and rejects if an invariant does not hold. */
export async function runSimulation(seed: number): Promise<RunSummary> {
  const simulation = await createSimulation();
  const { initialData, phones, network, savedActions } = simulation;
  try {
    await waitUntil(() => phones.every(({ state }) => state.isFirstSyncComplete));
    await runSteps(simulation, generateSteps(seed));
    await endFaults(simulation);
    const server = await fetchServerDocuments(initialData.household.id);
    await assertPhones(simulation, server);
    assertActionInvariants(simulation, server);
  } finally {
    await Promise.all([network.dispose(), ...phones.map(({ client }) => stopTestClient(client))]);
  }
  await deleteServerDocuments(initialData.household.id);
  const notices = phones.flatMap(({ state }) => state.notices);
  return {
    savedActionCount: savedActions.length,
    conflictCount: notices.filter(({ kind }) => kind === 'conflict').length,
    refusalCount: notices.filter(({ kind }) => kind === 'refused').length,
  };
}
