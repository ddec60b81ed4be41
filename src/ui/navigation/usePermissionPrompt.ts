import { useEffect, useRef } from 'react';

import { getScheduleTimeZone } from '../../domain/household';
import { hasScheduledMedication } from '../../domain/householdData';
import { getLocalDate } from '../../domain/time';
import { useAppState, useClient } from '../hooks';
import { navigationRef } from './navigationRef';
import type { SessionStage } from './RootNavigator';

/**
 * Offers reminders once after a sign-in or a join, if the household already has doses. A later launch shows only
 * Today's banner, so that nothing covers the doses.
 */
export function usePermissionPrompt(stage: SessionStage, isNavigationReady: boolean): void {
  const { store } = useClient();
  const isSetUp = useAppState((state) => state.isFirstSyncComplete) && stage === 'signedIn';
  const isPromptPendingRef = useRef(false);

  useEffect(() => {
    if (!isSetUp) isPromptPendingRef.current = true;
    if (!isSetUp || !isNavigationReady || !isPromptPendingRef.current) return;
    isPromptPendingRef.current = false;

    const { data, nowMs, deviceTimeZone, notificationPermission } = store.getState();
    if (!data || notificationPermission !== 'undetermined' || navigationRef.getCurrentRoute()?.name !== 'Today') return;
    const today = getLocalDate(nowMs, getScheduleTimeZone(data.household, deviceTimeZone));
    if (hasScheduledMedication(data, today)) navigationRef.navigate('NotificationPermission');
  }, [isSetUp, isNavigationReady, store]);
}
