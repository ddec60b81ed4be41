import { upperFirst } from 'es-toolkit/string/upperFirst';

import { formatCount } from '../../../domain/format';
import type { Tier } from '../../../domain/household';
import {
  getBlockingLimit,
  getExceededLimit,
  type Plan,
  type PlanRestriction,
  PLANS,
  type PlanUsage,
} from '../../../domain/plans';
import { TIER_NAMES } from '../../text';

/** From the lowest tier to the highest. */
export const ORDERED_PLANS = [PLANS.free, PLANS.pro, PLANS.care];

export interface Benefit {
  label: string;
  isIncluded: boolean;
}

function describeLimit(maxCount: number, noun: string): string {
  return maxCount === Infinity ? `unlimited ${noun}s` : formatCount(maxCount, noun);
}

/** `3 pets, 2 members` */
export function summarizePlan({ maxPets, maxMembers }: Plan): string {
  if (maxPets === Infinity && maxMembers === Infinity) return 'Unlimited pets and members';
  return upperFirst(`${describeLimit(maxPets, 'pet')}, ${describeLimit(maxMembers, 'member')}`);
}

export function listBenefits(plan: Plan): Benefit[] {
  return [
    { label: upperFirst(describeLimit(plan.maxActiveMedications, 'active medication')), isIncluded: true },
    { label: `${plan.historyDays} days of history`, isIncluded: true },
    { label: 'One schedule shared across phones', isIncluded: plan.maxMembers > 1 },
    { label: 'Refill alerts', isIncluded: plan.hasRefillAlerts },
    { label: 'Water logging', isIncluded: plan.hasWaterLogging },
    { label: 'Templates for chronic conditions', isIncluded: plan.hasConditionTemplates },
    { label: 'PDF reports for your vet', isIncluded: plan.hasReportExport },
  ];
}

function isRestrictionLifted(plan: Plan, usage: PlanUsage, restriction: PlanRestriction | undefined): boolean {
  switch (restriction) {
    case 'petLimit':
    case 'medicationLimit':
    case 'memberLimit':
      return getBlockingLimit(plan, usage, restriction) === null;
    case 'refillAlerts':
      return plan.hasRefillAlerts;
    case 'waterLogging':
      return plan.hasWaterLogging;
    case 'conditionTemplates':
      return plan.hasConditionTemplates;
    case 'reportExport':
      return plan.hasReportExport;
    case 'historyWindow':
    case undefined:
      return true;
  }
}

/** Returns the lowest tier above `currentPlan` that fits the household and lifts `restriction`, else the current one. */
export function getSuggestedTier(currentPlan: Plan, usage: PlanUsage, restriction?: PlanRestriction): Tier {
  const suggestedPlan = ORDERED_PLANS.filter((plan) => isUpgrade(currentPlan, plan)).find(
    (plan) => getExceededLimit(plan, usage) === null && isRestrictionLifted(plan, usage, restriction),
  );
  return (suggestedPlan ?? currentPlan).tier;
}

export function isUpgrade(currentPlan: Plan, nextPlan: Plan): boolean {
  return ORDERED_PLANS.indexOf(nextPlan) > ORDERED_PLANS.indexOf(currentPlan);
}

/** `Free covers 1 pet, and you have 3` Returns null when the household fits in `plan`. */
export function describeExcess(plan: Plan, usage: PlanUsage): string | null {
  const exceededLimit = getExceededLimit(plan, usage);
  if (!exceededLimit) return null;
  const { maxCount, usedCount, noun } = {
    petLimit: { maxCount: plan.maxPets, usedCount: usage.petCount, noun: 'pet' },
    medicationLimit: {
      maxCount: plan.maxActiveMedications,
      usedCount: usage.activeMedicationCount,
      noun: 'active medication',
    },
    memberLimit: { maxCount: plan.maxMembers, usedCount: usage.memberCount, noun: 'member' },
  }[exceededLimit];
  return `${TIER_NAMES[plan.tier]} covers ${formatCount(maxCount, noun)}, and you have ${usedCount}`;
}

export const OVER_LIMIT_CONSEQUENCE =
  "Your records, reminders and dose logging keep working, but you can't add pets, medications, members or health entries.";
