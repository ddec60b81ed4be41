import { z } from 'zod';

import { logDoseChangeSchema } from './changes/change';
import { type DoseEntry, doseAddressSchema } from './doses/doseEntry';
import { idSchema, LIMITS, nameSchema, timeZoneSchema, userIdSchema } from './fields';
import { emailSchema, inviteCodeSchema, signInCodeSchema, type User } from './household';
import type { DocumentSet } from './householdData';
import { type RefusalReason, refusalReasonSchema } from './refusal';

const householdRequestSchema = z.object({ householdId: idSchema });

/** The request schema of each callable. */
export const REQUEST_SCHEMAS = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    inviteCode: inviteCodeSchema.nullable(),
    /** The home zone of a new household. */
    timeZone: timeZoneSchema,
  }),
  logDose: logDoseChangeSchema.extend(householdRequestSchema.shape),
  /** Each change is validated alone against `changeSchema`, so an invalid one does not refuse the others. */
  applyChanges: householdRequestSchema.extend({
    changes: z
      .array(z.looseObject({ changeId: idSchema }))
      .min(1)
      .max(LIMITS.changesPerBatch),
  }),
  updateProfile: z.object({ displayName: nameSchema }),
  createInvite: householdRequestSchema,
  revokeInvite: householdRequestSchema.extend({ code: inviteCodeSchema }),
  joinHousehold: z.object({ inviteCode: inviteCodeSchema }),
  leaveHousehold: householdRequestSchema,
  removeMember: householdRequestSchema.extend({ userId: userIdSchema }),
  setMemberCanEdit: householdRequestSchema.extend({ userId: userIdSchema, canEdit: z.boolean() }),
  redeemPurchase: householdRequestSchema.extend({ receipt: z.string().min(1).max(20_000) }),
  deleteAccount: z.object({}),
  getAccountStatus: z.object({ userId: userIdSchema }),
};

export type CallableName = keyof typeof REQUEST_SCHEMAS;
export type CallableRequest<Name extends CallableName> = z.infer<(typeof REQUEST_SCHEMAS)[Name]>;

export type ChangeResult = { changeId: string } & (
  { status: 'applied' } | { status: 'conflict'; storedLog: DoseEntry } | { status: 'refused'; reason: RefusalReason }
);

/** A callable returns the documents that it wrote, so the phone need not wait for its listeners. */
export interface DocumentsResponse {
  documents: DocumentSet;
}

/** `results` follows the order of the request. It can be shorter; the changes without a result are retried. */
export interface ChangesResponse extends DocumentsResponse {
  results: ChangeResult[];
}

/** `documents` has the household and memberships of `user.householdId`. */
export interface UserResponse extends DocumentsResponse {
  user: User;
}

export interface CallableResponses {
  requestCode: Record<string, never>;
  verifyCode: UserResponse & { customToken: string };
  logDose: ChangesResponse;
  applyChanges: ChangesResponse;
  updateProfile: UserResponse;
  createInvite: DocumentsResponse;
  revokeInvite: DocumentsResponse;
  joinHousehold: UserResponse;
  leaveHousehold: UserResponse;
  removeMember: DocumentsResponse;
  setMemberCanEdit: DocumentsResponse;
  redeemPurchase: DocumentsResponse;
  deleteAccount: Record<string, never>;
  getAccountStatus: { isAccountDeleted: boolean };
}

/** The `details` of an `HttpsError` that refuses a whole request. */
export const refusalDetailsSchema = z.object({ reason: refusalReasonSchema });

/** The content of a silent push. `version` orders it against the documents and against other pushes. */
export const silentPushSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('dose'),
    householdId: z.string(),
    version: z.int(),
    slotId: z.string(),
    ...doseAddressSchema.shape,
    /** The state of the dose after the change; `undone` means that it has no entry. */
    action: z.enum(['given', 'skipped', 'undone']),
  }),
  z.object({ kind: z.literal('schedule'), householdId: z.string(), version: z.int() }),
]);
export type SilentPush = z.infer<typeof silentPushSchema>;

/** `users/{userId}/devices/{deviceId}`: the only document that a phone writes directly. */
export interface DeviceRegistration {
  pushToken: string;
  platform: 'ios' | 'android';
  updatedAt: number;
}
