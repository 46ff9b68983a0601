import AppError from '../domain/AppError';

const CREATE_INITIAL_SCHEMA = `
  CREATE TABLE matters (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL,
    matterType TEXT NOT NULL,
    reference TEXT,
    redactNotifications INTEGER NOT NULL DEFAULT 0,
    archived INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE hearings (
    id TEXT PRIMARY KEY NOT NULL,
    matterId TEXT NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    localDateTime TEXT NOT NULL,
    timeZone TEXT NOT NULL,
    startsAt INTEGER NOT NULL,
    courthouse TEXT NOT NULL,
    courtroom TEXT,
    address TEXT,
    courtPhone TEXT,
    departureOffsetMinutes INTEGER,
    outcome TEXT,
    outcomeType TEXT,
    calendarCopyKey TEXT,
    textCopyKey TEXT,
    notificationIds TEXT NOT NULL DEFAULT '[]',
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX hearingsByMatter ON hearings (matterId, startsAt);
  CREATE INDEX hearingsByStart ON hearings (startsAt);

  CREATE TABLE charges (
    id TEXT PRIMARY KEY NOT NULL,
    matterId TEXT NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    description TEXT NOT NULL,
    code TEXT,
    position INTEGER NOT NULL
  );
  CREATE INDEX chargesByMatter ON charges (matterId, position);

  CREATE TABLE bailInfo (
    matterId TEXT PRIMARY KEY NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    status TEXT NOT NULL,
    conditions TEXT,
    reportingDays TEXT,
    reportingWeekdays TEXT NOT NULL DEFAULT '[]',
    reportingTime TEXT NOT NULL DEFAULT '08:00'
  );

  CREATE TABLE contacts (
    id TEXT PRIMARY KEY NOT NULL,
    matterId TEXT NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    role TEXT NOT NULL,
    name TEXT,
    organisation TEXT,
    phone TEXT,
    email TEXT,
    reference TEXT,
    UNIQUE (matterId, role)
  );

  CREATE TABLE matterNotes (
    matterId TEXT PRIMARY KEY NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    notes TEXT NOT NULL DEFAULT '',
    nextSteps TEXT NOT NULL DEFAULT ''
  );

  CREATE TABLE prepItems (
    id TEXT PRIMARY KEY NOT NULL,
    matterId TEXT NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    kind TEXT NOT NULL,
    text TEXT NOT NULL,
    answer TEXT,
    dueDate TEXT,
    done INTEGER NOT NULL DEFAULT 0,
    position INTEGER NOT NULL
  );
  CREATE INDEX prepItemsByMatter ON prepItems (matterId, kind, position);
  CREATE INDEX prepItemsByDueDate ON prepItems (dueDate) WHERE dueDate IS NOT NULL;

  CREATE TABLE scripts (
    matterId TEXT PRIMARY KEY NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    body TEXT NOT NULL,
    updatedAt INTEGER NOT NULL
  );

  CREATE TABLE documents (
    id TEXT PRIMARY KEY NOT NULL,
    matterId TEXT NOT NULL REFERENCES matters (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    category TEXT NOT NULL,
    mimeType TEXT NOT NULL,
    sizeBytes INTEGER NOT NULL,
    localUri TEXT NOT NULL,
    lastPage INTEGER NOT NULL DEFAULT 1,
    createdAt INTEGER NOT NULL
  );
  CREATE INDEX documentsByMatter ON documents (matterId, createdAt);
`;

/** Append only: a released migration is never edited. */
export const MIGRATIONS = [{ version: 1, sql: CREATE_INITIAL_SCHEMA }];

/** Commits each pending migration together with its user_version. Refuses a newer database. */
export const migrateDatabase = async (database, migrations = MIGRATIONS) => {
  const { user_version: storedVersion } = await database.selectFirst('PRAGMA user_version');
  const latestVersion = migrations.at(-1).version;
  if (storedVersion > latestVersion) {
    throw new AppError(
      'databaseTooNew',
      `user_version ${storedVersion} exceeds the latest migration version ${latestVersion}`,
    );
  }

  for (const { version, sql } of migrations) {
    if (version <= storedVersion) continue;
    await database.runInTransaction((transaction) =>
      transaction.runScript(`${sql}; PRAGMA user_version = ${version}`),
    );
  }
};
