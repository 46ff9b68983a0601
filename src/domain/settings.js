import { boolean, number, string } from 'yup';
import { MAX_SCRIPT_FONT_SIZE, MIN_SCRIPT_FONT_SIZE } from '../constants/limits';

export const DEFAULT_SETTINGS = {
  offsetsEnabled: { month: true, week: true, day: true, hour: true },
  appLock: false,
  appLockOfferDismissed: false,
  titleOnlyNotifications: false,
  outcomePromptEnabled: false,
  outcomePromptOfferAnswered: false,
  disclaimerAcceptedAt: null,
  scriptFontSize: 32,
  lastBackupAt: null,
  backupOfferDismissedAt: null,
  pendingPhotoMatterId: null,
};

const flagSchema = boolean().required();
const instantSchema = number().integer().nullable().defined();

const FIELD_SCHEMAS = {
  appLock: flagSchema,
  appLockOfferDismissed: flagSchema,
  titleOnlyNotifications: flagSchema,
  outcomePromptEnabled: flagSchema,
  outcomePromptOfferAnswered: flagSchema,
  disclaimerAcceptedAt: instantSchema,
  scriptFontSize: number().min(MIN_SCRIPT_FONT_SIZE).max(MAX_SCRIPT_FONT_SIZE).required(),
  lastBackupAt: instantSchema,
  backupOfferDismissedAt: instantSchema,
  pendingPhotoMatterId: string().nullable().defined(),
};

/** Replaces corrupt values. The privacy settings fail closed, since they may have been on. */
const RECOVERY_SETTINGS = { ...DEFAULT_SETTINGS, appLock: true, titleOnlyNotifications: true };

const parseField = (name, value) => {
  if (value === undefined) return DEFAULT_SETTINGS[name];
  return FIELD_SCHEMAS[name].isValidSync(value, { strict: true }) ? value : RECOVERY_SETTINGS[name];
};

const parseOffsets = (storedOffsets) =>
  Object.fromEntries(
    Object.keys(DEFAULT_SETTINGS.offsetsEnabled).map((key) => [
      key,
      storedOffsets?.[key] !== false,
    ]),
  );

/** Validates `stored` field by field, so that one corrupt value does not reset the others. */
export const validateSettings = (stored) => ({
  offsetsEnabled: parseOffsets(stored.offsetsEnabled),
  ...Object.fromEntries(
    Object.keys(FIELD_SCHEMAS).map((name) => [name, parseField(name, stored[name])]),
  ),
});

/** `json` is null on first launch. */
export const parseSettings = (json) => {
  try {
    return validateSettings(JSON.parse(json ?? '{}'));
  } catch {
    return RECOVERY_SETTINGS;
  }
};
