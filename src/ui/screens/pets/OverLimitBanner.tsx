import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { formatCount } from '../../../domain/format';
import { getPlanUsage } from '../../../domain/householdData';
import { getExceededLimit, type PlanLimit } from '../../../domain/plans';
import { useHouseholdSelector, usePlan, useShowFailure } from '../../hooks';
import { Banner } from '../../primitives';
import { TIER_NAMES } from '../../text';

/** After a downgrade, names the limit that blocks adding. */
export function OverLimitBanner(): ReactElement | null {
  const plan = usePlan();
  const showFailure = useShowFailure();
  const exceededLimit = useHouseholdSelector((data, { nowMs }) => getExceededLimit(plan, getPlanUsage(data, nowMs)));
  if (!exceededLimit) return null;

  const limitTexts: Record<PlanLimit, string> = {
    petLimit: formatCount(plan.maxPets, 'pet'),
    medicationLimit: formatCount(plan.maxActiveMedications, 'active medication'),
    memberLimit: formatCount(plan.maxMembers, 'member'),
  };
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={`Over the ${TIER_NAMES[plan.tier]} plan’s limit of ${limitTexts[exceededLimit]}`}
      message="Reminders and dose logging keep working. Adding is paused until you are within the limit."
      actions={[{ label: 'See plans', onPress: () => showFailure(exceededLimit) }]}
    />
  );
}
