import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';
import createAccessibility from '../../src/adapters/accessibility';
import clock from '../../src/adapters/clock';
import haptics from '../../src/adapters/haptics';
import keepAwake from '../../src/adapters/keepAwake';
import { NOW } from '../fakes/records';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  impactAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

test('the time zone is read from the system on each call', () => {
  getCalendars
    .mockReturnValueOnce([{ timeZone: 'Australia/Sydney' }])
    .mockReturnValueOnce([{ timeZone: 'Australia/Perth' }]);

  expect([clock.getTimeZone(), clock.getTimeZone()]).toEqual([
    'Australia/Sydney',
    'Australia/Perth',
  ]);
});

test('the minute timer fires on minute boundaries until it is removed', () => {
  jest.setSystemTime(NOW + 45_000);
  const tickTimes = [];
  const removeListener = clock.addMinuteListener(() => tickTimes.push(clock.getNow() - NOW));

  jest.advanceTimersByTime(80_000);
  removeListener();
  jest.advanceTimersByTime(80_000);

  expect(tickTimes).toEqual([60_000, 120_000]);
});

test('the wake lock is released with the tag that acquired it', () => {
  keepAwake.acquireWakeLock()();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('the haptic is light', () => {
  haptics.playLightImpact();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('focus moves only to an element that is still mounted', () => {
  const accessibility = createAccessibility();

  for (const isConnected of [false, true]) accessibility.moveFocus({ isConnected });
  jest.runOnlyPendingTimers();

  expect(AccessibilityInfo.sendAccessibilityEvent.mock.calls).toEqual([
    [{ isConnected: true }, 'focus'],
  ]);
});
