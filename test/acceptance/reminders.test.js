import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { buildHearing, MATTER_ID, NOW, toSydneyInstant } from '../fakes/records';
import {
  getControl,
  launchApp,
  listTexts,
  openMatter,
  pressControls,
  queryControl,
  renderApp,
  restartApp,
  selectOption,
  simulateEvent,
  suspendApp,
} from '../support/app';
import { buildMatterTables, createPhone, injectFailure, listArmedValues } from '../support/phone';

const launchWithPermission = async (permission) => {
  const phone = await createPhone({ tables: buildMatterTables() });
  phone.scheduler.permission = permission;
  return launchApp(phone);
};

test('reminders lost to an Android force-stop are armed again at launch', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });
  phone.scheduler.simulateForceStop();

  await restartApp(phone);

  expect(phone.scheduler.listArmedReminders()).toHaveLength(4);
});

test('a time to leave adds a reminder', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await openMatter('Hearings', 'Next', 'Edit');
  await selectOption('Time to leave', '3 hours before');
  await pressControls('Save');

  expect(listArmedValues(phone, 'fireAt')).toContain(toSydneyInstant('2027-04-13T07:00'));
});

test('only Android explains hibernation for a hearing over two months away', async () => {
  await renderApp({
    tables: buildMatterTables({ hearings: [buildHearing({ localDateTime: '2027-06-01T10:00' })] }),
  });

  await openMatter();

  expect(screen.queryAllByText(/Pause app activity if unused/)).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});

describe('the "Reminders are off" banner', () => {
  test.each(['denied', 'channelBlocked'])(
    'opens system settings when permission is %s',
    async (permission) => {
      const phone = await launchWithPermission(permission);

      await pressControls('Open settings');

      expect(screen.getByText('Reminders are off')).toBeVisible();
      expect(phone.linking.openSettings).toHaveBeenCalledTimes(1);
    },
  );

  test('prompts while permission is undetermined', async () => {
    const phone = await launchWithPermission('undetermined');

    await pressControls('Turn on');

    expect(phone.scheduler.listArmedReminders()).toHaveLength(4);
  });

  test('leads to the switches when all four are off', async () => {
    await renderApp({
      settings: { offsetsEnabled: { month: false, week: false, day: false, hour: false } },
    });

    await pressControls('Turn on');

    expect(getControl('1 hour before')).not.toBeChecked();
  });

  test('clears on foreground after permission is granted', async () => {
    const phone = await launchWithPermission('denied');

    phone.scheduler.permission = 'granted';
    await suspendApp(phone);

    expect(screen.queryByText('Reminders are off')).toBeNull();
    expect(phone.scheduler.listArmedReminders()).toHaveLength(4);
  });
});

test('a scheduling failure is shown until a run succeeds', async () => {
  const phone = await createPhone({ tables: buildMatterTables() });
  const failure = injectFailure(phone.scheduler, 'scheduleReminder');
  await launchApp(phone);
  expect(screen.getByText("Some reminders aren't set")).toBeVisible();

  failure.mockRestore();
  await pressControls('Retry');

  expect(screen.queryByText("Some reminders aren't set")).toBeNull();
});

describe('a tapped reminder', () => {
  test('opens Matter detail from a cold start', async () => {
    const phone = await createPhone({ tables: buildMatterTables() });
    phone.scheduler.tapReminder({ matterId: MATTER_ID });

    await launchApp(phone);

    expect(getControl('Matter options')).toBeVisible();
  });

  test('opens Matter detail while the app is running', async () => {
    const phone = await renderApp({ tables: buildMatterTables() });

    await simulateEvent(() => phone.scheduler.tapReminder(phone.scheduler.listed[0]));

    expect(getControl('Matter options')).toBeVisible();
  });

  test('is not replayed at the next launch', async () => {
    const phone = await renderApp({ tables: buildMatterTables() });
    await simulateEvent(() => phone.scheduler.tapReminder({ matterId: MATTER_ID }));

    await restartApp(phone);

    expect(queryControl('Matter options')).toBeNull();
  });

  test('leads to Home when its matter was deleted', async () => {
    const phone = await renderApp();
    await pressControls('Guidance', 'What to wear');

    await simulateEvent(() => phone.scheduler.tapReminder({ matterId: 'deleted' }));

    expect(screen.getByText('No matters yet')).toBeVisible();
  });
});

describe('Check my reminders', () => {
  test('lists what the scheduler reports as pending', async () => {
    await renderApp({ tables: buildMatterTables(), now: toSydneyInstant('2027-04-10T12:00') });

    await pressControls('Settings', 'Check my reminders');

    expect(listTexts(/^1 \w+ before/)).toEqual([
      '1 day before\nMon 12 April, 10:00 am',
      '1 hour before\nTue 13 April, 9:00 am',
    ]);
  });

  test('explains a blocked channel', async () => {
    await launchWithPermission('channelBlocked');

    await pressControls('Settings', 'Check my reminders');

    expect(screen.getByText(/open Notifications and turn on Reminders/)).toBeVisible();
  });

  test('says when later reminders are waiting for a slot', async () => {
    await renderApp({
      tables: buildMatterTables({ hearings: Array.from({ length: 16 }, () => buildHearing()) }),
    });

    await pressControls('Settings', 'Check my reminders');

    expect(screen.getByText('Later reminders are waiting')).toBeVisible();
  });

  test('sends a test reminder that survives a reconcile', async () => {
    const phone = await renderApp();

    await pressControls('Settings', 'Check my reminders', 'Send a test reminder');
    await suspendApp(phone);

    expect(listArmedValues(phone, 'fireAt')).toEqual([NOW + 5000]);
  });
});
