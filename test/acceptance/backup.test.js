import { screen } from '@testing-library/react-native';
import { MINUTE_MS } from '../../src/constants/time';
import {
  fillMatterForm,
  getControl,
  pressControls,
  queryControl,
  renderApp,
  restartApp,
  suspendApp,
  typeText,
  waitUntilIdle,
} from '../support/app';
import { COMPLETE_TABLES } from '../support/completeTables';
import {
  createExternalFile,
  listRows,
  readAllRows,
  readFixture,
  readSharedFile,
} from '../support/phone';

const PASSWORD = 'blue gum river';
const EXPORT_TEXT = readFixture('export-v1.json').toString();

const makeBackup = async (phone) => {
  await pressControls('Settings', 'Back up');
  await typeText('Password', PASSWORD);
  await typeText('Password again', PASSWORD);
  await pressControls('Make backup');
  await waitUntilIdle();
  await pressControls('Done');
  return readSharedFile(phone).bytes;
};

const chooseFile = async (phone, contents) => {
  phone.filePicker.pickFiles.mockResolvedValue([createExternalFile('chosen', contents)]);
  await pressControls('Restore from a backup', 'Choose a file');
  await waitUntilIdle();
};

const enterPassword = async (password) => {
  await typeText('Password', password);
  await pressControls('Open');
  await waitUntilIdle();
};

test('backup, Delete all data and restore give back identical records, bytes and reminders', async () => {
  const phone = await renderApp({
    tables: COMPLETE_TABLES,
    settings: { offsetsEnabled: { week: false } },
  });
  const readState = () => ({
    rows: readAllRows(phone),
    documentBytes: phone.fileSystem
      .readSandboxFile('data/documents/document-1.pdf')
      .toString('base64'),
    reminders: phone.scheduler.listArmedReminders(),
  });
  const expectedState = readState();

  const backupBytes = await makeBackup(phone);
  await pressControls('Delete all data', 'Delete everything', 'Continue');
  await chooseFile(phone, backupBytes);
  await enterPassword(PASSWORD);
  await pressControls('Restore');
  await waitUntilIdle();

  expect(readState()).toEqual(expectedState);
});

test('passwords that differ are refused', async () => {
  await renderApp();
  await pressControls('Settings', 'Back up');

  await typeText('Password', PASSWORD);
  await typeText('Password again', 'blue gum rivet');
  await pressControls('Make backup');

  expect(screen.getByText("The passwords don't match")).toBeVisible();
});

test('Settings shows when the last backup was made', async () => {
  await makeBackup(await renderApp());

  expect(screen.getByText('Last made Thu 4 March')).toBeVisible();
});

describe('the offer on Home', () => {
  test('ends once a backup is made', async () => {
    const phone = await renderApp({ tables: COMPLETE_TABLES });
    expect(getControl('Make a backup')).toBeVisible();

    await makeBackup(phone);
    await pressControls('Matters');

    expect(queryControl('Make a backup')).toBeNull();
  });

  test('is absent after a backup is restored to a new phone', async () => {
    await chooseFile(await renderApp(), readFixture('backup-v1.zip'));
    await enterPassword(PASSWORD);

    await pressControls('Restore');
    await waitUntilIdle();
    await pressControls('Go to Matters');

    expect(queryControl('Make a backup')).toBeNull();
  });

  test('stays dismissed after a restart', async () => {
    const phone = await renderApp({ tables: COMPLETE_TABLES });

    await pressControls('Dismiss backup offer');
    await restartApp(phone);

    expect(queryControl('Make a backup')).toBeNull();
  });

  test('returns after a new hearing', async () => {
    const phone = await renderApp({ tables: COMPLETE_TABLES });
    await pressControls('Dismiss backup offer');
    await suspendApp(phone, MINUTE_MS);

    await fillMatterForm();
    await pressControls('Save', 'Back');

    expect(getControl('Make a backup')).toBeVisible();
  });
});

describe('restore', () => {
  test('shows what the file holds before it changes anything', async () => {
    const phone = await renderApp();

    await chooseFile(phone, EXPORT_TEXT);

    expect(screen.getByText(/^1 matter, 2 hearings, 1 charge/)).toBeVisible();
    expect(listRows(phone, 'matters')).toEqual([]);
  });

  test('says what it added and kept', async () => {
    const phone = await renderApp({ tables: { ...COMPLETE_TABLES, charges: [] } });
    await pressControls('Settings');
    await chooseFile(phone, EXPORT_TEXT);

    await pressControls('Restore');

    expect(screen.getByText('1 charge')).toBeVisible();
    expect(screen.getByText(/^1 matter, 2 hearings, 1 bail record/)).toBeVisible();
  });

  test('names the documents that plain JSON does not hold', async () => {
    await chooseFile(await renderApp(), EXPORT_TEXT);

    await pressControls('Restore');

    expect(screen.getByText('1 document is not in this file')).toBeVisible();
    expect(screen.getByText('Brief of evidence')).toBeVisible();
  });

  test('reports a wrong password', async () => {
    const phone = await renderApp();
    await chooseFile(phone, await makeBackup(phone));

    await enterPassword('incorrect');

    expect(screen.getByText(/^That password isn't right/)).toBeVisible();
  });

  test('reports too little space', async () => {
    const phone = await renderApp();
    phone.fileSystem.availableBytes = 100;

    await chooseFile(phone, EXPORT_TEXT);

    expect(screen.getByText('Not enough space on this phone')).toBeVisible();
  });

  test.each([
    ['a truncated export', 'This file is damaged or cut short', () => EXPORT_TEXT.slice(0, 900)],
    [
      'a truncated backup',
      'This file is damaged or cut short',
      () => readFixture('backup-v1.zip').subarray(0, 900),
    ],
    ['another kind of file', "This isn't a Duly backup", () => readFixture('documents/brief.pdf')],
    [
      'an export with a syntax error',
      'This export has been edited',
      () => `// Comment\n${EXPORT_TEXT}`,
    ],
    [
      'a newer format',
      'This backup needs a newer Duly',
      () => EXPORT_TEXT.replace('"formatVersion": 1', '"formatVersion": 2'),
    ],
    [
      'an invalid record',
      /^Matter 1 \(“Station Street charge”\) has a problem with its “matterType”/,
      () => EXPORT_TEXT.replace('"criminal"', '"maritime"'),
    ],
    [
      'JSON over 50 MB',
      'The data in this file is larger than 50 MB',
      () => EXPORT_TEXT.padEnd(50 * 1024 * 1024 + 1),
    ],
  ])('refuses %s and changes nothing', async (description, message, getContents) => {
    const phone = await renderApp();

    await chooseFile(phone, getContents());

    expect(screen.getByText(message)).toBeVisible();
    expect([...listRows(phone, 'matters'), ...phone.fileSystem.listSandboxFiles()]).toEqual([]);
  });
});
