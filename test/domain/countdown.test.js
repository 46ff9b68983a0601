import { formatCountdown, formatSpokenCountdown } from '../../src/domain/countdown';
import { buildHearing, NOW, toSydneyInstant } from '../fakes/records';
import hearingTimes from '../fixtures/hearing-times.json';

test.each(hearingTimes.countdowns)(
  'formatCountdown: $name',
  ({ startsAt, timeZone, now, expected }) => {
    expect(formatCountdown({ startsAt: Date.parse(startsAt), timeZone }, Date.parse(now))).toBe(
      expected,
    );
  },
);

test('the spoken countdown uses singular units', () => {
  expect(formatSpokenCountdown(buildHearing(), toSydneyInstant('2027-04-13T08:59'))).toBe(
    '1 hour 1 minute',
  );
});

test('counts down to a hearing whose zone the engine rejects', () => {
  expect(formatCountdown({ ...buildHearing(), timeZone: 'Unknown/Zone' }, NOW)).toBe('40 days');
});
