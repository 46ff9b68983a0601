import { MAX_DOCUMENT_BYTES } from '../../src/constants/limits';
import { MATTER_ID } from '../fakes/records';
import {
  buildMatterTables,
  createExternalFile,
  createPhone,
  injectFailure,
  launchServices,
  listRows,
} from '../support/phone';

let phone;
let services;

const importFile = (pickedFile) =>
  services.documentService.importDocument(pickedFile, {
    matterId: MATTER_ID,
    name: 'Paper',
    category: 'other',
  });

const createPdfOfSize = (sizeBytes) =>
  createExternalFile('large.pdf', Buffer.concat([Buffer.from('%PDF-')], sizeBytes));

const listRowsAndFiles = () => [
  ...listRows(phone, 'documents'),
  ...phone.fileSystem.listSandboxFiles(),
];

beforeEach(async () => {
  phone = await createPhone({ tables: buildMatterTables() });
  services = await launchServices(phone);
});

describe.each([
  ['the wrong type and size', () => {}],
  ['no size', () => jest.spyOn(phone.fileSystem, 'getFileSize').mockResolvedValueOnce(0)],
])('when the provider reports %s', (description, prepareProvider) => {
  const importFixture = (name) => {
    prepareProvider();
    return importFile({ ...createExternalFile(name), mimeType: 'video/mp4', size: 2 ** 40 });
  };

  test.each([
    ['brief.pdf', 'application/pdf', 20_513],
    ['leading-newline.pdf', 'application/pdf', 20_515],
    ['password-protected.pdf', 'application/pdf', 22_473],
    ['truncated.pdf', 'application/pdf', 3000],
    ['notice.jpg', 'image/jpeg', 18_318],
    ['notice.png', 'image/png', 21_347],
    ['notice.heic', 'image/heic', 9778],
    ['heic-content.jpeg', 'image/heic', 9778],
  ])('%s is imported as %s', async (name, mimeType, sizeBytes) => {
    await importFixture(name);

    expect(listRows(phone, 'documents')).toMatchObject([{ mimeType, sizeBytes }]);
  });

  test.each([
    ['html-content.pdf', 'unsupportedType'],
    ['empty.pdf', 'unreadable'],
  ])('%s is refused as %s and leaves nothing', async (name, code) => {
    await expect(importFixture(name)).rejects.toMatchObject({ code });

    expect(listRowsAndFiles()).toEqual([]);
  });

  test('a file one byte over 25 MB is refused', async () => {
    prepareProvider();

    await expect(importFile(createPdfOfSize(26_214_401))).rejects.toMatchObject({
      code: 'tooLarge',
    });
  });
});

test('a file of exactly 25 MB is imported', async () => {
  await importFile(createPdfOfSize(26_214_400));

  expect(listRows(phone, 'documents')).toHaveLength(1);
});

test('the size is checked before the file is copied', async () => {
  const copyFile = jest.spyOn(phone.fileSystem, 'copyFile');

  await importFile(createPdfOfSize(MAX_DOCUMENT_BYTES + 1)).catch(() => {});

  expect(copyFile).not.toHaveBeenCalled();
});

test('a copy that succeeds with missing bytes is refused', async () => {
  phone.fileSystem.copyFile = (sourceUri, destinationUri) =>
    phone.fileSystem.writeTextFile(destinationUri, '%PDF-');

  await expect(importFile(createExternalFile('brief.pdf'))).rejects.toMatchObject({
    code: 'unreadable',
  });
});

test('storage that fills during the copy is reported as storageFull', async () => {
  phone.fileSystem.copyFile = async () => {
    phone.fileSystem.availableBytes = 0;
    throw new Error('ENOSPC');
  };

  await expect(importFile(createExternalFile('brief.pdf'))).rejects.toMatchObject({
    code: 'storageFull',
  });
});

test.each([
  ['fileSystem', 'createDirectory'],
  ['fileSystem', 'getFileSize'],
  ['fileSystem', 'copyFile'],
  ['fileSystem', 'readFileHeader'],
  ['fileSystem', 'excludeFromBackup'],
  ['fileSystem', 'moveFile'],
  ['connection', 'runAsync'],
])('a failure in %s.%s leaves no row and no file', async (adapterName, methodName) => {
  injectFailure(phone[adapterName], methodName);

  await expect(importFile(createExternalFile('brief.pdf'))).rejects.toThrow('Injected');

  expect(listRowsAndFiles()).toEqual([]);
});

test('cleanup waits for an import whose file has no row yet', async () => {
  const moveFile = phone.fileSystem.moveFile;
  let cleanup;
  phone.fileSystem.moveFile = async (...uris) => {
    await moveFile(...uris);
    cleanup = services.documentService.deleteOrphanedFiles();
    await new Promise((resolve) => setImmediate(resolve));
  };

  await importFile(createExternalFile('brief.pdf'));
  await cleanup;

  expect(phone.fileSystem.listSandboxFiles()).toHaveLength(1);
});

test("releasing a picked file never deletes the user's original", async () => {
  const original = createExternalFile('brief.pdf');

  await services.fileStorageService.releasePickedFiles([original]);

  expect(await phone.fileSystem.getFileSize(original.uri)).toBe(20_513);
});
