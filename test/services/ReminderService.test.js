import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { computeReminderTimes } from '../../src/domain/reminders';
import { buildBail, buildHearing, MATTER_ID, NOW } from '../fakes/records';
import {
  buildMatterTables,
  createPhone,
  launchServices,
  listArmedValues,
  listRows,
} from '../support/phone';

const launchWithTables = async (tables) => {
  const phone = await createPhone({ tables: buildMatterTables(tables) });
  return { phone, scheduler: phone.scheduler, ...(await launchServices(phone)) };
};

const readNotificationIds = (phone) =>
  listRows(phone, 'hearings').flatMap((hearing) => JSON.parse(hearing.notificationIds));

describe('with 20 hearings', () => {
  const hearings = Array.from({ length: 20 }, (_, index) =>
    buildHearing({ localDateTime: `2027-05-${index + 10}T10:${index + 10}` }),
  );
  const allTimes = hearings
    .flatMap((hearing) => Object.values(computeReminderTimes(hearing)))
    .sort();

  test('exactly the soonest 60 reminders are armed', async () => {
    const { phone } = await launchWithTables({ hearings });

    expect(listArmedValues(phone, 'fireAt')).toEqual(allTimes.slice(0, 60));
  });

  test('the set is topped up after deliveries', async () => {
    const { phone, scheduler, reminderService } = await launchWithTables({ hearings });
    phone.clock.setNow(allTimes[4]);
    scheduler.deliverDueReminders();

    await reminderService.reconcileReminders();

    expect(listArmedValues(phone, 'fireAt')).toEqual(allTimes.slice(5, 65));
  });
});

test.each(['month', 'hour'])(
  'with 200 daily hearings, the %s offset alone fills the soonest 60 slots',
  async (offsetKey) => {
    const hearings = Array.from({ length: 200 }, (_, index) =>
      buildHearing({ startsAt: NOW + index * DAY_MS }),
    );
    const offsetsEnabled = {
      month: false,
      week: false,
      day: false,
      hour: false,
      [offsetKey]: true,
    };
    const phone = await createPhone({
      tables: buildMatterTables({ hearings }),
      settings: { offsetsEnabled },
    });

    await launchServices(phone);

    const allTimes = hearings.map((hearing) => computeReminderTimes(hearing)[offsetKey]);
    expect(listArmedValues(phone, 'fireAt')).toEqual(
      allTimes.filter((time) => time > NOW).slice(0, 60),
    );
  },
);

test('stores the scheduled ids in notificationIds', async () => {
  const { phone } = await launchWithTables();

  expect(readNotificationIds(phone)).toEqual(listArmedValues(phone, 'id'));
});

test('schedules and stores nothing without permission', async () => {
  const phone = await createPhone({ tables: buildMatterTables() });
  phone.scheduler.permission = 'denied';

  await launchServices(phone);

  expect([...phone.scheduler.listed, ...readNotificationIds(phone)]).toEqual([]);
});

test('keeps valid reminders when permission is revoked, in case it returns', async () => {
  const { scheduler, reminderService } = await launchWithTables();
  scheduler.permission = 'denied';

  await reminderService.reconcileReminders();

  expect(scheduler.listArmedReminders()).toHaveLength(4);
});

test('a reconcile with nothing changed makes no schedule, cancel or write call', async () => {
  const { phone, scheduler, reminderService } = await launchWithTables({
    bailInfo: [buildBail({ reportingWeekdays: [1] })],
  });
  const spies = [
    jest.spyOn(scheduler, 'scheduleReminder'),
    jest.spyOn(scheduler, 'cancelReminders'),
    jest.spyOn(phone.connection, 'runAsync'),
    jest.spyOn(phone.connection, 'execAsync'),
  ];

  await reminderService.reconcileReminders();

  expect(spies.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test.each([
  [59, 4],
  [60, 3],
])(
  'an alarm delayed by %i minutes leaves %i reminders listed',
  async (delayMinutes, expectedCount) => {
    const { phone, scheduler, reminderService } = await launchWithTables();
    phone.clock.setNow(scheduler.listed[0].fireAt + delayMinutes * MINUTE_MS);

    await reminderService.reconcileReminders();

    expect(scheduler.listed).toHaveLength(expectedCount);
  },
);

test('skips a reminder whose time passes during the run', async () => {
  const phone = await createPhone({ tables: buildMatterTables() });
  phone.scheduler.listPendingReminders = async () => {
    phone.clock.setNow(computeReminderTimes(buildHearing()).month);
    return [];
  };
  const scheduleReminder = jest.spyOn(phone.scheduler, 'scheduleReminder');

  await launchServices(phone);

  expect(scheduleReminder.mock.calls.map(([{ offsetKey }]) => offsetKey)).toEqual([
    'week',
    'day',
    'hour',
  ]);
});

test.each([
  [{ reference: 'Unrelated' }, 1],
  [{ title: 'Renamed' }, 0],
  [{ redactNotifications: true }, 0],
  [{ archived: true }, 0],
])('the change %j leaves %i delivered notifications', async (changes, expectedCount) => {
  const { phone, scheduler, matterService, reminderService } = await launchWithTables();
  phone.clock.setNow(scheduler.listed[0].fireAt);
  scheduler.deliverDueReminders();

  await matterService.updateMatter({ matterId: MATTER_ID, changes });
  await reminderService.waitUntilIdle();

  expect(scheduler.delivered).toHaveLength(expectedCount);
});

test('reschedules a weekly trigger after the zone changes', async () => {
  const { phone, scheduler, reminderService } = await launchWithTables({
    hearings: [],
    bailInfo: [buildBail({ reportingWeekdays: [1] })],
  });
  const scheduleReminder = jest.spyOn(scheduler, 'scheduleReminder');
  phone.clock.timeZone = 'Australia/Perth';

  await reminderService.reconcileReminders();

  expect(scheduler.listed).toEqual([scheduleReminder.mock.lastCall[0]]);
});

describe('when one reminder fails to schedule', () => {
  let phone;

  beforeEach(async () => {
    phone = await createPhone({ tables: buildMatterTables() });
    jest
      .spyOn(phone.scheduler, 'scheduleReminder')
      .mockRejectedValueOnce(new Error('Rejected Station Street charge'));
    await launchServices(phone);
  });

  test('the others are still scheduled', () => {
    expect(listArmedValues(phone, 'offsetKey')).toEqual(['week', 'day', 'hour']);
  });

  test('it is logged without case text', () => {
    expect(JSON.parse(phone.keyValueStore.items.get('log'))).toEqual([
      { loggedAt: phone.clock.getNow(), operation: 'reconcileReminders', name: 'Error' },
    ]);
  });
});
