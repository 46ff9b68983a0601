import { string } from 'yup';
import { MAX_LINE_LENGTH, MAX_LONG_TEXT_LENGTH } from '../constants/limits';
import { parseWallClock } from '../utils/dateFormat';
import { buildDialUrl, normalizePhoneNumber, removeInvisibleCharacters } from './contacts';

// Each schema casts empty text to null and accepts null. Chain `.required(message)` to refuse it.

const EMAIL_MESSAGE = 'Enter an e-mail like name@example.org';

const createTextSchema = (normalizeText) =>
  string()
    .nullable()
    .default(null)
    // SQLite bindings end a string at U+0000, which would silently drop the text after it.
    .transform((value) =>
      typeof value === 'string' ? normalizeText(value.replaceAll('\0', '')) || null : value,
    );

const addLengthLimit = (schema, maxLength) =>
  schema.test(
    'maxCodePoints',
    () => `Use ${maxLength.toLocaleString('en-US')} characters or fewer`,
    (value) => !value || value.length <= maxLength || [...value].length <= maxLength,
  );

const normalizeLine = (text) => text.replace(/[\r\n\t]+/g, ' ').trim();

export const createLineSchema = (maxLength = MAX_LINE_LENGTH) =>
  addLengthLimit(createTextSchema(normalizeLine), maxLength);

/** Keeps text exactly as typed, unless it is only whitespace. */
export const longTextSchema = addLengthLimit(
  createTextSchema((text) => (/\S/.test(text) ? text : '')),
  MAX_LONG_TEXT_LENGTH,
);

/** Requires one of the keys of `labels`. */
export const createEnumSchema = (labels, message) =>
  string().required(message).oneOf(Object.keys(labels), message);

export const phoneSchema = addLengthLimit(
  createTextSchema(normalizePhoneNumber),
  MAX_LINE_LENGTH,
).test(
  'phoneNumber',
  'Enter a phone number using digits, spaces and + ( ) -',
  (value) => !value || buildDialUrl(value) !== null,
);

export const emailSchema = addLengthLimit(
  createTextSchema((text) => removeInvisibleCharacters(text).trim()),
  MAX_LINE_LENGTH,
)
  .email(EMAIL_MESSAGE)
  .matches(/@.+\./, EMAIL_MESSAGE);

export const isIsoDate = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && parseWallClock(text).isValid;

export const isIsoTime = (text) => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const dateSchema = createTextSchema(normalizeLine).test(
  'isoDate',
  'Choose a valid date',
  (value) => !value || isIsoDate(value),
);

export const timeSchema = createTextSchema(normalizeLine).test(
  'isoTime',
  'Choose a valid time',
  (value) => !value || isIsoTime(value),
);

/** Returns the message of the first rule of `schema` that `value` breaks, or null. */
export const findValidationError = (schema, value) => {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    return error.message;
  }
};
