import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import LogIn from 'lucide-react-native/icons/log-in';
import PackageOpen from 'lucide-react-native/icons/package-open';

import { getSupply } from '../../../../domain/doses/supply';
import { getPlanUsage, hasScheduledMedication, listActiveMedications } from '../../../../domain/householdData';
import { getCurrentSchedule, type Medication } from '../../../../domain/medications/medication';
import { isLowStock } from '../../../../domain/medications/stock';
import { describeSupply, formatStock } from '../../../../domain/medications/supplyText';
import { getExceededLimit, getPlan, type PlanLimit } from '../../../../domain/plans';
import { getLocalDate, getLocalTime, isValidTimeZone } from '../../../../domain/time';
import { TIER_NAMES } from '../../../text';
import type { BannerContext, TodayBanner } from './bannerContext';

const LIMIT_NAMES: Record<PlanLimit, string> = {
  petLimit: 'pet',
  medicationLimit: 'medication',
  memberLimit: 'member',
};

function listCurrentMedications({ data, nowMs, formatter }: BannerContext): Medication[] {
  return listActiveMedications(data, getLocalDate(nowMs, formatter.timeZone));
}

export function getSessionBanner({ isSessionExpired, navigation }: BannerContext): TodayBanner | null {
  if (!isSessionExpired) return null;
  return {
    key: 'sessionExpired',
    tone: 'danger',
    icon: LogIn,
    title: 'Your sign-in has expired',
    message: "What you log is kept on this phone, but doses aren't shared until you sign in again.",
    actions: [{ label: 'Sign in again', onPress: () => navigation.navigate('Welcome') }],
  };
}

export function getPermissionBanner(context: BannerContext): TodayBanner | null {
  const { data, nowMs, formatter, notificationPermission, navigation } = context;
  if (notificationPermission === 'granted') return null;
  if (!hasScheduledMedication(data, getLocalDate(nowMs, formatter.timeZone))) return null;

  if (notificationPermission === 'denied') {
    return {
      key: 'permissionDenied',
      tone: 'warning',
      icon: BellOff,
      title: 'Reminders are off',
      message: 'Allow notifications to get them. You can still log doses here.',
      actions: [{ label: 'Open settings', onPress: context.openSettings }],
    };
  }
  return {
    key: 'permissionUndetermined',
    tone: 'accent',
    icon: Bell,
    title: 'Get a reminder for each dose',
    actions: [{ label: 'Set up', onPress: () => navigation.navigate('NotificationPermission') }],
  };
}

export function listLowStockBanners(context: BannerContext): TodayBanner[] {
  const { data, nowMs, formatter, canEdit, navigation } = context;
  if (!getPlan(data.household, nowMs).hasRefillAlerts) return [];
  return listCurrentMedications(context)
    .filter(isLowStock)
    .map((medication) => ({
      key: `lowStock/${medication.id}`,
      tone: 'warning',
      icon: PackageOpen,
      title: `${medication.name} is running low`,
      message: [
        data.pets[medication.petId]?.name,
        formatStock(medication.stockCount ?? 0, getCurrentSchedule(medication), formatter),
        describeSupply(getSupply(data, medication, nowMs, formatter.timeZone)),
      ]
        .filter(Boolean)
        .join(' · '),
      actions: canEdit
        ? [{ label: 'Refill', onPress: () => navigation.navigate('Refill', { medicationId: medication.id }) }]
        : [],
    }));
}

export function getPlanLimitBanner({ data, nowMs, navigation }: BannerContext): TodayBanner | null {
  const plan = getPlan(data.household, nowMs);
  const limit = getExceededLimit(plan, getPlanUsage(data, nowMs));
  if (!limit) return null;
  return {
    key: 'planLimit',
    tone: 'neutral',
    icon: Lock,
    title: `Over the ${TIER_NAMES[plan.tier]} plan's ${LIMIT_NAMES[limit]} limit`,
    message: "Doses and reminders keep working, but you can't add anything new.",
    actions: [{ label: 'See plans', onPress: () => navigation.navigate('Plans', { restriction: limit }) }],
  };
}

/** Compares clock times, because two zone names can keep the same time. */
export function getTimeZoneBanner(context: BannerContext): TodayBanner | null {
  const { data, nowMs, deviceTimeZone, navigation, dismissBanner } = context;
  const { timeZone, isTimeZonePinned } = data.household;
  if (getLocalTime(nowMs, timeZone) === getLocalTime(nowMs, deviceTimeZone)) return null;
  if (!isValidTimeZone(timeZone) || listCurrentMedications(context).length === 0) return null;

  const key = `timeZone/${timeZone}/${deviceTimeZone}`;
  const openTimeZone = (): void => {
    dismissBanner(key);
    navigation.navigate('TimeZone');
  };
  return {
    key,
    tone: 'accent',
    icon: Globe,
    title: 'This phone is in a different time zone',
    message: isTimeZonePinned
      ? 'Doses are shown in home time, so they are due at the same moment for everyone.'
      : "Doses follow this phone's clock, so they aren't due at the same moment as at home.",
    actions: [{ label: 'Time zone settings', onPress: openTimeZone }],
    onDismiss: () => dismissBanner(key),
  };
}
