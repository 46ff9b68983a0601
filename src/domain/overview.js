import { groupByProperty, sortByNumber } from '../utils/collections';
import { findCourtDayHearing, findLatestStartedHearing, findNextHearing } from './hearings';

/**
 * Returns what a matter with `hearings` needs from the user, or null: `{ type: 'outcome', hearing }`
 * for a started hearing with no outcome, or `{ type: 'courtDate' }` when it has no next date.
 */
export const findPrompt = (hearings, now) => {
  const latestHearing = findLatestStartedHearing(hearings, now);
  if (latestHearing && !latestHearing.outcomeType) {
    return { type: 'outcome', hearing: latestHearing };
  }
  const isSettled = findNextHearing(hearings, now) || latestHearing?.outcomeType === 'finished';
  return isSettled ? null : { type: 'courtDate' };
};

const buildEntry = (matter, hearings, now) => {
  const nextHearing = findNextHearing(hearings, now);
  return {
    matter,
    hearing: nextHearing ?? hearings.at(-1) ?? null,
    isUpcoming: nextHearing !== null,
    courtDayHearing: findCourtDayHearing(hearings, now),
    prompt: findPrompt(hearings, now),
  };
};

/** A matter with no hearing sorts first. */
const sortNewestFirst = (entries) =>
  sortByNumber(entries, ({ hearing }) => -(hearing?.startsAt ?? Number.MAX_SAFE_INTEGER));

/** Groups the matters for Home. Each entry pairs a `matter` with the `hearing` that its card shows. */
export const groupMatters = ({ matters, hearings }, now) => {
  const hearingsByMatterId = groupByProperty(hearings, 'matterId');
  const entries = matters.map((matter) =>
    buildEntry(matter, hearingsByMatterId.get(matter.id) ?? [], now),
  );
  const activeEntries = entries.filter((entry) => !entry.matter.archived);

  return {
    upcoming: sortByNumber(
      activeEntries.filter((entry) => entry.isUpcoming),
      (entry) => entry.hearing.startsAt,
    ),
    earlier: sortNewestFirst(activeEntries.filter((entry) => !entry.isUpcoming)),
    archived: sortNewestFirst(entries.filter((entry) => entry.matter.archived)),
    inCourtToday: activeEntries.filter((entry) => entry.courtDayHearing),
    prompted: activeEntries.filter((entry) => entry.prompt),
  };
};
