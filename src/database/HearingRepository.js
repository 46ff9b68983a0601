const MAX_COURTHOUSE_COUNT = 50;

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

  /** Lists, for every matter, its hearings after `cutoffAt` and the latest one before them. */
  listCurrentHearings(cutoffAt) {
    return this.database.selectAll(
      `SELECT id, matterId, localDateTime, timeZone, startsAt, courthouse, courtroom, outcome, outcomeType
       FROM hearings
       WHERE startsAt > ?1 OR startsAt = (
         SELECT MAX(startsAt) FROM hearings AS earlier
         WHERE earlier.matterId = hearings.matterId AND earlier.startsAt <= ?1
       )
       ORDER BY startsAt, rowid`,
      [cutoffAt],
    );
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
