import fc from 'fast-check';

import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';

export const PHONE_COUNT = 3;
const STEP_COUNT = 40;

/** What happens to a phone's next callable request. */
export const REQUEST_FAULTS = [
  'lostRequest',
  'lostResponse',
  'duplicateDelivery',
  'lateDelivery',
  'lateDuplicate',
  'expiredToken',
  'proxyForbidden',
] as const;
export type RequestFault = (typeof REQUEST_FAULTS)[number];

/** `index` selects a dose, entry, medication, member or push, modulo their number when the step runs. */
const index = fc.nat(11);

function createStep<const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Field in keyof Fields]: fc.Arbitrary<Fields[Field]> },
): fc.WeightedArbitrary<{ type: Type } & Fields> {
  return { weight, arbitrary: fc.record<Fields>(fields).map((values) => ({ type, ...values })) };
}

const actionArbitrary = fc.oneof(
  createStep(24, 'log', { index, isGivenToo: fc.boolean() }),
  createStep(8, 'skip', { index }),
  createStep(10, 'undo', { index }),
  createStep(12, 'correct', {
    index,
    action: fc.constantFrom('given', 'given', 'skipped'),
    amount: fc.constantFrom(0.5, 1, 2.5),
  }),
  createStep(6, 'editSchedule', { index, morningTime: fc.constantFrom('06:00', '07:00', '08:30') }),
  createStep(6, 'refill', { index, quantity: fc.constantFrom(0.1, 7, 30) }),
  createStep(5, 'logMetric', { index }),
  createStep(1, 'deletePet', {}),
  createStep(1, 'removeMember', { index }),
);

const faultArbitrary = fc.oneof(
  createStep(8, 'goOffline', {}),
  createStep(10, 'goOnline', {}),
  createStep(20, 'failRequest', { fault: fc.constantFrom(...REQUEST_FAULTS) }),
  createStep(4, 'deliverLateRequest', {}),
  createStep(4, 'restart', {}),
  createStep(6, 'crashAfterWrites', { writeCount: fc.nat(6) }),
  createStep(6, 'failWrite', { writeCount: fc.nat(6) }),
  createStep(2, 'expireSignIn', {}),
  createStep(5, 'deliverPush', { index }),
  createStep(3, 'skewClock', { skewMs: fc.constantFrom(-26 * HOUR_MS, -10 * MINUTE_MS, 10 * MINUTE_MS, 26 * HOUR_MS) }),
);

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Action = ValueOf<typeof actionArbitrary>;
export type Fault = ValueOf<typeof faultArbitrary>;

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(PHONE_COUNT - 1),
  /** False starts the next step while this one's requests are in flight. */
  waitsForRequests: fc.constantFrom(true, true, false),
  event: fc.oneof(fc.record({ action: actionArbitrary }), fc.record({ fault: faultArbitrary })),
});
export type Step = ValueOf<typeof stepArbitrary>;

export function generateSteps(seed: number): Step[] {
  return fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT, unbiased: true });
}
