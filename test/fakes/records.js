import { DateTime } from 'luxon';
import uuid from 'react-native-uuid';
import { TABLE_NAMES } from '../../src/database/tables';
import { buildLocalUri } from '../../src/domain/documents';

// Builders of complete records. A child record belongs to MATTER_ID unless `fields` says otherwise.

export const SYDNEY = 'Australia/Sydney';
export const MATTER_ID = 'matter-1';

export const toSydneyInstant = (localDateTime) =>
  DateTime.fromISO(localDateTime, { zone: SYDNEY }).toMillis();

/** Thursday 4 March 2027, 9:41 am in Sydney. */
export const NOW = toSydneyInstant('2027-03-04T09:41');

const CREATED_AT = toSydneyInstant('2026-11-02T12:00');

export const buildMatter = (fields) => ({
  id: MATTER_ID,
  title: 'Station Street charge',
  matterType: 'criminal',
  reference: null,
  redactNotifications: false,
  archived: false,
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  ...fields,
});

/** The default localDateTime is 40 days after NOW. */
export const buildHearing = ({
  localDateTime = '2027-04-13T10:00',
  timeZone = SYDNEY,
  ...fields
} = {}) => ({
  id: uuid.v4(),
  matterId: MATTER_ID,
  localDateTime,
  timeZone,
  startsAt: DateTime.fromISO(localDateTime, { zone: timeZone }).toMillis(),
  courthouse: 'Parramatta Local Court',
  courtroom: null,
  address: null,
  courtPhone: null,
  departureOffsetMinutes: null,
  outcome: null,
  outcomeType: null,
  createdAt: CREATED_AT,
  ...fields,
});

export const buildCharge = (fields) => ({
  id: uuid.v4(),
  matterId: MATTER_ID,
  description: 'Damage property',
  code: null,
  position: 0,
  ...fields,
});

export const buildBail = (fields) => ({
  matterId: MATTER_ID,
  status: 'onBail',
  conditions: null,
  reportingDays: null,
  reportingWeekdays: [],
  reportingTime: '08:00',
  ...fields,
});

export const buildContact = (fields) => ({
  id: uuid.v4(),
  matterId: MATTER_ID,
  role: 'lawyer',
  name: 'Duty lawyer',
  organisation: null,
  phone: '(02) 5550 0142',
  email: null,
  reference: null,
  ...fields,
});

export const buildNotes = (fields) => ({
  matterId: MATTER_ID,
  notes: '',
  nextSteps: '',
  ...fields,
});

export const buildPrepItem = (fields) => ({
  id: uuid.v4(),
  matterId: MATTER_ID,
  kind: 'bring',
  text: 'Bail undertaking',
  answer: null,
  dueDate: null,
  done: false,
  position: 0,
  ...fields,
});

export const buildScript = (fields) => ({
  matterId: MATTER_ID,
  body: 'Your Honour, I am here without a lawyer today.',
  updatedAt: CREATED_AT,
  ...fields,
});

export const buildDocument = (fields) => {
  const document = {
    id: uuid.v4(),
    matterId: MATTER_ID,
    name: 'Brief of evidence',
    category: 'policeBrief',
    mimeType: 'application/pdf',
    sizeBytes: 20_513,
    lastPage: 1,
    createdAt: CREATED_AT,
    ...fields,
  };
  return { ...document, localUri: buildLocalUri(document) };
};

/** Completes `tables` with an empty list for each table that it omits. */
export const buildSnapshot = (tables) =>
  Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, tables[tableName] ?? []]));
