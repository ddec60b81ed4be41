import type { FailureReason } from '../../data/appClient';
import type { PlanRestriction } from '../../domain/plans';
import { isPlanRestriction } from '../../domain/refusal';
import { RESTRICTION_TEXTS } from './planText';

const FAILURE_MESSAGES: Record<Exclude<FailureReason, PlanRestriction>, string> = {
  unreachable: "Can't reach the server. Check your connection and try again.",
  storageFailed: "This phone couldn't save that. Free up some storage and try again.",
  changesWaiting: 'Some changes on this phone are still waiting to sync. Connect to the internet, then try again.',
  sessionExpired: 'Your sign-in has expired. Sign in again from Today to continue.',
  invalidRequest: "Something in that entry isn't valid. Check it and try again.",
  rateLimited: 'Too many requests. Wait a few minutes and try again.',
  notMember: "You're no longer a member of this household.",
  notOwner: "Only the household's owner can do that.",
  notEditor: 'You can log doses, but not edit pets or medications. Ask the owner to turn on "Can edit".',
  notAuthor: 'Only the person who made an entry can change it.',
  petNotFound: 'That pet has been deleted.',
  medicationNotFound: 'That medication has been deleted.',
  entryNotFound: 'That entry no longer exists.',
  memberNotFound: 'That person is no longer in the household.',
  invalidSchedule: "The schedule doesn't fit with someone else's edit. Open the medication and check it.",
  tooManyScheduleEdits: 'This schedule has been edited too many times. Stop the medication and add it again.',
  timeInFuture: "That time hasn't happened yet. Choose now or earlier.",
  codeWrong: "That code isn't right. Check the email and try again.",
  codeExpired: 'That code has expired. Send a new one.',
  tooManyAttempts: 'Too many attempts. Send a new code.',
  mailNotSent: "We couldn't send the email. Check the address and try again.",
  inviteUnknown: "We don't recognize that invite code. Check it, or ask for a new one.",
  inviteExpired: 'That invite has expired. Ask the owner for a new one.',
  inviteUsed: 'That invite has already been used. Ask the owner for a new one.',
  householdFull: 'That household is full. Its owner can upgrade the plan to make room.',
  alreadyMember: "You're already a member of that household.",
  ownerHasMembers: 'You own a household that has other members. Remove them first.',
  joinNeedsConfirmation: 'You already have a household. Sign in without the invite, then join from the Household tab.',
  receiptInvalid: "We couldn't verify that purchase, so your plan hasn't changed.",
  receiptInUse: 'That purchase belongs to another household.',
};

/** Returns what went wrong and what to do next. */
export function getFailureMessage(reason: FailureReason): string {
  if (!isPlanRestriction(reason)) return FAILURE_MESSAGES[reason];
  const { title, message } = RESTRICTION_TEXTS[reason];
  return `${title}. ${message}`;
}
