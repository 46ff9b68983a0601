import { decodeRow, encodeRecord, TABLES } from './tables';

const buildInsertSql = (tableName, columns) =>
  `INSERT INTO ${tableName} (${columns.join(', ')}) VALUES (${columns.map(() => '?').join(', ')})`;

/**
 * Runs statements on an expo-sqlite connection. Table and column names come only from TABLES, and
 * values are always bound.
 */
class SqlExecutor {
  constructor(connection) {
    this.connection = connection;
  }

  runWithConnection(callback) {
    return callback(this.connection);
  }

  runScript(sql) {
    return this.runWithConnection((connection) => connection.execAsync(sql));
  }

  /** Resolves to `{ changes }`, the number of rows written. */
  runStatement(sql, params = []) {
    return this.runWithConnection((connection) => connection.runAsync(sql, params));
  }

  async selectAll(sql, params = []) {
    const rows = await this.runWithConnection((connection) => connection.getAllAsync(sql, params));
    return rows.map(decodeRow);
  }

  async selectFirst(sql, params = []) {
    const [row = null] = await this.selectAll(sql, params);
    return row;
  }

  getRecord(tableName, keyValue) {
    return this.selectFirst(`SELECT * FROM ${tableName} WHERE ${TABLES[tableName].key} = ?`, [
      keyValue,
    ]);
  }

  insertRecord(tableName, record) {
    const { columns, values } = encodeRecord(tableName, record);
    return this.runStatement(buildInsertSql(tableName, columns), values);
  }

  insertRecordIfAbsent(tableName, record) {
    const { columns, values } = encodeRecord(tableName, record);
    return this.runStatement(
      `${buildInsertSql(tableName, columns)} ON CONFLICT DO NOTHING`,
      values,
    );
  }

  /** Inserts `record`, or updates the non-key columns of the row that it conflicts with. */
  upsertRecord(tableName, record) {
    const { columns, values } = encodeRecord(tableName, record);
    const assignments = columns
      .filter((column) => column !== TABLES[tableName].key)
      .map((column) => `${column} = excluded.${column}`);
    return this.runStatement(
      `${buildInsertSql(tableName, columns)} ON CONFLICT DO UPDATE SET ${assignments.join(', ')}`,
      values,
    );
  }

  updateRecord(tableName, keyValue, changes) {
    const { columns, values } = encodeRecord(tableName, changes);
    const assignments = columns.map((column) => `${column} = ?`);
    return this.runStatement(
      `UPDATE ${tableName} SET ${assignments.join(', ')} WHERE ${TABLES[tableName].key} = ?`,
      [...values, keyValue],
    );
  }

  deleteRecord(tableName, keyValue) {
    return this.runStatement(`DELETE FROM ${tableName} WHERE ${TABLES[tableName].key} = ?`, [
      keyValue,
    ]);
  }
}

export default SqlExecutor;
