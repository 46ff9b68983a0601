import { COMPLETE_TABLES } from '../support/completeTables';
import { createPhone, injectFailure, launchServices } from '../support/phone';

const PASSWORD = 'blue gum river';

let phone;
let backupService;

const listSharedEntries = () =>
  phone.archiver.listEntries(phone.sharing.shareFile.mock.lastCall[0]);

beforeEach(async () => {
  phone = await createPhone({ tables: COMPLETE_TABLES });
  ({ backupService } = await launchServices(phone));
});

test('every entry is encrypted and named without case text', async () => {
  await backupService.shareBackup({ password: PASSWORD });

  expect(await listSharedEntries()).toMatchObject([
    { name: 'data.json', isEncrypted: true },
    { name: 'document-1.pdf', isEncrypted: true },
  ]);
});

test('leaves no unencrypted working copy', async () => {
  await backupService.shareBackup({ password: PASSWORD });

  expect(phone.fileSystem.listSandboxFiles()).toEqual([
    expect.stringMatching(/^cache\/share\/.+\.zip$/),
    'data/documents/document-1.pdf',
  ]);
});

test('a failure leaves no working copy', async () => {
  injectFailure(phone.archiver, 'createArchive');

  await backupService.shareBackup({ password: PASSWORD }).catch(() => {});

  expect(phone.fileSystem.listSandboxFiles()).toEqual(['data/documents/document-1.pdf']);
});

test('a missing document file does not stop the backup', async () => {
  await phone.fileSystem.deleteDirectory(phone.fileSystem.getDataDirectoryUri());

  await backupService.shareBackup({ password: null });

  expect(await listSharedEntries()).toMatchObject([{ name: 'data.json' }]);
});
