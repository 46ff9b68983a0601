import { HOUR_MS } from '../../src/constants/time';
import { listMistakeNotes, resolveStart } from '../../src/domain/hearingForm';
import { NOW } from '../fakes/records';
import hearingTimes from '../fixtures/hearing-times.json';

test.each(hearingTimes.reminders)(
  'resolveStart: $name',
  ({ localDateTime, timeZone, startsAt }) => {
    const [date, time] = localDateTime.split('T');

    expect(resolveStart({ date, time, timeZone }, 'Europe/London').startsAt).toBe(
      Date.parse(startsAt),
    );
  },
);

test.each([
  [{ time: '07:59' }, 1],
  [{ time: '08:00' }, 0],
  [{ time: '17:00' }, 0],
  [{ time: '21:30' }, 1],
  [{ date: '2027-03-05' }, 0],
  [{ date: '2027-03-07' }, 1],
  [{ startsAt: NOW - 3 * HOUR_MS }, 1],
  [{ startsAt: NOW + 4 * HOUR_MS }, 0],
])('%j gets %i mistake notes', (values, noteCount) => {
  expect(listMistakeNotes({ ...values, otherHearings: [{ startsAt: NOW }] })).toHaveLength(
    noteCount,
  );
});
