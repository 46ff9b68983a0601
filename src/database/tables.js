/** The key and columns of each table, parents before children. */
export const TABLES = {
  matters: {
    key: 'id',
    columns: [
      'id',
      'title',
      'matterType',
      'reference',
      'redactNotifications',
      'archived',
      'createdAt',
      'updatedAt',
    ],
  },
  hearings: {
    key: 'id',
    columns: [
      'id',
      'matterId',
      'localDateTime',
      'timeZone',
      'startsAt',
      'courthouse',
      'courtroom',
      'address',
      'courtPhone',
      'departureOffsetMinutes',
      'outcome',
      'outcomeType',
      'calendarCopyKey',
      'textCopyKey',
      'notificationIds',
      'createdAt',
    ],
  },
  charges: { key: 'id', columns: ['id', 'matterId', 'description', 'code', 'position'] },
  bailInfo: {
    key: 'matterId',
    columns: [
      'matterId',
      'status',
      'conditions',
      'reportingDays',
      'reportingWeekdays',
      'reportingTime',
    ],
  },
  contacts: {
    key: 'id',
    columns: ['id', 'matterId', 'role', 'name', 'organisation', 'phone', 'email', 'reference'],
  },
  matterNotes: { key: 'matterId', columns: ['matterId', 'notes', 'nextSteps'] },
  prepItems: {
    key: 'id',
    columns: ['id', 'matterId', 'kind', 'text', 'answer', 'dueDate', 'done', 'position'],
  },
  scripts: { key: 'matterId', columns: ['matterId', 'body', 'updatedAt'] },
  documents: {
    key: 'id',
    columns: [
      'id',
      'matterId',
      'name',
      'category',
      'mimeType',
      'sizeBytes',
      'localUri',
      'lastPage',
      'createdAt',
    ],
  },
};

export const TABLE_NAMES = Object.keys(TABLES);

const BOOLEAN_COLUMNS = ['archived', 'redactNotifications', 'done'];
const JSON_COLUMNS = ['notificationIds', 'reportingWeekdays'];

const encodeValue = (column, value) => {
  if (BOOLEAN_COLUMNS.includes(column)) return value ? 1 : 0;
  return JSON_COLUMNS.includes(column) ? JSON.stringify(value) : value;
};

/** Returns the `columns` of the table that `record` defines, and their bind `values`. */
export const encodeRecord = (tableName, record) => {
  const columns = TABLES[tableName].columns.filter((column) => record[column] !== undefined);
  return { columns, values: columns.map((column) => encodeValue(column, record[column])) };
};

/** Converts the boolean and JSON columns of `row` in place, and returns it. */
export const decodeRow = (row) => {
  for (const column of BOOLEAN_COLUMNS) {
    if (column in row) row[column] = row[column] === 1;
  }
  for (const column of JSON_COLUMNS) {
    if (column in row) row[column] = JSON.parse(row[column]);
  }
  return row;
};
