import { string } from 'yup';
import { HOUR_MS, WEEKDAY_LABELS } from '../constants/time';
import { formatTime, parseWallClock } from '../utils/dateFormat';
import { dateSchema, timeSchema } from './fieldSchemas';
import { hearingDetailsSchema } from './schemas';
import { findZone, getDatePart, getDeviceZone, getTimePart, toInstant } from './timeZones';

const FIRST_USUAL_TIME = '08:00';
const LAST_USUAL_TIME = '17:00';
const SATURDAY = 6;
export const CLASH_WINDOW_MS = 3 * HOUR_MS;

const findFormZone = (timeZone, deviceTimeZone) =>
  timeZone === deviceTimeZone ? getDeviceZone(timeZone) : findZone(timeZone);

/** Returns `{ localDateTime, timeZone, startsAt }`, or null while the values name no instant. */
export const resolveStart = ({ date, time, timeZone }, deviceTimeZone) => {
  const zone = findFormZone(timeZone, deviceTimeZone);
  if (!date || !time || !zone) return null;
  const localDateTime = `${date}T${time}`;
  const startsAt = toInstant(localDateTime, zone);
  return startsAt === null ? null : { localDateTime, timeZone, startsAt };
};

const validateStart = (time, { parent, options, createError }) => {
  const { deviceTimeZone } = options.context;
  if (!time || !parent.date || resolveStart(parent, deviceTimeZone)) return true;
  return createError({
    message: findFormZone(parent.timeZone, deviceTimeZone)
      ? 'Clocks skip this time when daylight saving starts. Check your court papers.'
      : "This phone doesn't know that time zone. Choose another.",
  });
};

/** Requires `{ deviceTimeZone }` as the validation context. */
export const hearingFormSchema = hearingDetailsSchema.shape({
  date: dateSchema.required('Choose the date'),
  time: timeSchema.required('Choose the time').test('existsInZone', validateStart),
  timeZone: string().required(),
});

/** `hearing` needs only a timeZone. Without a localDateTime, the date and time start empty. */
export const toHearingFormValues = (hearing) => ({
  date: getDatePart(hearing.localDateTime ?? ''),
  time: getTimePart(hearing.localDateTime ?? ''),
  timeZone: hearing.timeZone,
  courthouse: hearing.courthouse ?? '',
  courtroom: hearing.courtroom ?? '',
  address: hearing.address ?? '',
  courtPhone: hearing.courtPhone ?? '',
  departureOffsetMinutes: hearing.departureOffsetMinutes ?? null,
});

/** Carries the courthouse of `hearing` over to a new one, but never its time or courtroom. */
export const toNextHearingFormValues = (hearing) =>
  toHearingFormValues({ ...hearing, localDateTime: null, courtroom: null });

export const fromHearingFormValues = ({ date, time, timeZone, ...details }, deviceTimeZone) => ({
  ...details,
  ...resolveStart({ date, time, timeZone }, deviceTimeZone),
});

/** Returns a note for each sign of a typing mistake. None of them blocks saving. */
export const listMistakeNotes = ({ date, time, hasClash }) => {
  const notes = [];
  const weekday = date && parseWallClock(date).weekday;
  if (weekday >= SATURDAY) {
    notes.push(`That is a ${WEEKDAY_LABELS[weekday]}. Most courts are closed then.`);
  }
  if (time && (time < FIRST_USUAL_TIME || time > LAST_USUAL_TIME)) {
    notes.push(`${formatTime(time)} is outside usual court hours. Check am and pm.`);
  }
  if (hasClash) {
    notes.push('You have another hearing within 3 hours of this one.');
  }
  return notes;
};
