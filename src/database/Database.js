import { Mutex } from 'async-mutex';
import { migrateDatabase } from './migrations';
import SqlExecutor from './SqlExecutor';

/** Serialises access to one connection, because any query would join its open transaction. */
class Database extends SqlExecutor {
  mutex = new Mutex();

  async initializeSchema() {
    // The default rollback journal is kept: a write-ahead log would retain deleted text.
    await this.runScript('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
    await migrateDatabase(this);
  }

  runWithConnection(callback) {
    return this.mutex.runExclusive(() => callback(this.connection));
  }

  /** The mutex is not re-entrant, so `callback` must use the SqlExecutor that it receives. */
  runInTransaction(callback) {
    return this.runWithConnection(async (connection) => {
      await connection.execAsync('BEGIN IMMEDIATE');
      try {
        const result = await callback(new SqlExecutor(connection));
        await connection.execAsync('COMMIT');
        return result;
      } catch (error) {
        // After SQLITE_FULL the transaction is already rolled back and ROLLBACK itself rejects.
        await connection.execAsync('ROLLBACK').catch(() => {});
        throw error;
      }
    });
  }
}

export default Database;
