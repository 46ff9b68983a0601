import { DAY_MS, HOUR_MS } from '../../src/constants/time';
import { computeReminderTimes, planReminders } from '../../src/domain/reminders';
import { DEFAULT_SETTINGS } from '../../src/domain/settings';
import {
  buildBail,
  buildHearing,
  buildPrepItem,
  NOW,
  SYDNEY,
  toSydneyInstant,
} from '../fakes/records';
import hearingTimes from '../fixtures/hearing-times.json';

const PROMPT_SETTINGS = { ...DEFAULT_SETTINGS, outcomePromptEnabled: true };

const planWithDefaults = (input) =>
  planReminders({
    hearings: [],
    settings: DEFAULT_SETTINGS,
    now: NOW,
    deviceTimeZone: SYDNEY,
    ...input,
  });

const listOffsetKeys = (reminders) => reminders.map((reminder) => reminder.offsetKey);

const planEveryKind = (matterFields, settings) => {
  const fields = { matterTitle: 'Secret title', ...matterFields };
  return planWithDefaults({
    hearings: [
      buildHearing({ courthouse: 'Secret court', departureOffsetMinutes: 120, ...fields }),
    ],
    bailSchedules: [buildBail({ id: 'bail', reportingWeekdays: [1], ...fields })],
    todos: [buildPrepItem({ text: 'Secret task', dueDate: '2027-03-12', ...fields })],
    settings: { ...PROMPT_SETTINGS, ...settings },
  });
};

test.each(hearingTimes.reminders)(
  'computeReminderTimes: $name',
  ({ startsAt, timeZone, expected }) => {
    const expectedTimes = Object.fromEntries(
      Object.entries(expected).map(([key, iso]) => [key, Date.parse(iso)]),
    );

    expect(computeReminderTimes({ startsAt: Date.parse(startsAt), timeZone })).toEqual(
      expectedTimes,
    );
  },
);

test('skips an offset that falls exactly now', () => {
  expect(
    listOffsetKeys(planWithDefaults({ hearings: [buildHearing({ startsAt: NOW + DAY_MS })] })),
  ).toEqual(['hour']);
});

test('uses the specified sentence', () => {
  const reminders = planWithDefaults({
    hearings: [buildHearing({ localDateTime: '2030-05-14T09:30', matterTitle: 'Fine' })],
  });

  expect(reminders[1]).toMatchObject({
    title: 'Court reminder',
    body: 'Fine – court in 1 week: Tue 14 May, 9:30 am, Parramatta Local Court',
  });
});

test('reminds about a hearing whose zone the engine rejects', () => {
  const hearing = { ...buildHearing(), timeZone: 'Unknown/Zone' };

  expect(
    planWithDefaults({ hearings: [hearing] }).map(({ fireAt }) => hearing.startsAt - fireAt),
  ).toEqual([31 * DAY_MS, 7 * DAY_MS, DAY_MS, HOUR_MS]);
});

test.each([
  ['09:30', '17:00'],
  ['15:30', '17:30'],
])('a hearing at %s gets its outcome prompt at %s', (startTime, promptTime) => {
  const hearings = [buildHearing({ localDateTime: `2027-04-13T${startTime}` })];

  expect(planWithDefaults({ hearings, settings: PROMPT_SETTINGS }).at(-1).fireAt).toBe(
    toSydneyInstant(`2027-04-13T${promptTime}`),
  );
});

test('sooner due dates do not displace hearing reminders', () => {
  const todos = Array.from({ length: 70 }, () => buildPrepItem({ dueDate: '2027-03-05' }));

  expect(listOffsetKeys(planWithDefaults({ hearings: [buildHearing()], todos }))).toEqual([
    'month',
    'week',
    'day',
    'hour',
    ...Array(56).fill('dueDate'),
  ]);
});

test.each([false, true])(
  'no discreet reminder of any kind holds user text (titleOnlyNotifications: %s)',
  (titleOnlyNotifications) => {
    const reminders = planEveryKind({ redactNotifications: true }, { titleOnlyNotifications });

    expect(reminders).toHaveLength(8);
    expect(JSON.stringify(reminders)).not.toMatch(/secret|court/i);
  },
);

test('title-only reminders of every kind hold only the matter title', () => {
  expect(planEveryKind({}, { titleOnlyNotifications: true })).toMatchObject(
    Array(8).fill({ title: 'Secret title', body: '' }),
  );
});
