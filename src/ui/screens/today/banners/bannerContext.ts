import type { Notice, NotificationPermission } from '../../../../data/appState';
import type { DoseEntry } from '../../../../domain/doses/doseEntry';
import type { Formatter } from '../../../../domain/format';
import type { HouseholdData } from '../../../../domain/householdData';
import type { RootNavigation } from '../../../navigation/routes';
import type { BannerProps, ButtonAction } from '../../../primitives';

export interface TodayBanner
  extends Omit<BannerProps, 'children' | 'tone' | 'icon'>, Required<Pick<BannerProps, 'tone' | 'icon'>> {
  /** Stored when a derived banner is dismissed, so it must be the same after a restart. */
  key: string;
  /** Shown with their authors under the message. */
  entries?: DoseEntry[];
}

/** Everything that the banners are derived from, and what their buttons can do. */
export interface BannerContext {
  data: HouseholdData;
  notices: Notice[];
  userId: string;
  canEdit: boolean;
  nowMs: number;
  deviceTimeZone: string;
  isSessionExpired: boolean;
  notificationPermission: NotificationPermission;
  formatter: Formatter;
  navigation: Pick<RootNavigation, 'navigate'>;
  listConflictActions: (entry: DoseEntry) => ButtonAction[];
  dismissNotice: (noticeId: string) => void;
  dismissBanner: (key: string) => void;
  openSettings: () => void;
}
