import { formatDate, formatTime } from '../utils/dateFormat';
import { formatCount, joinDetails } from '../utils/textFormat';
import {
  countDaysBetween,
  formatZoneName,
  getCourtDate,
  getDatePart,
  hasDifferentOffset,
} from './timeZones';

const RELATIVE_DAY_LABELS = { 0: 'Today', 1: 'Tomorrow' };

/** Formats the court's time, naming its zone when the phone's UTC offset differs. */
export const formatHearingTime = (hearing, deviceTimeZone) => {
  const time = formatTime(hearing.localDateTime);
  return hasDifferentOffset(hearing, deviceTimeZone)
    ? `${time} ${formatZoneName(hearing.timeZone)}`
    : time;
};

export const formatHearingDate = (hearing, now) =>
  formatDate(hearing.localDateTime, getCourtDate(hearing, now));

/** Returns 'Today', 'Tomorrow' or the date, by the calendar at the court. */
export const formatHearingDay = (hearing, now) => {
  const today = getCourtDate(hearing, now);
  const dayCount = countDaysBetween(today, getDatePart(hearing.localDateTime));
  return RELATIVE_DAY_LABELS[dayCount] ?? formatDate(hearing.localDateTime, today);
};

export const formatHearingDateTime = (hearing, { now, deviceTimeZone }) =>
  `${formatHearingDay(hearing, now)}, ${formatHearingTime(hearing, deviceTimeZone)}`;

export const formatHearingLocation = ({ courthouse, courtroom }) =>
  joinDetails(courthouse, /^\d/.test(courtroom ?? '') ? `Court ${courtroom}` : courtroom);

/** Returns 'In 40 days', 'Tomorrow', 'Today' or '3 days ago', by the calendar at the court. */
export const formatDayDistance = (hearing, now) => {
  const dayCount = countDaysBetween(getCourtDate(hearing, now), getDatePart(hearing.localDateTime));
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} ago`;
  return RELATIVE_DAY_LABELS[dayCount] ?? `In ${dayCount} days`;
};
