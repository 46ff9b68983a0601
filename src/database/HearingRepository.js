import { DAY_MS } from '../constants/time';

const MAX_COURTHOUSE_COUNT = 50;

/** Covers every hearing whose court day can be today, until the overview is next loaded. */
const CURRENT_WINDOW_MS = 3 * DAY_MS;

/**
 * Inserts or updates `hearing` in `transaction`. A new future date also unarchives its matter,
 * because an archived matter has no reminders.
 */
export const writeHearing = async (transaction, hearing, now) => {
  const storedHearing = await transaction.getRecord('hearings', hearing.id);
  await transaction.upsertRecord('hearings', hearing);
  if (hearing.startsAt > now && hearing.startsAt !== storedHearing?.startsAt) {
    await transaction.updateRecord('matters', hearing.matterId, { archived: false });
  }
};

class HearingRepository {
  constructor(database) {
    this.database = database;
  }

  listHearings(matterId) {
    return this.database.selectAll(
      'SELECT * FROM hearings WHERE matterId = ? ORDER BY startsAt, rowid',
      [matterId],
    );
  }

  /**
   * Lists the hearings that decide each matter's card and prompts: those around `now`, the first
   * after them, and the last before them unless it has an outcome and a successor.
   */
  listCurrentHearings(now) {
    return this.database.selectAll(
      `SELECT id, matterId, localDateTime, timeZone, startsAt, courthouse, courtroom, outcome,
              outcomeType
       FROM hearings
       WHERE rowid IN (
         SELECT rowid FROM hearings WHERE startsAt BETWEEN ?1 AND ?2
         UNION ALL SELECT firstRowId FROM (
           SELECT rowid AS firstRowId, MIN(startsAt) FROM hearings
           WHERE startsAt > ?2 GROUP BY matterId)
         UNION ALL SELECT lastRowId FROM (
           SELECT rowid AS lastRowId, matterId, outcomeType, MAX(startsAt) FROM hearings
           WHERE startsAt < ?1 GROUP BY matterId)
         WHERE outcomeType IS NULL
            OR matterId NOT IN (SELECT matterId FROM hearings WHERE startsAt >= ?1))
       ORDER BY startsAt, rowid`,
      [now - CURRENT_WINDOW_MS, now + CURRENT_WINDOW_MS],
    );
  }

  /** Tests whether a hearing other than `excludedId` starts within `windowMs` of `startsAt`. */
  async hasHearingNear({ startsAt, windowMs, excludedId = null }) {
    const hearing = await this.database.selectFirst(
      'SELECT id FROM hearings WHERE startsAt BETWEEN ? AND ? AND id IS NOT ? LIMIT 1',
      [startsAt - windowMs, startsAt + windowMs, excludedId],
    );
    return hearing !== null;
  }

  /** Lists each courthouse once, with the details of its latest entry, latest first. */
  listCourthouses() {
    return this.database.selectAll(
      `SELECT courthouse, address, courtPhone, timeZone, MAX(rowid) AS latestRowId
       FROM hearings
       GROUP BY courthouse COLLATE NOCASE
       ORDER BY latestRowId DESC
       LIMIT ?`,
      [MAX_COURTHOUSE_COUNT],
    );
  }

  saveHearing(hearing, now) {
    return this.database.runInTransaction((transaction) => writeHearing(transaction, hearing, now));
  }

  updateHearing(hearingId, changes) {
    return this.database.updateRecord('hearings', hearingId, changes);
  }

  deleteHearing(hearingId) {
    return this.database.deleteRecord('hearings', hearingId);
  }

  recordOutcome({ hearing, outcomeType, outcome, nextHearing, shouldResetBringList }, now) {
    return this.database.runInTransaction(async (transaction) => {
      await transaction.updateRecord('hearings', hearing.id, { outcomeType, outcome });
      if (nextHearing) await writeHearing(transaction, nextHearing, now);
      if (shouldResetBringList) {
        await transaction.runStatement(
          "UPDATE prepItems SET done = 0 WHERE matterId = ? AND kind = 'bring'",
          [hearing.matterId],
        );
      }
    });
  }
}

export default HearingRepository;
