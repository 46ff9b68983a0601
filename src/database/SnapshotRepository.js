import { TABLE_NAMES } from './tables';

/** Reads and writes all tables at once. A snapshot maps each table name to its records. */
class SnapshotRepository {
  constructor(database) {
    this.database = database;
  }

  readSnapshot() {
    return this.database.runInTransaction(async (transaction) => {
      const snapshot = {};
      for (const tableName of TABLE_NAMES) {
        snapshot[tableName] = await transaction.selectAll(
          `SELECT * FROM ${tableName} ORDER BY rowid`,
        );
      }
      return snapshot;
    });
  }

  /** Inserts the records that the database lacks. Resolves to the count added to each table. */
  mergeSnapshot(snapshot) {
    return this.database.runInTransaction(async (transaction) => {
      const addedCounts = {};
      for (const tableName of TABLE_NAMES) {
        addedCounts[tableName] = 0;
        for (const record of snapshot[tableName]) {
          const { changes } = await transaction.insertRecordIfAbsent(tableName, record);
          addedCounts[tableName] += changes;
        }
      }
      return addedCounts;
    });
  }

  /** Resolves to when the newest hearing or document was created, or 0 if there is none. */
  async getLatestCreationTime() {
    const { createdAt } = await this.database.selectFirst(
      `SELECT MAX(
         COALESCE((SELECT MAX(createdAt) FROM hearings), 0),
         COALESCE((SELECT MAX(createdAt) FROM documents), 0)
       ) AS createdAt`,
    );
    return createdAt;
  }

  /** Child rows cascade, and secure_delete overwrites the freed pages. */
  deleteAllRecords() {
    return this.database.runStatement('DELETE FROM matters');
  }
}

export default SnapshotRepository;
