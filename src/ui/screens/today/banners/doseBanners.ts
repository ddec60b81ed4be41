import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserMinus from 'lucide-react-native/icons/user-minus';

import type { Notice } from '../../../../data/appState';
import { listDoseEntries } from '../../../../domain/doses/dose';
import {
  getDoseAddress,
  listDuplicateEntries,
  listGivenEntries,
  type DoseEntry,
} from '../../../../domain/doses/doseEntry';
import { describeConflict } from '../../../../domain/doses/doseText';
import { RECENT_DAY_COUNT } from '../../../../domain/doses/today';
import { formatCount } from '../../../../domain/format';
import { getAuthorName } from '../../../../domain/householdData';
import { isPlanRestriction } from '../../../../domain/refusal';
import { DAY_MS, getLocalDate } from '../../../../domain/time';
import { describeChange, describeDay, getFailureMessage } from '../../../text';
import { findConflictNotice } from '../../doses/useConflictActions';
import type { BannerContext, TodayBanner } from './bannerContext';

/** Includes `entry.date` unless it is today, because the banner's times would otherwise read as today's dose. */
function describeSubject({ data, nowMs, formatter }: BannerContext, entry: DoseEntry): string {
  const medicationName = data.medications[entry.medicationId]?.name ?? 'A medication';
  const subject = `${medicationName} for ${data.pets[entry.petId]?.name ?? 'a pet'}`;
  const today = getLocalDate(nowMs, formatter.timeZone);
  return entry.date === today ? subject : `${subject} (${describeDay(entry.date, today, formatter)})`;
}

/** Returns the second Givens to show: the user's own until answered, and other members' for a week. */
function listDuplicates({ data, userId, nowMs }: BannerContext): DoseEntry[] {
  return Object.values(data.doseEntriesByDate)
    .flatMap((entries) => entries.filter(({ kind }) => kind === 'conflict'))
    .filter((entry) => listDuplicateEntries(listDoseEntries(data, entry)).includes(entry))
    .filter(({ byUserId, answer, serverReceivedAt }) =>
      byUserId === userId ? answer === null : nowMs - serverReceivedAt < RECENT_DAY_COUNT * DAY_MS,
    )
    .sort((first, second) => second.actedAt - first.actedAt);
}

function createDuplicateBanner(context: BannerContext, entry: DoseEntry): TodayBanner {
  const { data, notices, userId, formatter } = context;
  const key = `duplicate/${entry.logId}/${entry.answer}`;
  const banner = {
    key,
    tone: 'warning',
    icon: TriangleAlert,
    title: `${entry.answer === null ? 'Logged' : 'Given'} twice: ${describeSubject(context, entry)}`,
    entries: listGivenEntries(listDoseEntries(data, entry)),
  } as const;

  if (entry.byUserId === userId) {
    const notice = findConflictNotice(notices, entry);
    const conflictText = notice?.kind === 'conflict' ? `${describeConflict(data, notice.storedLog, formatter)}. ` : '';
    const message = `${conflictText}Was it one dose, or did you each give it?`;
    return { ...banner, message, actions: context.listConflictActions(entry) };
  }
  const authorName = getAuthorName(data, entry.byUserId);
  const message =
    entry.answer === null
      ? `${authorName} hasn't said yet whether it was the same dose.`
      : `${authorName} gave this dose too. Call your vet about the extra dose.`;
  return { ...banner, message, onDismiss: () => context.dismissBanner(key) };
}

function createNoticeBanner(context: BannerContext, notice: Notice): TodayBanner {
  const { data, formatter, navigation, dismissNotice } = context;
  const banner = { key: notice.id, onDismiss: () => dismissNotice(notice.id) };
  switch (notice.kind) {
    case 'conflict': {
      const { storedLog } = notice;
      const openDose = (): void => navigation.navigate('DoseDetail', getDoseAddress(storedLog));
      return {
        ...banner,
        tone: 'warning',
        icon: Info,
        title: describeConflict(data, storedLog, formatter),
        message: `${describeSubject(context, storedLog)} was logged before your entry arrived.`,
        actions: [{ label: 'See the dose', onPress: openDose }],
      };
    }
    case 'refused': {
      const { change, reason, subjectName } = notice;
      const logText =
        change.type === 'logDose'
          ? `You logged it as ${change.action} on ${formatter.formatDateTime(change.actedAt)}. `
          : '';
      return {
        ...banner,
        tone: 'danger',
        icon: CircleAlert,
        title: `${describeChange(change, subjectName)} wasn't saved`,
        message: logText + getFailureMessage(reason),
        actions: isPlanRestriction(reason)
          ? [{ label: 'See plans', onPress: () => navigation.navigate('Plans', { restriction: reason }) }]
          : [],
      };
    }
    case 'leftHousehold':
    case 'removedFromHousehold': {
      const unsentText =
        notice.unsentChangeCount > 0 ? ` ${formatCount(notice.unsentChangeCount, 'change')} couldn't be sent.` : '';
      return {
        ...banner,
        tone: 'warning',
        icon: UserMinus,
        title: notice.kind === 'leftHousehold' ? 'You left the household' : 'You were removed from the household',
        message: `Its pets and reminders have left this phone.${unsentText}`,
      };
    }
  }
}

/** "Logged twice" first, then the stored notices, newest first. A banner that asks about a conflict includes its notice. */
export function listDoseBanners(context: BannerContext): TodayBanner[] {
  const duplicates = listDuplicates(context);
  const includedNotices = duplicates.map((entry) => findConflictNotice(context.notices, entry));
  const notices = context.notices.filter((notice) => !includedNotices.includes(notice)).reverse();
  return [
    ...duplicates.map((entry) => createDuplicateBanner(context, entry)),
    ...notices.map((notice) => createNoticeBanner(context, notice)),
  ];
}
