import { screen } from '@testing-library/react-native';
import { buildCharge, buildDocument } from '../fakes/records';
import { openMatter, pressControls, renderApp } from '../support/app';
import { buildMatterTables, readAllRows, readSharedFile } from '../support/phone';

const TABLES = buildMatterTables({ charges: [buildCharge()], documents: [buildDocument()] });

test('the title-only option leaves only the matter title in reminders', async () => {
  const phone = await renderApp({ tables: TABLES });

  await pressControls('Settings', 'Title only in reminders');

  expect(phone.scheduler.listed).toMatchObject(
    Array(4).fill({ title: 'Station Street charge', body: '' }),
  );
});

test('the notification preview follows the title-only option', async () => {
  await renderApp();
  await pressControls('Settings');
  expect(
    screen.getByText('Your matter – court in 1 week: Tue 14 May, 9:30 am, Local Court'),
  ).toBeVisible();

  await pressControls('Title only in reminders');

  expect(screen.getByText(/^Your matter/)).toHaveTextContent('Your matter');
});

describe('Export', () => {
  test('says that document files are not inside', async () => {
    await renderApp();

    await pressControls('Settings', 'Export all data');

    expect(screen.getByText(/document files are not inside/)).toBeVisible();
  });

  test('shares a versioned JSON file with every record', async () => {
    const phone = await renderApp({ tables: TABLES });

    await pressControls('Settings', 'Export all data', 'Export');

    expect(JSON.parse(readSharedFile(phone).bytes)).toMatchObject({ formatVersion: 1, ...TABLES });
  });

  test('omits notification ids', async () => {
    const phone = await renderApp({ tables: TABLES });

    await pressControls('Settings', 'Export all data', 'Export');

    expect(JSON.parse(readSharedFile(phone).bytes).hearings[0]).not.toHaveProperty(
      'notificationIds',
    );
  });
});

describe('Delete all data', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ tables: TABLES });
    phone.scheduler.deliverReminder(phone.scheduler.listed[0]);
    phone.fileSystem.writeSandboxFile('cache/library/photo.jpg', 'photo');
    await phone.keyValueStore.setItem('log', '[{}]');
    await pressControls(
      'Settings',
      'Export all data',
      'Export',
      'Delete all data',
      'Delete everything',
    );
  });

  test('returns to first launch and then an empty Home', async () => {
    await pressControls('Continue');

    expect(screen.getByText('No matters yet')).toBeVisible();
  });

  test('leaves no row', () => {
    expect(Object.values(readAllRows(phone)).flat()).toEqual([]);
  });

  test('leaves no setting or log entry', () => {
    expect(phone.keyValueStore.items.size).toBe(0);
  });

  test('leaves no file', () => {
    expect(phone.fileSystem.listSandboxFiles()).toEqual([]);
  });

  test('leaves no pending or delivered notification', () => {
    expect([...phone.scheduler.listed, ...phone.scheduler.delivered]).toEqual([]);
  });

  test("leaves no deleted title in the database's bytes", () => {
    expect(phone.connection.exportBytes().includes('Station Street charge')).toBe(false);
  });
});

test("deleting one record leaves none of its text in the database's bytes", async () => {
  const phone = await renderApp({ tables: TABLES });

  await openMatter('File', 'Options for Damage property', 'Delete', 'Delete');

  const bytes = phone.connection.exportBytes();
  expect(['Station Street charge', 'Damage property'].map((text) => bytes.includes(text))).toEqual([
    true,
    false,
  ]);
});
