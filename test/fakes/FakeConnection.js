import initSqlJs from 'sql.js';

/** The part of expo-sqlite's SQLiteDatabase that the app uses, on an in-memory SQLite. */
class FakeConnection {
  /** `bytes` is an optional database file to start from. */
  static async openConnection(bytes) {
    const { Database } = await initSqlJs();
    return new FakeConnection(new Database(bytes));
  }

  constructor(database) {
    this.database = database;
  }

  async execAsync(sql) {
    this.database.exec(sql);
  }

  async runAsync(sql, params) {
    this.database.run(sql, params);
    return { changes: this.database.getRowsModified() };
  }

  async getAllAsync(sql, params) {
    return this.selectRows(sql, params);
  }

  selectRows(sql, params = []) {
    const statement = this.database.prepare(sql, params);
    const columns = statement.getColumnNames();
    const rows = [];
    while (statement.step()) {
      const row = {};
      statement.get().forEach((value, index) => (row[columns[index]] = value));
      rows.push(row);
    }
    statement.free();
    return rows;
  }

  /** Returns the database file. sql.js reopens the connection, which resets its pragmas. */
  exportBytes() {
    return Buffer.from(this.database.export());
  }
}

export default FakeConnection;
