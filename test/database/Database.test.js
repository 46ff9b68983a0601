import Database from '../../src/database/Database';
import { migrateDatabase, MIGRATIONS } from '../../src/database/migrations';
import { TABLE_NAMES, TABLES } from '../../src/database/tables';
import { RECORD_SCHEMAS } from '../../src/domain/recordSchemas';
import FakeConnection from '../fakes/FakeConnection';
import { buildHearing, buildMatter } from '../fakes/records';

let database;

beforeEach(async () => {
  database = new Database(await FakeConnection.openConnection());
  await database.initializeSchema();
});

test('enforces foreign keys', async () => {
  await expect(database.insertRecord('hearings', buildHearing())).rejects.toThrow('FOREIGN KEY');
});

test('a write during a failing transaction is not rolled back with it', async () => {
  const failingTransaction = database.runInTransaction(async (transaction) => {
    await transaction.insertRecord('matters', buildMatter({ id: 'rolled-back' }));
    throw new Error('Injected failure');
  });

  await Promise.allSettled([
    failingTransaction,
    database.insertRecord('matters', buildMatter({ id: 'committed' })),
  ]);

  expect(await database.selectAll('SELECT id FROM matters')).toEqual([{ id: 'committed' }]);
});

test('a failed migration keeps the previous version and its data', async () => {
  const latestVersion = MIGRATIONS.at(-1).version;
  await database.insertRecord('matters', buildMatter());

  await migrateDatabase(database, [
    { version: latestVersion + 1, sql: 'DELETE FROM matters; INVALID SQL' },
  ]).catch(() => {});

  expect(await database.selectFirst('PRAGMA user_version')).toEqual({
    user_version: latestVersion,
  });
  expect(await database.selectAll('SELECT id FROM matters')).toHaveLength(1);
});

test.each(TABLE_NAMES)('TABLES lists every column of %s', async (tableName) => {
  const columns = await database.selectAll(`PRAGMA table_info(${tableName})`);

  expect(TABLES[tableName].columns).toEqual(columns.map(({ name }) => name));
});

test('restore covers every column except the two that it derives', () => {
  const uncoveredColumns = TABLE_NAMES.flatMap((tableName) =>
    TABLES[tableName].columns.filter((column) => !RECORD_SCHEMAS[tableName].fields[column]),
  );

  expect(uncoveredColumns).toEqual(['notificationIds', 'localUri']);
});
