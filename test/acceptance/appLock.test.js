import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { buildMatter, MATTER_ID } from '../fakes/records';
import {
  getControl,
  launchApp,
  openMatter,
  pressControls,
  queryControl,
  renderApp,
  simulateEvent,
  suspendApp,
  typeText,
} from '../support/app';
import { buildMatterTables, createPhone, listRows } from '../support/phone';

const LOCKED_PHONE = { tables: buildMatterTables(), settings: { appLock: true } };

/** Launches and unlocks. Every later prompt is cancelled. */
const launchUnlocked = async () => {
  const phone = await renderApp(LOCKED_PHONE);
  phone.authenticator.authenticateUser.mockClear().mockResolvedValue('cancelled');
  return phone;
};

const unlockApp = (phone) => {
  phone.authenticator.authenticateUser.mockResolvedValueOnce('success');
  return pressControls('Unlock');
};

const isLockShown = () => screen.queryByText('Duly is locked') !== null;

test('a cold start shows nothing private before the unlock', async () => {
  const phone = await createPhone(LOCKED_PHONE);
  phone.authenticator.authenticateUser.mockResolvedValue('cancelled');

  await launchApp(phone);

  expect(isLockShown()).toBe(true);
  expect(screen.queryByText('Station Street charge')).toBeNull();
});

test.each([
  [59_000, false],
  [60_000, true],
  [-1000, true],
])('after %i ms in the background, locked is %s', async (durationMs, expected) => {
  await suspendApp(await launchUnlocked(), durationMs);

  expect(isLockShown()).toBe(expected);
});

test('time spent inactive does not lock', async () => {
  const phone = await launchUnlocked();

  await simulateEvent(() => {
    phone.appState.setValue('inactive');
    phone.clock.advanceTime(120_000);
    phone.appState.setValue('active');
  });

  expect(isLockShown()).toBe(false);
});

test('a cancelled prompt does not loop', async () => {
  const phone = await launchUnlocked();
  await suspendApp(phone, 60_000);

  // Android's PIN screen sends the app to the background and back.
  await suspendApp(phone, 90_000);

  expect(phone.authenticator.authenticateUser).toHaveBeenCalledTimes(1);
});

test("a slow unlock on Android's PIN screen does not lock again", async () => {
  const phone = await createPhone(LOCKED_PHONE);
  phone.authenticator.authenticateUser
    .mockResolvedValue('cancelled')
    .mockImplementationOnce(async () => {
      phone.appState.setValue('background');
      phone.clock.advanceTime(90_000);
      return 'success';
    });
  await launchApp(phone);

  await simulateEvent(() => phone.appState.setValue('active'));

  expect(screen.getByText('Station Street charge')).toBeVisible();
});

test('the app switcher shows nothing private', async () => {
  const phone = await launchUnlocked();

  await simulateEvent(() => phone.appState.setValue('inactive'));

  expect(
    screen.getByText('Station Street charge', { includeHiddenElements: true }),
  ).not.toBeVisible();
  expect(phone.screenCapture.setCaptureBlocked).toHaveBeenLastCalledWith(true);
});

test.each([[['Matter options']], [['Matter options', 'Delete']]])(
  'the overlay opened by %j is hidden while locked',
  async (controlNames) => {
    const phone = await launchUnlocked();
    await openMatter(...controlNames);

    await suspendApp(phone, 60_000);

    expect(screen.queryByText(/Station Street charge/)).toBeNull();
  },
);

test('a native dropdown closes when the app locks', async () => {
  const phone = await launchUnlocked();
  await pressControls('Add matter', /^Matter type/);

  await suspendApp(phone, 60_000);

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a half-written form is still there after unlocking', async () => {
  const phone = await launchUnlocked();
  await pressControls('Add matter');
  await typeText('Title', 'Unfinished');

  await suspendApp(phone, 60_000);
  await unlockApp(phone);

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Unfinished');
});

test('a reminder tapped while locked opens its matter after the unlock', async () => {
  const phone = await launchUnlocked();
  await suspendApp(phone, 60_000);

  await simulateEvent(() => phone.scheduler.tapReminder({ matterId: MATTER_ID }));
  expect(queryControl('Matter options')).toBeNull();

  await unlockApp(phone);
  expect(getControl('Matter options')).toBeVisible();
});

test('a passcode removed later lets the user in with a notice', async () => {
  const phone = await launchUnlocked();
  phone.authenticator.isEnrolled.mockResolvedValue(false);

  await suspendApp(phone, 60_000);
  expect(screen.getByText(/^This phone has no passcode now/)).toBeVisible();

  await pressControls('Continue');
  expect(screen.getByText('Station Street charge')).toBeVisible();
});

test('a discreet matter offers to turn the lock on', async () => {
  await renderApp({
    tables: buildMatterTables({ matters: [buildMatter({ redactNotifications: true })] }),
  });

  await openMatter('Turn on app lock', 'Back', 'Settings');

  expect(getControl('App lock')).toBeChecked();
});

describe('in Settings', () => {
  test('a successful unlock turns the lock on', async () => {
    await renderApp();

    await pressControls('Settings', 'App lock');

    expect(getControl('App lock')).toBeChecked();
  });

  test('the lock cannot turn on without a passcode', async () => {
    const phone = await renderApp();
    phone.authenticator.isEnrolled.mockResolvedValue(false);

    await pressControls('Settings', 'App lock', 'OK');

    expect(getControl('App lock')).not.toBeChecked();
  });

  test('a cancelled prompt leaves the lock on', async () => {
    await launchUnlocked();

    await pressControls('Settings', 'App lock');

    expect(getControl('App lock')).toBeChecked();
  });

  test.each([
    [['Export all data', 'Export']],
    [['Back up', 'Protect it with a password', 'Make backup']],
  ])('a cancelled prompt shares nothing after %j', async (controlNames) => {
    const phone = await launchUnlocked();

    await pressControls('Settings', ...controlNames);

    expect(phone.authenticator.authenticateUser).toHaveBeenCalledTimes(1);
    expect(phone.fileSystem.listSandboxFiles()).toEqual([]);
  });

  test('a cancelled prompt stops Delete all data', async () => {
    const phone = await launchUnlocked();

    await pressControls('Settings', 'Delete all data', 'Delete everything');

    expect(listRows(phone, 'matters')).toHaveLength(1);
  });
});
