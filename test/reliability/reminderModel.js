// An independent model of which reminders should be armed. It shares no code with src/, and takes
// its UTC offsets from a table instead of from luxon.

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

const STANDARD_OFFSET_HOURS = {
  'Australia/Sydney': 10,
  'Australia/Adelaide': 9.5,
  'Australia/Perth': 8,
};

export const TIME_ZONES = Object.keys(STANDARD_OFFSET_HOURS);

// A wall time is a local date and time encoded as if it were UTC.

const findFirstSunday = (year, monthIndex) =>
  Date.UTC(year, monthIndex, 7 - new Date(Date.UTC(year, monthIndex, 7)).getUTCDay());

/** Valid from 3 am, which is after either daylight saving change. */
export const convertWallTime = (wallTime, timeZone) => {
  const year = new Date(wallTime).getUTCFullYear();
  const isSummer = wallTime < findFirstSunday(year, 3) || wallTime >= findFirstSunday(year, 9);
  const daylightHours = isSummer && timeZone !== 'Australia/Perth' ? 1 : 0;
  return wallTime - (STANDARD_OFFSET_HOURS[timeZone] + daylightHours) * HOUR_MS;
};

const subtractMonth = (wallTime) => {
  const dayOfMonth = new Date(wallTime).getUTCDate();
  const previousMonthLength = new Date(wallTime - dayOfMonth * DAY_MS).getUTCDate();
  return wallTime - Math.max(dayOfMonth, previousMonthLength) * DAY_MS;
};

const listHearingReminders = ({ id, wallTime, timeZone }, offsetsEnabled) =>
  Object.entries({
    month: convertWallTime(subtractMonth(wallTime), timeZone),
    week: convertWallTime(wallTime - 7 * DAY_MS, timeZone),
    day: convertWallTime(wallTime - DAY_MS, timeZone),
    hour: convertWallTime(wallTime, timeZone) - HOUR_MS,
  })
    .filter(([offsetKey]) => offsetsEnabled[offsetKey])
    .map(([offsetKey, fireAt]) => ({ sourceId: id, offsetKey, fireAt }));

const buildOutcomePrompt = ({ id, wallTime, timeZone }) => {
  const fivePm = wallTime - (wallTime % DAY_MS) + 17 * HOUR_MS;
  return {
    sourceId: id,
    offsetKey: 'outcome',
    fireAt: convertWallTime(Math.max(fivePm, wallTime + 2 * HOUR_MS), timeZone),
  };
};

export const createModel = (now, timeZone) => ({
  now,
  timeZone,
  matters: [],
  hearings: [],
  todos: [],
  offsetsEnabled: { month: true, week: true, day: true, hour: true },
  outcomePromptEnabled: false,
});

/** Lists every reminder that `model` calls for, in priority order and without the limit. */
export const listCandidateReminders = (model) => {
  const listActive = (records) =>
    records.filter(({ matter }) => model.matters.includes(matter) && !matter.archived);
  const sortFuture = (reminders) =>
    reminders
      .filter(({ fireAt }) => fireAt > model.now)
      .sort((left, right) => left.fireAt - right.fireAt);
  const hearings = listActive(model.hearings);

  return [
    ...model.matters
      .filter((matter) => !matter.archived)
      .flatMap(({ id, weekdays }) =>
        weekdays.map((weekday) => ({
          sourceId: id,
          offsetKey: 'reporting',
          fireAt: null,
          weekly: { weekday },
        })),
      ),
    ...sortFuture(
      hearings.flatMap((hearing) => listHearingReminders(hearing, model.offsetsEnabled)),
    ),
    ...sortFuture([
      ...hearings
        .filter((hearing) => model.outcomePromptEnabled && !hearing.hasOutcome)
        .map(buildOutcomePrompt),
      ...listActive(model.todos)
        .filter((todo) => !todo.done)
        .map(({ id, dueDate }) => ({
          sourceId: id,
          offsetKey: 'dueDate',
          fireAt: convertWallTime(Date.parse(dueDate) + 9 * HOUR_MS, model.timeZone),
        })),
    ]),
  ];
};
