import { buildContact, buildMatter } from '../fakes/records';
import { COMPLETE_TABLES } from '../support/completeTables';
import {
  createExternalFile,
  createPhone,
  launchServices,
  listRows,
  readAllRows,
  readFixture,
} from '../support/phone';

const EXPORT_TEXT = readFixture('export-v1.json').toString();
const PDF_BYTES = readFixture('documents/brief.pdf');

const editExport = (applyEdit) => {
  const json = JSON.parse(EXPORT_TEXT);
  applyEdit(json);
  return JSON.stringify(json);
};

const transformObjects = (transformObject) =>
  JSON.stringify(
    JSON.parse(EXPORT_TEXT, (key, value) =>
      value?.constructor === Object ? transformObject(value) : value,
    ),
  );

const restoreFile = async (phone, { uri }) => {
  const services = await launchServices(phone);
  await services.restoreService.restoreBackup({ uri });
  return { phone, settings: services.settingsService.getSettings() };
};

const restoreText = async (text, phoneOptions) =>
  restoreFile(await createPhone(phoneOptions), createExternalFile('export.json', text));

const restoreArchive = async (phone, contentsByName) => {
  const archive = createExternalFile('backup.zip', '');
  const fileUris = Object.entries(contentsByName).map(
    ([name, contents]) => createExternalFile(name, contents).uri,
  );
  await phone.archiver.createArchive({ fileUris, archiveUri: archive.uri });
  return restoreFile(phone, archive);
};

test.each([
  ['a space before a time', EXPORT_TEXT.replace('T09:30', ' 09:30')],
  ['a byte-order mark', `\uFEFF${EXPORT_TEXT}`],
  ['CRLF line endings and tabs', EXPORT_TEXT.replaceAll('\n', '\r\n').replaceAll('  ', '\t')],
  [
    'reordered keys',
    transformObjects((object) => Object.fromEntries(Object.entries(object).reverse())),
  ],
  ['unknown keys', transformObjects((object) => ({ ...object, comment: 'added' }))],
])('an export with %s restores the same', async (description, text) => {
  const expected = await restoreText(EXPORT_TEXT);

  const { phone } = await restoreText(text);

  expect(readAllRows(phone)).toEqual(readAllRows(expected.phone));
});

test.each([
  ['documents', { id: '../../escape' }, 'id'],
  ['hearings', { matterId: 'unknown' }, 'matterId'],
  ['hearings', { id: 'hearing-2' }, 'id'],
  ['hearings', { localDateTime: '2027-02-03T09:30' }, 'startsAt'],
  ['hearings', { localDateTime: '02/03/2027 09:30' }, 'localDateTime'],
  ['bailInfo', { reportingWeekdays: [8] }, 'reportingWeekdays[0]'],
  ['contacts', { phone: 'javascript:1' }, 'phone'],
])('%s with %j is refused for its %s', async (tableName, changes, field) => {
  const text = editExport((json) => Object.assign(json[tableName][0], changes));

  await expect(restoreText(text)).rejects.toMatchObject({
    code: 'invalidRecord',
    details: { tableName, field },
  });
});

test("keeps the phone's copy of a record and deletes none", async () => {
  const matters = [
    buildMatter({ title: 'Edited here' }),
    buildMatter({ id: 'local', title: 'Only here' }),
  ];

  const { phone } = await restoreText(EXPORT_TEXT, { tables: { matters } });

  expect(listRows(phone, 'matters').map(({ title }) => title)).toEqual([
    'Edited here',
    'Only here',
  ]);
});

test("keeps the phone's lawyer when the file has another one", async () => {
  const { phone } = await restoreText(EXPORT_TEXT, {
    tables: { matters: [buildMatter()], contacts: [buildContact({ id: 'local' })] },
  });

  expect(listRows(phone, 'contacts')).toMatchObject([{ id: 'local' }]);
});

test.each([
  [true, false],
  [false, true],
])(
  'privacy settings of %s on the phone and %s in the file end up on',
  async (phoneValue, fileValue) => {
    const text = editExport((json) =>
      Object.assign(json.settings, { appLock: fileValue, titleOnlyNotifications: fileValue }),
    );

    const { settings } = await restoreText(text, {
      settings: { appLock: phoneValue, titleOnlyNotifications: phoneValue },
    });

    expect(settings).toMatchObject({ appLock: true, titleOnlyNotifications: true });
  },
);

test('does not switch off the reminders of a phone that has matters', async () => {
  const text = editExport((json) => Object.assign(json.settings.offsetsEnabled, { hour: false }));

  const { settings } = await restoreText(text, { tables: { matters: [buildMatter()] } });

  expect(settings.offsetsEnabled.hour).toBe(true);
});

test('ignores the localUri in the file', async () => {
  const text = editExport((json) =>
    Object.assign(json.documents[0], { localUri: '../../escape.pdf' }),
  );

  const { phone } = await restoreArchive(await createPhone(), {
    'data.json': text,
    'document-1.pdf': PDF_BYTES,
    'escape.pdf': PDF_BYTES,
  });

  expect(phone.fileSystem.listSandboxFiles()).toEqual(['data/documents/document-1.pdf']);
});

test('brings back the missing file of an existing row', async () => {
  const phone = await createPhone({ tables: COMPLETE_TABLES });
  await phone.fileSystem.deleteDirectory(phone.fileSystem.getDataDirectoryUri());

  await restoreArchive(phone, { 'data.json': EXPORT_TEXT, 'document-1.pdf': PDF_BYTES });

  expect(phone.fileSystem.listSandboxFiles()).toEqual(['data/documents/document-1.pdf']);
});

test.each([
  ['an unsupported', () => '<html>'],
  ['an oversize', () => Buffer.concat([PDF_BYTES], 26_214_401)],
])('%s document refuses the whole backup', async (description, getContents) => {
  const phone = await createPhone();

  await expect(
    restoreArchive(phone, { 'data.json': EXPORT_TEXT, 'document-1.pdf': getContents() }),
  ).rejects.toMatchObject({ code: 'invalidDocument', details: { name: 'Brief of evidence' } });

  expect([...listRows(phone, 'matters'), ...phone.fileSystem.listSandboxFiles()]).toEqual([]);
});

test('a ZIP without an export is not a backup', async () => {
  await expect(
    restoreArchive(await createPhone(), { 'brief.pdf': PDF_BYTES }),
  ).rejects.toMatchObject({ code: 'notBackup' });
});
