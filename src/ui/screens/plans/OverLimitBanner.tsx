import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import { getPlanUsage } from '../../../domain/householdData';
import { useHouseholdSelector, usePlan } from '../../hooks';
import { navigationRef } from '../../navigation/navigationRef';
import { Banner } from '../../primitives';
import { describeExcess, OVER_LIMIT_CONSEQUENCE } from './planSummary';

const PLANS_ACTION = { label: 'See plans', onPress: () => navigationRef.navigate('Plans') };

/** Names the limit that the household is over, as after an expiry. Renders nothing while it fits its plan. */
export function OverLimitBanner({ hasPlansAction = true }: { hasPlansAction?: boolean }): ReactElement | null {
  const plan = usePlan();
  const excessText = useHouseholdSelector((data, { nowMs }) => describeExcess(plan, getPlanUsage(data, nowMs)));
  if (!excessText) return null;
  const actions = hasPlansAction ? [PLANS_ACTION] : [];
  return (
    <Banner tone="warning" icon={TriangleAlert} title={excessText} message={OVER_LIMIT_CONSEQUENCE} actions={actions} />
  );
}
