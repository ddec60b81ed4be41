import { z } from 'zod';

import { LIMITS, syncedDocumentSchema } from './fields';
import { HOUR_MS, isValidTimeZone } from './time';
import { normalizeTypedText } from './typedText';

export const tierSchema = z.enum(['free', 'pro', 'care']);
export type Tier = z.infer<typeof tierSchema>;

export const userSchema = z.object({
  id: z.string(),
  version: z.int(),
  email: z.string(),
  /** Empty until the user has entered a name. */
  displayName: z.string(),
  createdAt: z.number(),
  /** The household that the user's phones show. */
  householdId: z.string(),
  /** The household that the user owns and returns to on leaving another, if any. */
  ownedHouseholdId: z.string().nullable(),
  /** When an owner removed the user from the previous household; null once the user joins or leaves one. */
  removedAt: z.number().nullable(),
});
export type User = z.infer<typeof userSchema>;

export const householdSchema = syncedDocumentSchema.extend({
  ownerId: z.string(),
  tier: tierSchema,
  tierExpiresAt: z.number().nullable(),
  createdAt: z.number(),
  /** The home zone. Slots use it only while `isTimeZonePinned` is true. */
  timeZone: z.string(),
  isTimeZonePinned: z.boolean(),
});
export type Household = z.infer<typeof householdSchema>;

/** A former member's document stays as a tombstone, so that their logs keep a name. Account deletion erases it. */
export const membershipSchema = syncedDocumentSchema.extend({
  userId: z.string(),
  displayName: z.string(),
  role: z.enum(['owner', 'member']),
  canEdit: z.boolean(),
  joinedAt: z.number(),
});
export type Membership = z.infer<typeof membershipSchema>;

/** `id` equals `code`. A revoked invite is a tombstone. */
export const inviteSchema = syncedDocumentSchema.extend({
  code: z.string(),
  createdBy: z.string(),
  expiresAt: z.number(),
  usedBy: z.string().nullable(),
});
export type Invite = z.infer<typeof inviteSchema>;

export interface Entitlement {
  householdId: string;
  tier: Tier;
  source: string;
  validUntil: number;
}

export const INVITE_LIFETIME_MS = 72 * HOUR_MS;
export const INVITE_CODE_LENGTH = 8;
/** Has no 0, O, 1, I or L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const SIGN_IN_CODE_LENGTH = 6;

/** Removes spaces and hyphens and ignores case: ` ab2c-d3ef ` becomes `AB2CD3EF`. */
export function normalizeCode(text: string): string {
  return normalizeTypedText(text)
    .replace(/[\s\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}

const typedCodeSchema = z.string().max(64).overwrite(normalizeCode);
export const inviteCodeSchema = typedCodeSchema.regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`));
export const signInCodeSchema = typedCodeSchema.regex(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`));
export const emailSchema = z
  .string()
  .overwrite(normalizeTypedText)
  .trim()
  .toLowerCase()
  .max(LIMITS.emailLength)
  .pipe(z.email());

export function getMembershipId(householdId: string, userId: string): string {
  return `${householdId}_${userId}`;
}

export function hasEditPermission(membership: Membership): boolean {
  return membership.role === 'owner' || membership.canEdit;
}

export function isInviteOpen(invite: Invite, nowMs: number): boolean {
  return invite.deletedAt === null && invite.usedBy === null && invite.expiresAt > nowMs;
}

/** Returns the zone in which this phone computes slots and shows times. */
export function getScheduleTimeZone(household: Household, deviceTimeZone: string): string {
  return household.isTimeZonePinned && isValidTimeZone(household.timeZone) ? household.timeZone : deviceTimeZone;
}
