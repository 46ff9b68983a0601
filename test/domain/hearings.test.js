import { array, assert, integer, property } from 'fast-check';
import { MINUTE_MS } from '../../src/constants/time';
import { findLatestTransitionTime } from '../../src/domain/hearings';
import { groupMatters } from '../../src/domain/overview';
import { buildHearing, buildMatter, toSydneyInstant } from '../fakes/records';

/** Six days of quarter hours around the end of daylight saving. */
const instantArbitrary = integer({ min: 0, max: 6 * 96 }).map(
  (index) => toSydneyInstant('2027-04-01T00:00') + index * 15 * MINUTE_MS,
);

test('matters group the same at the latest transition time as at now', () => {
  const groupingProperty = property(
    array(instantArbitrary, { maxLength: 3 }),
    instantArbitrary,
    (startTimes, now) => {
      const hearings = startTimes.sort().map((startsAt) => buildHearing({ startsAt }));
      const overview = { matters: [buildMatter()], hearings };

      expect(groupMatters(overview, findLatestTransitionTime(hearings, now))).toEqual(
        groupMatters(overview, now),
      );
    },
  );

  assert(groupingProperty, { seed: 1, numRuns: 500 });
});
