import { AccessibilityInfo, Platform } from 'react-native';

/** Returns the messages that were sent to the screen reader. On iOS it counts only queued ones, which are not dropped. */
export function listAnnouncements(): string[] {
  const { announceForAccessibility, announceForAccessibilityWithOptions } = jest.mocked(AccessibilityInfo);
  if (Platform.OS === 'android') return announceForAccessibility.mock.calls.map(([message]) => message);
  return announceForAccessibilityWithOptions.mock.calls.filter(([, { queue }]) => queue).map(([message]) => message);
}
