import { listMistakeNotes, resolveStart } from '../../src/domain/hearingForm';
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
])('%j gets %i mistake notes', (values, noteCount) => {
  expect(listMistakeNotes(values)).toHaveLength(noteCount);
});
