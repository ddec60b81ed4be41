import { z } from 'zod';

import { PLAN_RESTRICTIONS, type PlanRestriction } from './plans';

/** Why a request was refused. It is final: any other failure is retried. The UI selects its message by this value. */
export const refusalReasonSchema = z.enum([
  ...PLAN_RESTRICTIONS,
  'invalidRequest',
  'rateLimited',
  'notMember',
  'notOwner',
  'notEditor',
  'notAuthor',
  'petNotFound',
  'medicationNotFound',
  'entryNotFound',
  'memberNotFound',
  'invalidSchedule',
  'tooManyScheduleEdits',
  'timeInFuture',
  'codeWrong',
  'codeExpired',
  'tooManyAttempts',
  'mailNotSent',
  'inviteUnknown',
  'inviteExpired',
  'inviteUsed',
  'householdFull',
  'alreadyMember',
  'ownerHasMembers',
  'joinNeedsConfirmation',
  'receiptInvalid',
  'receiptInUse',
]);
export type RefusalReason = z.infer<typeof refusalReasonSchema>;

export function isPlanRestriction(reason: string): reason is PlanRestriction {
  return PLAN_RESTRICTIONS.some((restriction) => restriction === reason);
}
