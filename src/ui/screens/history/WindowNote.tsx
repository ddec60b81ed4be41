import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactElement } from 'react';

import { useFormatter, useHistoryWindow, usePlan } from '../../hooks';
import type { RootNavigation } from '../../navigation/routes';
import { Banner } from '../../primitives';
import { TIER_NAMES } from '../../text';

/** Says where the plan's history window ends, with a way to Plans when a longer one exists. */
export function WindowNote(): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { tier, historyDays } = usePlan();
  const startText = useFormatter().formatDate(useHistoryWindow().startDate, 'medium');
  const openPlans = (): void => navigation.navigate('Plans', { restriction: 'historyWindow' });
  return (
    <Banner
      tone="neutral"
      icon={CalendarClock}
      title={`History goes back to ${startText}`}
      message={`${TIER_NAMES[tier]} shows the last ${historyDays} days. Anything older is hidden, not deleted.`}
      actions={tier === 'care' ? [] : [{ label: 'See plans', onPress: openPlans }]}
    />
  );
}
