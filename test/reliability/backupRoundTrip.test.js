import {
  array,
  assert,
  asyncProperty,
  boolean,
  constantFrom,
  integer,
  option,
  record,
  string,
  subarray,
  uint8Array,
} from 'fast-check';
import { DateTime } from 'luxon';
import { createLineSchema, longTextSchema } from '../../src/domain/fieldSchemas';
import {
  buildBail,
  buildCharge,
  buildContact,
  buildDocument,
  buildHearing,
  buildMatter,
  buildNotes,
  buildPrepItem,
  buildScript,
  buildSnapshot,
} from '../fakes/records';
import {
  createExternalFile,
  createPhone,
  launchServices,
  readAllRows,
  readSharedFile,
} from '../support/phone';
import { TIME_ZONES } from './reminderModel';

// Any Unicode text, normalized as a form would store it.
const line = string({ unit: 'binary', maxLength: 40 }).map((text) =>
  createLineSchema().cast(`x${text}`),
);
const longText = string({ unit: 'binary', maxLength: 200 }).map((text) =>
  longTextSchema.cast(` x\r\n${text}`),
);
const isoDate = integer({ min: -60, max: 400 }).map((days) =>
  DateTime.utc(2027, 3, 4).plus({ days }).toISODate(),
);

const createListArbitrary = (fields, maxLength) => array(record(fields), { maxLength });

const CHILD_ARBITRARIES = {
  hearings: createListArbitrary(
    {
      localDateTime: isoDate.map((date) => `${date}T09:30`),
      timeZone: constantFrom(...TIME_ZONES),
      courthouse: line,
      address: option(line),
      outcome: option(longText),
      calendarCopyKey: option(line),
    },
    4,
  ),
  charges: createListArbitrary(
    { description: line, code: option(line), position: integer({ min: 0, max: 3 }) },
    3,
  ),
  bailInfo: createListArbitrary(
    { conditions: option(longText), reportingWeekdays: subarray([1, 2, 3, 4, 5, 6, 7]) },
    1,
  ),
  contacts: createListArbitrary(
    { name: option(line), role: constantFrom('lawyer', 'prosecutor') },
    1,
  ),
  matterNotes: createListArbitrary({ notes: longText }, 1),
  prepItems: createListArbitrary(
    {
      kind: constantFrom('bring', 'todo', 'question'),
      text: line,
      answer: option(longText),
      dueDate: option(isoDate),
      done: boolean(),
    },
    5,
  ),
  scripts: createListArbitrary({ body: longText }, 1),
  documents: createListArbitrary(
    {
      name: line,
      bytes: uint8Array().map((bytes) => Buffer.from([...Buffer.from('%PDF-'), ...bytes])),
    },
    2,
  ),
};

const BUILDERS = {
  hearings: buildHearing,
  charges: buildCharge,
  bailInfo: buildBail,
  contacts: buildContact,
  matterNotes: buildNotes,
  prepItems: buildPrepItem,
  scripts: buildScript,
  documents: (fields) => buildDocument({ ...fields, sizeBytes: fields.bytes.length }),
};

const tablesArbitrary = createListArbitrary(
  {
    title: line,
    archived: boolean(),
    redactNotifications: boolean(),
    children: record(CHILD_ARBITRARIES),
  },
  4,
).map((matters) => {
  const tables = buildSnapshot({});
  for (const [index, { children, ...fields }] of matters.entries()) {
    const matterId = `matter-${index}`;
    tables.matters.push(buildMatter({ ...fields, id: matterId }));
    for (const [tableName, buildRecord] of Object.entries(BUILDERS)) {
      tables[tableName].push(
        ...children[tableName].map((child) => buildRecord({ ...child, matterId })),
      );
    }
  }
  return tables;
});

const readState = (phone) => ({
  rows: readAllRows(phone),
  files: phone.fileSystem
    .listSandboxFiles()
    .map((path) => [path, phone.fileSystem.readSandboxFile(path).toString('hex')]),
  reminders: phone.scheduler.listArmedReminders(),
});

test('backup, deleteAllData and restore preserve generated records, files and reminders', async () => {
  const roundTripProperty = asyncProperty(
    tablesArbitrary,
    option(line),
    async (tables, password) => {
      const phone = await createPhone({ tables });
      for (const { localUri, bytes } of tables.documents) {
        phone.fileSystem.writeSandboxFile(`data/documents/${localUri}`, bytes);
      }
      const { backupService, dataResetService, restoreService, reminderService } =
        await launchServices(phone);
      const expectedState = readState(phone);

      await backupService.shareBackup({ password });
      const { uri } = createExternalFile('backup.zip', readSharedFile(phone).bytes);
      await dataResetService.deleteAllData();
      await restoreService.restoreBackup({ uri, password });
      await reminderService.waitUntilIdle();

      expect(readState(phone)).toEqual(expectedState);
    },
  );

  await assert(roundTripProperty, { seed: 1, numRuns: 40 });
});
