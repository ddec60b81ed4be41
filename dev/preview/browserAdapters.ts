import type { LocaleSettings } from '../../src/domain/format';
import { deviceAdapters } from '../../src/data/device/deviceAdapters';
import { devSettings } from '../devSettings';
import { createBrowserStorage } from '../fakes/browserStorage';
import { openShareSheet } from '../fakes/shareSheet';

/** expo-localization reads neither the hour cycle nor the first weekday correctly in a browser. */
function getBrowserLocale(): LocaleSettings {
  const locale = deviceAdapters.deviceSettings.getLocale();
  const { hour12 } = new Intl.DateTimeFormat(locale.languageTag, { hour: 'numeric' }).resolvedOptions();
  return { ...locale, uses24HourClock: !hour12, firstWeekday: locale.regionCode === 'US' ? 0 : 1 };
}

/** Returns the phone's adapters, with a fake in place of each one that a browser lacks. */
export function createBrowserAdapters(phoneName: string): typeof deviceAdapters {
  const { deviceSettings, photoPicker } = deviceAdapters;
  return {
    ...deviceAdapters,
    deviceSettings: { ...deviceSettings, getLocale: getBrowserLocale },
    storage: createBrowserStorage(phoneName),
    photoPicker: {
      ...photoPicker,
      async pickPhoto(source) {
        if (source === 'camera' && devSettings.getState().isCameraDenied) return { status: 'cameraDenied' };
        return photoPicker.pickPhoto('library');
      },
    },
    pdfExporter: { sharePdf: (request) => openShareSheet({ kind: 'pdf', ...request }) },
    system: {
      shareText: (message) => openShareSheet({ kind: 'text', message }),
      openSettings: async () => console.info('A phone opens the system settings here.'),
      playSuccessHaptic: () => console.info('A phone plays the success haptic here.'),
    },
  };
}
