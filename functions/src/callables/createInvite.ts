import { randomInt } from 'node:crypto';

import type { Transaction } from 'firebase-admin/firestore';

import { type DocumentsResponse, REQUEST_SCHEMAS } from '../../../src/domain/api';
import {
  type Invite,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_LIFETIME_MS,
} from '../../../src/domain/household';
import { getPlanUsage, mergeDocuments } from '../../../src/domain/householdData';
import { getBlockingLimit, getPlan } from '../../../src/domain/plans';
import { readDocument } from '../database/collections';
import { runTransaction } from '../database/transactions';
import { createNotMemberRefusal, fetchPlanUsageDocuments, lockHouseholdAsOwner } from '../households/lockHousehold';
import { readUser } from '../households/users';
import { consumeRateLimits } from '../rateLimits';
import { authenticateRequest, createRefusal, type IncomingRequest, validateRequest } from '../request';

async function generateUnusedCode(transaction: Transaction): Promise<string> {
  const code = Array.from({ length: INVITE_CODE_LENGTH }, () =>
    INVITE_CODE_ALPHABET.charAt(randomInt(INVITE_CODE_ALPHABET.length)),
  ).join('');
  return (await readDocument(transaction, 'invites', code)) ? generateUnusedCode(transaction) : code;
}

export async function createInvite(request: IncomingRequest): Promise<DocumentsResponse> {
  const userId = authenticateRequest(request);
  const { householdId } = validateRequest(REQUEST_SCHEMAS.createInvite, request);

  return runTransaction(async (transaction) => {
    const household = await lockHouseholdAsOwner(transaction, householdId, userId);
    // A household that its owner keeps while in another one takes no members.
    if ((await readUser(transaction, userId)).householdId !== householdId) throw createNotMemberRefusal(householdId);

    const nowMs = Date.now();
    const data = mergeDocuments(household.data, await fetchPlanUsageDocuments(householdId));
    const limit = getBlockingLimit(getPlan(data.household, nowMs), getPlanUsage(data, nowMs), 'memberLimit');
    if (limit) throw createRefusal(limit, `Household ${householdId} is at its ${limit}`);
    await consumeRateLimits({ invitesPerHousehold: householdId }, nowMs);

    const code = await generateUnusedCode(transaction);
    const invite: Invite = {
      id: code,
      householdId,
      version: 0,
      updatedAt: nowMs,
      deletedAt: null,
      code,
      createdBy: userId,
      expiresAt: nowMs + INVITE_LIFETIME_MS,
      usedBy: null,
    };
    return { documents: household.writeDocuments({ invites: [invite] }) };
  });
}
