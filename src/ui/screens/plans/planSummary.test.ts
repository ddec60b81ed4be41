import { PLANS } from '../../../domain/plans';
import { describeExcess, getSuggestedTier } from './planSummary';

const SOLO_USAGE = { petCount: 1, activeMedicationCount: 3, memberCount: 1 };

describe('getSuggestedTier', () => {
  it.each([
    ['petLimit', 'pro'],
    ['medicationLimit', 'pro'],
    ['waterLogging', 'pro'],
    ['conditionTemplates', 'care'],
    ['reportExport', 'care'],
  ] as const)('lifts %s on Free with %s', (restriction, expectedTier) => {
    expect(getSuggestedTier(PLANS.free, SOLO_USAGE, restriction)).toBe(expectedTier);
  });

  it('skips a tier that has no room for one more pet', () => {
    expect(getSuggestedTier(PLANS.free, { ...SOLO_USAGE, petCount: 3 }, 'petLimit')).toBe('care');
  });

  it('skips a tier that the household already exceeds', () => {
    expect(getSuggestedTier(PLANS.free, { ...SOLO_USAGE, memberCount: 3 })).toBe('care');
  });

  it('stays on the highest tier', () => {
    expect(getSuggestedTier(PLANS.care, SOLO_USAGE, 'historyWindow')).toBe('care');
  });
});

describe('describeExcess', () => {
  it('returns null at the limit', () => {
    expect(describeExcess(PLANS.free, SOLO_USAGE)).toBeNull();
  });

  it('names the exceeded limit with both counts', () => {
    expect(describeExcess(PLANS.free, { ...SOLO_USAGE, activeMedicationCount: 5 })).toBe(
      'Free covers 3 active medications, and you have 5',
    );
  });
});
