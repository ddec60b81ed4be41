import { randomInt, randomUUID } from 'node:crypto';
import type { Locator } from '@playwright/test';
import { type Invite, INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, INVITE_LIFETIME_MS } from '../../src/domain/household';
import { type HouseholdData, mergeDocuments } from '../../src/domain/householdData';
import type { Phone } from './Phone';

export function createEmailAddress(): string {
  return `${randomUUID().slice(0, 8)}@dosetail.test`;
}

export function createInviteCode(): string {
  const pickCharacter = (): string => INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length));
  return Array.from({ length: INVITE_CODE_LENGTH }, pickCharacter).join('');
}

/** Returns `data` with an invite by its owner, open unless `overrides` says otherwise. */
export function addInvite(data: HouseholdData, code: string, overrides: Partial<Invite> = {}): HouseholdData {
  const { householdId, version, updatedAt, ownerId } = data.household;
  const invite: Invite = {
    id: code,
    code,
    householdId,
    version,
    updatedAt,
    deletedAt: null,
    createdBy: ownerId,
    expiresAt: Date.now() + INVITE_LIFETIME_MS,
    usedBy: null,
    ...overrides,
  };
  return mergeDocuments(data, { invites: [invite] });
}

/** Matches only the screen in front: the ones under it stay mounted. */
export function getVisibleText({ page }: Phone, text: string | RegExp): Locator {
  return page.getByText(text).filter({ visible: true }).and(page.locator(':not([aria-hidden="true"] *)'));
}
