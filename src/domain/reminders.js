import { DateTime } from 'luxon';
import { MAX_PENDING_REMINDERS } from '../constants/limits';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { sortByNumber } from '../utils/collections';
import { buildReminderText } from './reminderText';
import { getCourtZone, getDeviceZone, toInstant } from './timeZones';

// A trigger is `{ source, offsetKey }` with either `fireAt` or `weekly`. `source` is the stored
// record that causes it. A reminder is a trigger with its identifier and text.

const OUTCOME_PROMPT_HOUR = 17;
const OUTCOME_PROMPT_MIN_DELAY_MS = 2 * HOUR_MS;
const DUE_DATE_REMINDER_TIME = '09:00';

/** Upper bound of the month offset: 31 days and a daylight saving change. */
export const MAX_OFFSET_MS = 32 * DAY_MS;

const getCourtDateTime = (hearing) =>
  DateTime.fromMillis(hearing.startsAt, { zone: getCourtZone(hearing) });

/** Month, week and day are calendar steps in the hearing's zone. The hour is elapsed time. */
export const computeReminderTimes = (hearing) => {
  const start = getCourtDateTime(hearing);
  return {
    month: start.minus({ months: 1 }).toMillis(),
    week: start.minus({ days: 7 }).toMillis(),
    day: start.minus({ days: 1 }).toMillis(),
    hour: hearing.startsAt - HOUR_MS,
  };
};

const reminderTimesByStart = new Map();

/** Memoises computeReminderTimes, whose zone lookups are native calls on Hermes. */
const getReminderTimes = (hearing) => {
  const key = `${hearing.startsAt} ${hearing.timeZone}`;
  if (!reminderTimesByStart.has(key)) reminderTimesByStart.set(key, computeReminderTimes(hearing));
  return reminderTimesByStart.get(key);
};

const listHearingTriggers = (hearing, settings) => {
  const triggers = Object.entries(getReminderTimes(hearing))
    .filter(([offsetKey]) => settings.offsetsEnabled[offsetKey])
    .map(([offsetKey, fireAt]) => ({ source: hearing, offsetKey, fireAt }));
  if (!hearing.departureOffsetMinutes) return triggers;

  const fireAt = hearing.startsAt - hearing.departureOffsetMinutes * MINUTE_MS;
  return [...triggers, { source: hearing, offsetKey: 'departure', fireAt }];
};

const listOutcomeTriggers = (hearing, settings) => {
  if (!settings.outcomePromptEnabled || hearing.outcomeType) return [];
  const fireAt = Math.max(
    getCourtDateTime(hearing).set({ hour: OUTCOME_PROMPT_HOUR, minute: 0 }).toMillis(),
    hearing.startsAt + OUTCOME_PROMPT_MIN_DELAY_MS,
  );
  return [{ source: hearing, offsetKey: 'outcome', fireAt }];
};

const listDueDateTriggers = (todo, deviceTimeZone) => {
  const localDateTime = `${todo.dueDate}T${DUE_DATE_REMINDER_TIME}`;
  const fireAt = toInstant(localDateTime, getDeviceZone(deviceTimeZone));
  return [{ source: todo, offsetKey: 'dueDate', fireAt }];
};

const listReportingTriggers = (bailSchedule) =>
  bailSchedule.reportingWeekdays.map((weekday) => ({
    source: bailSchedule,
    offsetKey: 'reporting',
    weekly: { weekday, time: bailSchedule.reportingTime },
  }));

const sortFutureTriggers = (triggers, now) =>
  sortByNumber(
    triggers.filter((trigger) => trigger.fireAt > now),
    (trigger) => trigger.fireAt,
  );

/**
 * Returns the soonest `limit` triggers after `now`. `getLowerBound(source)` is at or before every
 * trigger of that source, so sources beyond the limit cost no time zone arithmetic.
 */
const selectSoonestTriggers = ({ sources, listTriggers, getLowerBound, now, limit }) => {
  if (limit === 0) return [];
  let selected = [];
  for (const source of sortByNumber(sources, getLowerBound)) {
    if (selected.length === limit && getLowerBound(source) > selected.at(-1).fireAt) break;
    selected = sortFutureTriggers([...selected, ...listTriggers(source)], now).slice(0, limit);
  }
  return selected;
};

const buildReminder = ({ source, offsetKey, fireAt, weekly }, { settings, deviceTimeZone }) => {
  // A weekly identifier includes the zone because Android keeps the old instant after travel.
  const timing = weekly ? [weekly.weekday, weekly.time, deviceTimeZone] : [fireAt];
  return {
    id: [source.id, offsetKey, ...timing].join(':'),
    sourceId: source.id,
    matterId: source.matterId,
    hearingId: 'startsAt' in source ? source.id : null,
    offsetKey,
    fireAt: fireAt ?? null,
    weekly: weekly ?? null,
    ...buildReminderText({ source, offsetKey, settings, deviceTimeZone }),
  };
};

/**
 * Returns the reminders that should be pending, at most `limit`, in priority order: weekly bail
 * reporting, then the soonest hearing reminders, then the soonest outcome prompts and due dates.
 */
export const planReminders = ({
  hearings,
  bailSchedules = [],
  todos = [],
  settings,
  now,
  deviceTimeZone,
  limit = MAX_PENDING_REMINDERS,
}) => {
  const weeklyTriggers = bailSchedules.flatMap(listReportingTriggers).slice(0, limit);
  const hearingTriggers = selectSoonestTriggers({
    sources: hearings,
    listTriggers: (hearing) => listHearingTriggers(hearing, settings),
    getLowerBound: (hearing) => hearing.startsAt - MAX_OFFSET_MS,
    now,
    limit: limit - weeklyTriggers.length,
  });

  const freeSlotCount = limit - weeklyTriggers.length - hearingTriggers.length;
  const outcomeTriggers = selectSoonestTriggers({
    sources: hearings,
    listTriggers: (hearing) => listOutcomeTriggers(hearing, settings),
    getLowerBound: (hearing) => hearing.startsAt,
    now,
    limit: freeSlotCount,
  });
  const dueDateTriggers = selectSoonestTriggers({
    sources: todos,
    listTriggers: (todo) => listDueDateTriggers(todo, deviceTimeZone),
    getLowerBound: (todo) => Date.parse(todo.dueDate) - DAY_MS,
    now,
    limit: freeSlotCount,
  });
  const otherTriggers = sortFutureTriggers([...outcomeTriggers, ...dueDateTriggers], now);

  return [...weeklyTriggers, ...hearingTriggers, ...otherTriggers.slice(0, freeSlotCount)].map(
    (trigger) => buildReminder(trigger, { settings, deviceTimeZone }),
  );
};

/** Returns `{ offsetKey, fireAt }` for each reminder still to come before `hearing`. */
export const listFutureHearingTriggers = (hearing, settings, now) =>
  sortFutureTriggers(listHearingTriggers(hearing, settings), now);

export const isSameReminder = (left, right) =>
  left.id === right.id && left.title === right.title && left.body === right.body;

/** Tests whether the stored data still produces `reminder`, whether or not its time has passed. */
export const isReminderCurrent = (
  reminder,
  { hearings, bailSchedules, todos, settings, deviceTimeZone },
) => {
  const isSource = (record) => record.id === reminder.sourceId;
  const triggers = [
    ...hearings.filter(isSource).flatMap((hearing) => listHearingTriggers(hearing, settings)),
    ...hearings.filter(isSource).flatMap((hearing) => listOutcomeTriggers(hearing, settings)),
    ...bailSchedules.filter(isSource).flatMap(listReportingTriggers),
    ...todos.filter(isSource).flatMap((todo) => listDueDateTriggers(todo, deviceTimeZone)),
  ];
  return triggers.some((trigger) =>
    isSameReminder(buildReminder(trigger, { settings, deviceTimeZone }), reminder),
  );
};
