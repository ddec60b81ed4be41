import type { FailureReason } from '../../../data/appClient';
import { INVITE_CODE_LENGTH, inviteCodeSchema } from '../../../domain/household';

const INVITE_FAILURES: FailureReason[] = [
  'inviteUnknown',
  'inviteExpired',
  'inviteUsed',
  'householdFull',
  'alreadyMember',
  'ownerHasMembers',
  'joinNeedsConfirmation',
];

/** Returns true when `reason` is about the invite, so that its message belongs beside the invite field. */
export function isInviteFailure(reason: FailureReason): boolean {
  return INVITE_FAILURES.includes(reason);
}

/** A react-hook-form validator: returns true, or the message to show. */
export function validateInviteCode(text: string): true | string {
  return (
    inviteCodeSchema.safeParse(text).success || `Enter the ${INVITE_CODE_LENGTH} letters and digits of the invite.`
  );
}

/** `AB2CD3EF` becomes `AB2C-D3EF`, which `inviteCodeSchema` reads back. */
export function formatInviteCode(code: string): string {
  const groupLength = INVITE_CODE_LENGTH / 2;
  return `${code.slice(0, groupLength)}-${code.slice(groupLength)}`;
}
