import AppError from './AppError';
import { instantSchema, RECORD_SCHEMAS, recomputeStartsAt } from './recordSchemas';
import { validateSettings } from './settings';

export const EXPORT_ENTRY_NAME = 'data.json';

const FORMAT_NAME = 'duly-export';
const FORMAT_VERSION = 1;
const EXPORTED_SETTING_NAMES = [
  'offsetsEnabled',
  'outcomePromptEnabled',
  'titleOnlyNotifications',
  'appLock',
];

const pickExportedSettings = (settings) =>
  Object.fromEntries(EXPORTED_SETTING_NAMES.map((name) => [name, settings[name]]));

export const serializeExport = ({ snapshot, settings, exportedAt }) => {
  const hearings = snapshot.hearings.map(({ notificationIds, ...hearing }) => hearing);
  const header = { format: FORMAT_NAME, formatVersion: FORMAT_VERSION, exportedAt };
  return JSON.stringify(
    { ...header, settings: pickExportedSettings(settings), ...snapshot, hearings },
    null,
    2,
  );
};

const parseJson = (text) => {
  try {
    // trim also removes a byte-order mark.
    return JSON.parse(text.trim());
  } catch {
    if (!text.includes(FORMAT_NAME)) throw new AppError('notBackup', 'text is not JSON');
    const hasUnclosedObject = text.split('{').length > text.split('}').length;
    throw new AppError(hasUnclosedObject ? 'truncated' : 'malformed', 'text is not valid JSON');
  }
};

const createRecordError = ({ tableName, index, record, field }) => {
  const name = [
    record?.title,
    record?.name,
    record?.description,
    record?.text,
    record?.courthouse,
  ].find((value) => typeof value === 'string');
  return new AppError('invalidRecord', `${tableName}[${index}].${field} is invalid`, {
    tableName,
    index,
    name,
    field,
  });
};

/** The values that the database requires to be unique for `record`. */
const listUniqueKeys = ({ id, matterId, role }) =>
  [id ?? matterId, role && `${matterId} ${role}`].filter(Boolean);

const parseRecords = (tableName, records, matterIds) => {
  if (!Array.isArray(records)) throw new AppError('malformed', `${tableName} is not an array`);
  const seenKeys = new Set();

  return records.map((record, index) => {
    const createFieldError = (field) => createRecordError({ tableName, index, record, field });
    let parsed;
    try {
      parsed = RECORD_SCHEMAS[tableName].validateSync(record, { stripUnknown: true });
    } catch (error) {
      throw createFieldError(error.path || 'record');
    }
    if (matterIds && !matterIds.has(parsed.matterId)) throw createFieldError('matterId');
    for (const key of listUniqueKeys(parsed)) {
      if (seenKeys.has(key)) throw createFieldError('id');
      seenKeys.add(key);
    }
    return parsed;
  });
};

/**
 * Validates the JSON `text` of an export and returns `{ exportedAt, settings, snapshot }`. Throws an
 * AppError whose code is 'notBackup', 'truncated', 'malformed', 'newerFormat' or 'invalidRecord'.
 */
export const parseExport = (text) => {
  const json = parseJson(text);
  if (json?.format !== FORMAT_NAME) throw new AppError('notBackup', `format is not ${FORMAT_NAME}`);
  if (!(json.formatVersion >= 1)) throw new AppError('malformed', 'formatVersion is not positive');
  if (json.formatVersion > FORMAT_VERSION) {
    throw new AppError(
      'newerFormat',
      `formatVersion ${json.formatVersion} exceeds ${FORMAT_VERSION}`,
    );
  }

  const snapshot = { matters: parseRecords('matters', json.matters, null) };
  const matterIds = new Set(snapshot.matters.map((matter) => matter.id));
  for (const tableName of Object.keys(RECORD_SCHEMAS)) {
    snapshot[tableName] ??= parseRecords(tableName, json[tableName], matterIds);
  }
  snapshot.hearings = snapshot.hearings.map((hearing) => ({
    ...hearing,
    startsAt: recomputeStartsAt(hearing),
  }));

  return {
    exportedAt: instantSchema.isValidSync(json.exportedAt) ? Number(json.exportedAt) : null,
    settings: pickExportedSettings(validateSettings(json.settings ?? {})),
    snapshot,
  };
};
