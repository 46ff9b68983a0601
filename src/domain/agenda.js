import { groupByProperty } from '../utils/collections';
import { parseWallClock } from '../utils/dateFormat';
import { getDatePart } from './timeZones';

// An agenda event is `{ key, type, date, source }`. `type` is 'hearing', 'reporting' or 'todo'.

const buildEvent = (type, date, source) => ({
  key: `${type}:${source.id}:${date}`,
  type,
  date,
  source,
});

export const getMonthPart = (isoDate) => isoDate.slice(0, 7);

export const addMonths = (isoMonth, monthCount) =>
  getMonthPart(parseWallClock(isoMonth).plus({ months: monthCount }).toISODate());

/**
 * Returns a Map from each date of `isoMonth`, in order, to its events. Reporting days start at
 * `today`, because the stored weekdays may not have applied before it.
 */
export const groupMonthEvents = ({ hearings, todos, bailSchedules }, isoMonth, today) => {
  const hearingEvents = groupByProperty(
    hearings.map((hearing) => buildEvent('hearing', getDatePart(hearing.localDateTime), hearing)),
    'date',
  );
  const todoEvents = groupByProperty(
    todos.map((todo) => buildEvent('todo', todo.dueDate, todo)),
    'date',
  );
  const firstDay = parseWallClock(isoMonth);
  const eventsByDate = new Map();

  for (let day = firstDay; day.month === firstDay.month; day = day.plus({ days: 1 })) {
    const date = day.toISODate();
    const reportingEvents = bailSchedules
      .filter((schedule) => date >= today && schedule.reportingWeekdays.includes(day.weekday))
      .map((schedule) => buildEvent('reporting', date, schedule));
    eventsByDate.set(date, [
      ...(hearingEvents.get(date) ?? []),
      ...reportingEvents,
      ...(todoEvents.get(date) ?? []),
    ]);
  }
  return eventsByDate;
};

/** Lists the events from `startDate` on. A bail schedule appears once, at its next occurrence. */
export const listAgendaEvents = (eventsByDate, startDate) => {
  const firstEventsBySource = new Map();
  for (const event of [...eventsByDate.values()].flat()) {
    if (event.date >= startDate && !firstEventsBySource.has(event.source)) {
      firstEventsBySource.set(event.source, event);
    }
  }
  return [...firstEventsBySource.values()];
};
