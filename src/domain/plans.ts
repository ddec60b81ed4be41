import type { Household, Tier } from './household';
import { addDays, type DateRange, type LocalDate } from './time';

export interface Plan {
  tier: Tier;
  maxPets: number;
  maxActiveMedications: number;
  maxMembers: number;
  historyDays: number;
  hasRefillAlerts: boolean;
  hasWaterLogging: boolean;
  hasConditionTemplates: boolean;
  hasReportExport: boolean;
}

export const PLANS: Record<Tier, Plan> = {
  free: {
    tier: 'free',
    maxPets: 1,
    maxActiveMedications: 3,
    maxMembers: 1,
    historyDays: 30,
    hasRefillAlerts: false,
    hasWaterLogging: false,
    hasConditionTemplates: false,
    hasReportExport: false,
  },
  pro: {
    tier: 'pro',
    maxPets: 3,
    maxActiveMedications: Infinity,
    maxMembers: 2,
    historyDays: 90,
    hasRefillAlerts: true,
    hasWaterLogging: true,
    hasConditionTemplates: false,
    hasReportExport: false,
  },
  care: {
    tier: 'care',
    maxPets: Infinity,
    maxActiveMedications: Infinity,
    maxMembers: Infinity,
    historyDays: 365,
    hasRefillAlerts: true,
    hasWaterLogging: true,
    hasConditionTemplates: true,
    hasReportExport: true,
  },
};

const PLAN_LIMITS = ['petLimit', 'medicationLimit', 'memberLimit'] as const;
export type PlanLimit = (typeof PLAN_LIMITS)[number];

export const PLAN_RESTRICTIONS = [
  ...PLAN_LIMITS,
  'refillAlerts',
  'waterLogging',
  'conditionTemplates',
  'reportExport',
  'historyWindow',
] as const;
/** Why the household's plan does not allow something. The Plans screen opens with one. */
export type PlanRestriction = (typeof PLAN_RESTRICTIONS)[number];

export interface PlanUsage {
  petCount: number;
  activeMedicationCount: number;
  memberCount: number;
}

/** Returns the plan in force at `nowMs`: a tier past `tierExpiresAt` is Free. */
export function getPlan(household: Household, nowMs: number): Plan {
  const isExpired = household.tierExpiresAt !== null && household.tierExpiresAt <= nowMs;
  return PLANS[isExpired ? 'free' : household.tier];
}

function getRemainingCapacity(plan: Plan, usage: PlanUsage): Record<PlanLimit, number> {
  return {
    petLimit: plan.maxPets - usage.petCount,
    medicationLimit: plan.maxActiveMedications - usage.activeMedicationCount,
    memberLimit: plan.maxMembers - usage.memberCount,
  };
}

/** Returns the first limit that the household is over, as after a downgrade. It blocks adding anything. */
export function getExceededLimit(plan: Plan, usage: PlanUsage): PlanLimit | null {
  const remainingCapacity = getRemainingCapacity(plan, usage);
  return PLAN_LIMITS.find((limit) => remainingCapacity[limit] < 0) ?? null;
}

/** Returns the limit that blocks adding one more item counted by `limit`, or null when it can be added. */
export function getBlockingLimit(plan: Plan, usage: PlanUsage, limit: PlanLimit): PlanLimit | null {
  return getRemainingCapacity(plan, usage)[limit] <= 0 ? limit : getExceededLimit(plan, usage);
}

/** Returns the `historyDays` dates that end with `today`. */
export function getHistoryWindow(plan: Plan, today: LocalDate): DateRange {
  return { startDate: addDays(today, 1 - plan.historyDays), endDate: today };
}
