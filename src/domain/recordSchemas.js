import { boolean, number, string } from 'yup';
import { CONTACT_ROLE_LABELS, OUTCOME_TYPE_LABELS, PREP_KIND_LABELS } from '../constants/labels';
import { HOUR_MS } from '../constants/time';
import { parseWallClock } from '../utils/dateFormat';
import { FILE_EXTENSIONS } from './documents';
import {
  createEnumSchema,
  createLineSchema,
  isIsoDate,
  isIsoTime,
  longTextSchema,
} from './fieldSchemas';
import {
  bailSchema,
  chargeSchema,
  contactSchema,
  documentSchema,
  hearingDetailsSchema,
  matterSchema,
  notesSchema,
  prepItemSchema,
  scriptSchema,
} from './schemas';
import { findZone, getDatePart, getTimePart, toInstant } from './timeZones';

const MAX_UTC_OFFSET_MS = 14 * HOUR_MS;
const MAX_INSTANT = Date.UTC(9999, 11, 31);

/** An id becomes part of a file name, so it cannot hold a separator or a dot. */
const idSchema = string()
  .required()
  .matches(/^[\w-]{1,64}$/);
export const instantSchema = number().integer().min(-MAX_INSTANT).max(MAX_INSTANT).required();
const wholeNumberSchema = number().integer().min(0).max(Number.MAX_SAFE_INTEGER).required();
const childFields = { id: idSchema, matterId: idSchema };

const isLocalDateTime = (text) =>
  text?.[10] === 'T' && isIsoDate(getDatePart(text)) && isIsoTime(getTimePart(text));

/** Returns startsAt by this phone's time zone rules, or the stored one if they do not cover it. */
export const recomputeStartsAt = ({ localDateTime, timeZone, startsAt }) => {
  const zone = findZone(timeZone);
  return (zone && toInstant(localDateTime, zone)) ?? startsAt;
};

/** Allows one hour of difference, because two phones can have different daylight saving rules. */
const matchesLocalDateTime = (startsAt, { parent: hearing }) =>
  !isLocalDateTime(hearing.localDateTime) ||
  (Math.abs(startsAt - recomputeStartsAt(hearing)) <= HOUR_MS &&
    Math.abs(startsAt - parseWallClock(hearing.localDateTime).toMillis()) <= MAX_UTC_OFFSET_MS);

/** The exported fields of each table: the form's fields and the ones that the app assigns. */
export const RECORD_SCHEMAS = {
  matters: matterSchema.shape({
    id: idSchema,
    archived: boolean().required(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
  }),
  hearings: hearingDetailsSchema.shape({
    ...childFields,
    localDateTime: string()
      .transform((text) => text?.replace(' ', 'T'))
      .required()
      .test('localDateTime', isLocalDateTime),
    timeZone: createLineSchema().required(),
    startsAt: instantSchema.test('matchesLocalDateTime', matchesLocalDateTime),
    outcome: longTextSchema,
    outcomeType: string().oneOf(Object.keys(OUTCOME_TYPE_LABELS)).nullable().default(null),
    calendarCopyKey: createLineSchema(),
    textCopyKey: createLineSchema(),
    createdAt: instantSchema,
  }),
  charges: chargeSchema.shape({ ...childFields, position: wholeNumberSchema }),
  bailInfo: bailSchema.shape({ matterId: idSchema }),
  contacts: contactSchema.shape({ ...childFields, role: createEnumSchema(CONTACT_ROLE_LABELS) }),
  matterNotes: notesSchema.shape({ matterId: idSchema }),
  prepItems: prepItemSchema.shape({
    ...childFields,
    kind: createEnumSchema(PREP_KIND_LABELS),
    done: boolean().required(),
    position: wholeNumberSchema,
  }),
  scripts: scriptSchema.shape({ matterId: idSchema, updatedAt: instantSchema }),
  // localUri is absent on purpose: a path in the file is never trusted.
  documents: documentSchema.shape({
    ...childFields,
    mimeType: createEnumSchema(FILE_EXTENSIONS),
    sizeBytes: wholeNumberSchema,
    lastPage: wholeNumberSchema.min(1),
    createdAt: instantSchema,
  }),
};
