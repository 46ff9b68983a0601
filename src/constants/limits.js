export const MAX_TITLE_LENGTH = 80;
export const MAX_COURTHOUSE_LENGTH = 120;
export const MAX_LINE_LENGTH = 500;
export const MAX_LONG_TEXT_LENGTH = 100_000;
export const MAX_DOCUMENT_BYTES = 25 * 1024 * 1024;
export const MAX_EXPORT_JSON_BYTES = 50 * 1024 * 1024;
export const MIN_SCRIPT_FONT_SIZE = 20;
export const MAX_SCRIPT_FONT_SIZE = 64;

/** iOS holds 64 pending notifications and does not keep the soonest on overflow. */
export const MAX_PENDING_REMINDERS = 60;
