import uuid from 'react-native-uuid';

// Helpers for the tables whose rows the user orders: charges and prepItems.

/** Inserts `record` with a new id, after the other rows of its matter. */
export const appendRecord = (database, tableName, record) =>
  database.runInTransaction(async (transaction) => {
    const { position } = await transaction.selectFirst(
      `SELECT COALESCE(MAX(position) + 1, 0) AS position FROM ${tableName} WHERE matterId = ?`,
      [record.matterId],
    );
    await transaction.insertRecord(tableName, { ...record, id: uuid.v4(), position });
  });

/** Sets the position of each row to the index of its id in `orderedIds`. */
export const reorderRecords = (database, tableName, orderedIds) =>
  database.runStatement(
    `UPDATE ${tableName} SET position = ordering.key
     FROM json_each(?) AS ordering WHERE ${tableName}.id = ordering.value`,
    [JSON.stringify(orderedIds)],
  );
