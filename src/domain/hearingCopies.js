import { HOUR_MS } from '../constants/time';
import { formatDateWithYear, formatTime } from '../utils/dateFormat';
import { formatHearingLocation } from './hearingText';
import { formatZoneName } from './timeZones';

const EVENT_DURATION_MS = 3 * HOUR_MS;

/** Identifies the time and courthouse that a calendar or text copy was made with. */
export const buildCopyKey = (hearing) => `${hearing.startsAt} ${hearing.courthouse}`;

/** Lists the fields, 'calendarCopyKey' and 'textCopyKey', whose copy no longer matches `hearing`. */
export const listStaleCopyFields = (hearing) =>
  ['calendarCopyKey', 'textCopyKey'].filter(
    (field) => hearing[field] && hearing[field] !== buildCopyKey(hearing),
  );

/** Always names the year and the zone, since the reader's are unknown. */
export const buildHearingMessage = (matter, hearing) =>
  [
    `Court date: ${matter.title}`,
    `${formatDateWithYear(hearing.localDateTime)}, ${formatTime(hearing.localDateTime)} ${formatZoneName(hearing.timeZone)}`,
    formatHearingLocation(hearing),
    hearing.address,
  ]
    .filter(Boolean)
    .join('\n');

export const formatCourtAddress = (hearing) =>
  [hearing.courthouse, hearing.address].filter(Boolean).join(', ');

export const buildCalendarEvent = (matter, hearing) => {
  const times = { startsAt: hearing.startsAt, endsAt: hearing.startsAt + EVENT_DURATION_MS };
  if (matter.redactNotifications) return { ...times, title: 'Appointment' };
  return {
    ...times,
    title: `Court: ${matter.title}`,
    location: formatCourtAddress(hearing),
    notes: buildHearingMessage(matter, hearing),
  };
};
