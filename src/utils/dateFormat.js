import { DateTime } from 'luxon';

// Every function takes ISO wall-clock strings. A fixed zone and locale keep the output independent
// of the phone's settings and keep luxon away from Intl, which is a native call on Hermes.
const WALL_CLOCK_OPTIONS = {
  zone: 'utc',
  locale: 'en-US',
  numberingSystem: 'latn',
  outputCalendar: 'gregory',
};

export const parseWallClock = (isoText) => DateTime.fromISO(isoText, WALL_CLOCK_OPTIONS);

/** Formats '09:30' or '2027-03-16T09:30' as '9:30 am'. */
export const formatTime = (isoText) => parseWallClock(isoText).toFormat('h:mm a').toLowerCase();

const isSameYear = (isoDate, otherIsoDate) => isoDate.slice(0, 4) === otherIsoDate.slice(0, 4);

/** Formats as 'Tue 16 March'. */
export const formatDateWithoutYear = (isoDate) => parseWallClock(isoDate).toFormat('ccc d LLLL');

/** Formats as 'Tue 16 March 2027'. */
export const formatDateWithYear = (isoDate) => parseWallClock(isoDate).toFormat('ccc d LLLL yyyy');

/** Formats as 'Tue 16 Mar 2027'. */
export const formatShortDate = (isoDate) => parseWallClock(isoDate).toFormat('ccc d LLL yyyy');

/** Includes the year only when it differs from the year of the ISO date `today`. */
export const formatDate = (isoDate, today) =>
  isSameYear(isoDate, today) ? formatDateWithoutYear(isoDate) : formatDateWithYear(isoDate);
