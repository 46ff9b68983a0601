import { render, screen } from '@testing-library/react-native';
import App from '../../App';
import { buildDocument, NOW } from '../fakes/records';
import { launchApp, openMatter, pressControls, renderApp, settleApp } from '../support/app';
import { buildMatterTables, createPhone, injectFailure } from '../support/phone';

const FIRST_LAUNCH = { settings: { disclaimerAcceptedAt: null } };

const createPendingPromise = () => new Promise(() => {});

test('first launch shows the disclaimer', async () => {
  await renderApp(FIRST_LAUNCH);

  expect(screen.getByText('General information, not legal advice')).toBeVisible();
});

test('Continue stores disclaimerAcceptedAt', async () => {
  const phone = await renderApp(FIRST_LAUNCH);

  await pressControls('Continue');

  expect(JSON.parse(phone.keyValueStore.items.get('settings')).disclaimerAcceptedAt).toBe(NOW);
});

test('Continue requests notification permission', async () => {
  const phone = await renderApp(FIRST_LAUNCH);
  phone.scheduler.permission = 'undetermined';

  await pressControls('Continue');

  expect(phone.scheduler.permission).toBe('granted');
});

test('Home renders without waiting for the reconcile or the file cleanup', async () => {
  const phone = await createPhone({ tables: buildMatterTables() });
  phone.scheduler.getPermissionStatus = createPendingPromise;
  phone.fileSystem.listFileNames = createPendingPromise;

  await launchApp(phone);

  expect(screen.getByText('40 days')).toBeVisible();
});

test('Home shows no empty state while it loads', async () => {
  const phone = await createPhone();
  const { connection } = phone;
  connection.getAllAsync = async (sql) =>
    sql.startsWith('PRAGMA') ? connection.selectRows(sql) : createPendingPromise();

  await launchApp(phone);

  expect(screen.getByLabelText('Loading')).toBeVisible();
  expect(screen.queryByText('No matters yet')).toBeNull();
});

test('a database that fails to open deletes no file', async () => {
  const phone = await createPhone({ tables: buildMatterTables({ documents: [buildDocument()] }) });
  injectFailure(phone, 'openDatabase');

  await launchApp(phone);

  expect(screen.getByText("Couldn't open your data")).toBeVisible();
  expect(phone.fileSystem.listSandboxFiles()).toHaveLength(1);
});

test('Retry opens the data after a failure', async () => {
  const phone = await createPhone({ tables: buildMatterTables() });
  const failure = injectFailure(phone, 'openDatabase');
  await launchApp(phone);

  failure.mockRestore();
  await pressControls('Retry');

  expect(screen.getByText('Station Street charge')).toBeVisible();
});

test('a newer database asks for an app update', async () => {
  const phone = await createPhone();
  await phone.connection.execAsync('PRAGMA user_version = 999');

  await launchApp(phone);

  expect(screen.getByText(/newer version of Duly/)).toBeVisible();
});

test('a failed query can be retried', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });
  await openMatter();
  const failure = injectFailure(phone.connection, 'getAllAsync');
  await pressControls('File');

  failure.mockRestore();
  await pressControls('Retry');

  expect(screen.getByText('No charges added')).toBeVisible();
});

test('a screen whose record was deleted says so', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });
  await phone.connection.execAsync('DELETE FROM matters');

  await openMatter();

  expect(screen.getByText('This is no longer here')).toBeVisible();
});

test('the error boundary recovers to Home from a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const DateTimePicker = () => {
    throw new Error('Injected render failure');
  };
  render(<App adapters={{ ...(await createPhone()), DateTimePicker }} />);
  await settleApp();

  await pressControls('Add matter', /^Date,/, 'Retry');

  expect(screen.getByText('No matters yet')).toBeVisible();
  consoleError.mockRestore();
});
