import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getPlanUsage } from '../../../domain/householdData';
import { useHouseholdSelector, usePlan } from '../../hooks';
import { Banner, Button } from '../../primitives';
import { spacing } from '../../theme';
import { describeExcess, OVER_LIMIT_CONSEQUENCE } from './planSummary';

/** Names the limit that the household is over, as after an expiry. Renders nothing while it fits its plan. */
export function OverLimitBanner({ onSeePlans }: { onSeePlans?: () => void }): ReactElement | null {
  const plan = usePlan();
  const excessText = useHouseholdSelector((data, { nowMs }) => describeExcess(plan, getPlanUsage(data, nowMs)));
  if (!excessText) return null;
  return (
    <Banner tone="warning" icon={TriangleAlert} title={excessText} message={OVER_LIMIT_CONSEQUENCE}>
      {onSeePlans && <Button label="See plans" variant="secondary" onPress={onSeePlans} style={styles.button} />}
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
