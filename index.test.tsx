import { renderAsync, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';
import { createElement } from 'react';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationReceivedListener: () => ({ remove: jest.fn() }),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getAllScheduledNotificationsAsync: async () => [],
  getLastNotificationResponse: () => null,
  getPermissionsAsync: async () => ({ status: 'undetermined' }),
  getPresentedNotificationsAsync: async () => [],
  registerTaskAsync: async () => null,
  setNotificationCategoryAsync: async () => null,
  setNotificationChannelAsync: async () => null,
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: async () => null,
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-task-manager');
jest.mock('expo-background-task', () => ({ registerTaskAsync: async () => undefined }));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: false }),
  addNetworkStateListener: () => ({ remove: jest.fn() }),
}));

beforeAll(() => {
  jest.useFakeTimers();
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'test-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-dosetail';
  jest.requireActual('./index');
});

it('defines both background tasks before any component mounts', () => {
  expect(jest.mocked(defineTask).mock.calls.map(([name]) => name)).toEqual([
    'dosetail-notification',
    'dosetail-refresh',
  ]);
});

it('opens a new installation on Welcome, with the real adapters and no network', async () => {
  const [RootComponent = () => null] = jest.mocked(registerRootComponent).mock.lastCall ?? [];

  await renderAsync(createElement(RootComponent));

  expect(await screen.findByRole('button', { name: /invite code/ })).toBeOnTheScreen();
});
