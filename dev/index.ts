import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createElement, Fragment } from 'react';
import { Platform } from 'react-native';
import { registerBackgroundTasks } from '../src/data/device/backgroundTasks';
import { deviceAdapters } from '../src/data/device/deviceAdapters';
import { createNotificationCenter } from '../src/data/device/notifications';
import { PhoneRoot } from '../src/ui/PhoneRoot';
import { createDevPhone, type DevPhone } from './devPhone';
import { DevMenu } from './menu/DevMenu';
import { PreviewRoot } from './preview/PreviewRoot';
import { startPreview } from './preview/startPreview';

function startOnPhone(): DevPhone {
  const appAddress = Constants.expoConfig?.hostUri;
  if (!appAddress) throw new Error('expoConfig.hostUri is not set. The dev entry must be served by `npm run dev`.');
  const notifications = createNotificationCenter();
  const phone = createDevPhone({ name: 'phone', appAddress, adapters: deviceAdapters, notifications });
  registerBackgroundTasks(phone.client);
  return phone;
}

const isBrowser = Platform.OS === 'web';
const phone = isBrowser ? startPreview() : startOnPhone();

registerRootComponent(() =>
  createElement(
    Fragment,
    null,
    createElement(isBrowser ? PreviewRoot : PhoneRoot, { client: phone.client }),
    createElement(DevMenu, { phone }),
  ),
);
