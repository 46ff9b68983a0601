import { FixedOffsetZone } from 'luxon';
import { findZone, getDatePart, getTimePart, toInstant, toLocalDateTime } from './timeZones';

// The native picker exchanges instants. It always gets a named zone and its result is read in that
// zone, because Hermes keeps a stale UTC offset in Date after travel.

const UTC_ZONE_NAME = 'UTC';

/** A time is picked on this date in UTC, where daylight saving cannot shift it. */
const TIME_PICKER_DATE = '2000-01-01';

const getPickerZone = (timeZone) => findZone(timeZone) ?? FixedOffsetZone.utcInstance;

/** Converts an ISO date or 'HH:mm' `value` to the picker's `{ instant, timeZone }`. */
export const buildPickerValue = (mode, value, deviceTimeZone) => {
  // A date is picked in the phone's zone, so that the picker marks the right day as today.
  const timeZone = mode === 'date' && findZone(deviceTimeZone) ? deviceTimeZone : UTC_ZONE_NAME;
  const localDateTime = mode === 'date' ? `${value}T12:00` : `${TIME_PICKER_DATE}T${value}`;
  return { instant: toInstant(localDateTime, getPickerZone(timeZone)), timeZone };
};

export const readPickerValue = (mode, { instant, timeZone }) => {
  const localDateTime = toLocalDateTime(instant, getPickerZone(timeZone));
  return mode === 'date' ? getDatePart(localDateTime) : getTimePart(localDateTime);
};
