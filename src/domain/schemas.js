import { array, boolean, number, object, ref, string } from 'yup';
import {
  BAIL_STATUS_LABELS,
  DOCUMENT_CATEGORY_LABELS,
  MATTER_TYPE_LABELS,
  OUTCOME_TYPE_LABELS,
} from '../constants/labels';
import { MAX_COURTHOUSE_LENGTH, MAX_TITLE_LENGTH } from '../constants/limits';
import {
  createEnumSchema,
  createLineSchema,
  dateSchema,
  emailSchema,
  longTextSchema,
  phoneSchema,
  timeSchema,
} from './fieldSchemas';

// The user-editable fields of each record. Forms and restore validate with the same schemas.

export const DEFAULT_REPORTING_TIME = '08:00';
const MIN_PASSWORD_LENGTH = 8;
const MAX_DEPARTURE_OFFSET_MINUTES = 24 * 60;

export const matterSchema = object({
  title: createLineSchema(MAX_TITLE_LENGTH).required('Enter a title'),
  matterType: createEnumSchema(MATTER_TYPE_LABELS, 'Choose a matter type'),
  reference: createLineSchema(),
  redactNotifications: boolean().required(),
});

export const hearingDetailsSchema = object({
  courthouse: createLineSchema(MAX_COURTHOUSE_LENGTH).required('Enter the courthouse'),
  courtroom: createLineSchema(),
  address: createLineSchema(),
  courtPhone: phoneSchema,
  departureOffsetMinutes: number()
    .integer()
    .positive()
    .max(MAX_DEPARTURE_OFFSET_MINUTES)
    .nullable()
    .default(null),
});

export const outcomeSchema = object({
  outcomeType: createEnumSchema(OUTCOME_TYPE_LABELS, 'Choose what happened'),
  outcome: longTextSchema,
});

export const chargeSchema = object({
  description: createLineSchema().required('Enter the charge'),
  code: createLineSchema(),
});

export const bailSchema = object({
  status: createEnumSchema(BAIL_STATUS_LABELS, 'Choose a bail status'),
  conditions: longTextSchema,
  reportingDays: createLineSchema(),
  reportingWeekdays: array(number().integer().min(1).max(7).required())
    .transform((weekdays) => (Array.isArray(weekdays) ? [...new Set(weekdays)].sort() : weekdays))
    .default([]),
  reportingTime: timeSchema.default(DEFAULT_REPORTING_TIME).required('Choose a time'),
});

export const contactSchema = object({
  name: createLineSchema(),
  organisation: createLineSchema(),
  phone: phoneSchema,
  email: emailSchema,
  reference: createLineSchema(),
});

export const notesSchema = object({
  notes: longTextSchema.ensure(),
  nextSteps: longTextSchema.ensure(),
});

export const prepItemSchema = object({
  text: createLineSchema().required('Type something first'),
  answer: longTextSchema,
  dueDate: dateSchema,
});

export const scriptSchema = object({ body: longTextSchema.ensure() });

export const documentSchema = object({
  name: createLineSchema().required('Enter a name'),
  category: createEnumSchema(DOCUMENT_CATEGORY_LABELS, 'Choose a category'),
});

export const backupOptionsSchema = object({
  isEncrypted: boolean().required(),
  password: string().when('isEncrypted', {
    is: true,
    then: (schema) =>
      schema.min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
  }),
  passwordConfirmation: string().when('isEncrypted', {
    is: true,
    then: (schema) => schema.oneOf([ref('password')], "The passwords don't match"),
  }),
});
