import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit/array/compact';
import { pick } from 'es-toolkit/object/pick';
import { useShallow } from 'zustand/react/shallow';

import type { Notice } from '../../../../data/appState';
import type { HouseholdData } from '../../../../domain/householdData';
import { MINUTE_MS } from '../../../../domain/time';
import { useAction, useAppState, useCanEdit, useClient, useFormatter, useUser } from '../../../hooks';
import type { RootNavigation } from '../../../navigation/routes';
import { useConflictActions } from '../../doses/useConflictActions';
import type { BannerContext, TodayBanner } from './bannerContext';
import { listDoseBanners } from './doseBanners';
import {
  getPermissionBanner,
  getPlanLimitBanner,
  getSessionBanner,
  getTimeZoneBanner,
  listLowStockBanners,
} from './statusBanners';

/** Older dismissals are dropped: their banners have long expired. */
const MAX_DISMISSED_KEY_COUNT = 100;

/** Returns Today's banners, the most urgent first. */
export function useBanners(data: HouseholdData, notices: Notice[]): TodayBanner[] {
  const client = useClient();
  const { runAction } = useAction();
  const dismissedKeys = useAppState(({ householdPreferences }) => householdPreferences.dismissedBannerKeys);
  const phoneState = useAppState(
    useShallow((state) => pick(state, ['deviceTimeZone', 'isSessionExpired', 'notificationPermission'])),
  );

  const context: BannerContext = {
    ...phoneState,
    data,
    notices,
    // Whole minutes, so that a tap, which updates `nowMs`, does not derive the banners again.
    nowMs: useAppState(({ nowMs }) => nowMs - (nowMs % MINUTE_MS)),
    userId: useUser().id,
    canEdit: useCanEdit(),
    formatter: useFormatter(),
    navigation: useNavigation<RootNavigation>(),
    listConflictActions: useConflictActions(),
    dismissNotice: (noticeId) => runAction(() => client.dismissNotice(noticeId)),
    dismissBanner: (key) =>
      runAction(() =>
        client.updateHouseholdPreferences({
          dismissedBannerKeys: [...dismissedKeys, key].slice(-MAX_DISMISSED_KEY_COUNT),
        }),
      ),
    openSettings: () => client.dependencies.system.openSettings(),
  };

  return compact([
    ...listDoseBanners(context),
    getSessionBanner(context),
    getPermissionBanner(context),
    getTimeZoneBanner(context),
    ...listLowStockBanners(context),
    getPlanLimitBanner(context),
  ]).filter(({ key }) => !dismissedKeys.includes(key));
}
