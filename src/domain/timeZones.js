import { DateTime, FixedOffsetZone, IANAZone, SystemZone } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../constants/time';
import { parseWallClock } from '../utils/dateFormat';

/** Returns the luxon zone, or null: Hermes on iOS rejects some valid IANA names. */
export const findZone = (timeZone) => {
  const zone = IANAZone.create(timeZone);
  return zone.isValid ? zone : null;
};

export const getDeviceZone = (deviceTimeZone) => findZone(deviceTimeZone) ?? SystemZone.instance;

const getStoredOffsetMinutes = ({ localDateTime, startsAt }) =>
  (parseWallClock(localDateTime).toMillis() - startsAt) / MINUTE_MS;

/** A hearing whose `timeZone` the engine rejects uses the UTC offset that it was stored with. */
export const getCourtZone = (hearing) =>
  findZone(hearing.timeZone) ?? FixedOffsetZone.instance(getStoredOffsetMinutes(hearing));

/** Converts epoch milliseconds to 'YYYY-MM-DDTHH:mm' in the luxon `zone`. */
export const toLocalDateTime = (instant, zone) =>
  DateTime.fromMillis(instant, { zone }).toISO().slice(0, 16);

export const getDatePart = (localDateTime) => localDateTime.slice(0, 10);

export const getTimePart = (localDateTime) => localDateTime.slice(11);

/** Returns the ISO date at the court of `hearing` at `instant`. */
export const getCourtDate = (hearing, instant) =>
  getDatePart(toLocalDateTime(instant, getCourtZone(hearing)));

/** Returns the ISO date on the phone at `instant`. */
export const getDeviceDate = (instant, deviceTimeZone) =>
  getDatePart(toLocalDateTime(instant, getDeviceZone(deviceTimeZone)));

/** Converts `localDateTime` to epoch milliseconds, or null if daylight saving skips it. */
export const toInstant = (localDateTime, zone) => {
  const dateTime = DateTime.fromISO(localDateTime, { zone });
  return dateTime.toISO()?.startsWith(localDateTime) ? dateTime.toMillis() : null;
};

export const countDaysBetween = (startIsoDate, endIsoDate) =>
  (parseWallClock(endIsoDate).toMillis() - parseWallClock(startIsoDate).toMillis()) / DAY_MS;

/** Formats 'Australia/Broken_Hill' as 'Broken Hill time'. */
export const formatZoneName = (timeZone) =>
  `${timeZone.split('/').at(-1).replaceAll('_', ' ')} time`;

export const hasDifferentOffset = (hearing, deviceTimeZone) =>
  hearing.timeZone !== deviceTimeZone &&
  getStoredOffsetMinutes(hearing) !== getDeviceZone(deviceTimeZone).offset(hearing.startsAt);
