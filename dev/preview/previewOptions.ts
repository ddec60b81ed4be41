import { z } from 'zod';
import { timeZoneSchema } from '../../src/domain/fields';
import { devClock, devSettings, type DevSettings } from '../devSettings';

const DEFAULT_PHONE_NAME = 'a';

const instantTextSchema = z.iso.datetime({ offset: true }).transform(Date.parse);

/** The query parameters of the preview. docs/development.md describes them. */
const querySchema = z
  .object({
    phone: z.string(),
    login: z.coerce.number().int().min(1),
    now: instantTextSchema,
    fixedNow: instantTextSchema,
    timeZone: timeZoneSchema,
    fontScale: z.coerce.number().positive(),
    notifications: z.enum(['undetermined', 'granted', 'denied']),
    safeArea: z.stringbool(),
    menu: z.stringbool(),
  })
  .partial();

interface PreviewOptions {
  phoneName: string;
  /** The member of the sample household to sign in as, if nobody is signed in. */
  loginMemberIndex: number | null;
}

/** Restores this phone's `devSettings`, applies the query parameters over them, and saves every later change. */
export function loadPreviewOptions(): PreviewOptions {
  const query = querySchema.parse(Object.fromEntries(new URLSearchParams(location.search)));
  // The window's name survives a reload and the app's own changes of the URL.
  window.name = query.phone ?? (window.name || DEFAULT_PHONE_NAME);
  const storageKey = `dev-settings/${window.name}`;
  devSettings.setState(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<DevSettings>);
  devSettings.subscribe((settings) => localStorage.setItem(storageKey, JSON.stringify(settings)));

  devSettings.setState((settings) => ({
    fixedNowMs: query.fixedNow ?? (query.now === undefined ? settings.fixedNowMs : null),
    timeZone: query.timeZone ?? settings.timeZone,
    initialNotificationPermission: query.notifications ?? settings.initialNotificationPermission,
    fontScale: query.fontScale ?? settings.fontScale,
    hasSafeAreaInsets: query.safeArea ?? settings.hasSafeAreaInsets,
    isMenuHidden: query.menu === undefined ? settings.isMenuHidden : !query.menu,
  }));
  if (query.now !== undefined) devClock.setNowMs(query.now);
  // Without this, a reload would apply the parameters again and reset the clock.
  history.replaceState(null, '', location.pathname);
  return { phoneName: window.name, loginMemberIndex: query.login === undefined ? null : query.login - 1 };
}
