import { formatCount } from '../../domain/format';
import type { Tier } from '../../domain/household';
import { PLANS, type PlanRestriction } from '../../domain/plans';

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', care: 'Care' };

const { free, pro, care } = PLANS;

/** Each message holds on every tier, so it also explains a change that the server refused later. */
export const RESTRICTION_TEXTS: Record<PlanRestriction, { title: string; message: string }> = {
  petLimit: {
    title: "You've reached your plan's pet limit",
    message: `Free covers ${formatCount(free.maxPets, 'pet')}, Pro covers ${pro.maxPets} and Care has no limit.`,
  },
  medicationLimit: {
    title: "You've reached your plan's medication limit",
    message: `Free covers ${free.maxActiveMedications} active medications. Stop one, or upgrade for as many as you need.`,
  },
  memberLimit: {
    title: "You've reached your plan's member limit",
    message: `Free covers ${formatCount(free.maxMembers, 'member')}, Pro covers ${pro.maxMembers} and Care has no limit.`,
  },
  refillAlerts: {
    title: 'Refill alerts come with Pro and Care',
    message: 'Everyone in the household is told before a medication runs out.',
  },
  waterLogging: {
    title: 'Water logging comes with Pro and Care',
    message: 'Record how much your pet drinks and see the total for each day.',
  },
  conditionTemplates: {
    title: 'Condition templates come with Care',
    message: 'Track what your vet asks for in kidney disease, diabetes, epilepsy and hyperthyroidism.',
  },
  reportExport: {
    title: 'Vet reports come with Care',
    message: 'Export doses and health records as a PDF to print or email.',
  },
  historyWindow: {
    title: 'Older history comes with Pro and Care',
    message: `Free shows ${free.historyDays} days, Pro ${pro.historyDays} and Care ${care.historyDays}. Older entries are hidden, not deleted.`,
  },
};
