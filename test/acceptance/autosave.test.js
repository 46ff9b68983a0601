import { screen } from '@testing-library/react-native';
import { buildScript } from '../fakes/records';
import {
  advanceTimers,
  openMatter,
  pressControls,
  renderApp,
  restartApp,
  simulateEvent,
  typeText,
} from '../support/app';
import { buildMatterTables, injectFailure, listRows } from '../support/phone';

describe.each([
  {
    label: 'Court script',
    path: ['Preparation', 'Script'],
    exit: 'Back',
    tableName: 'scripts',
    column: 'body',
  },
  {
    label: 'Next steps',
    path: ['File', 'Add notes'],
    exit: 'Close',
    tableName: 'matterNotes',
    column: 'nextSteps',
  },
])('$label', ({ label, path, exit, tableName, column }) => {
  let phone;
  const readStoredText = () => listRows(phone, tableName)[0]?.[column];

  beforeEach(async () => {
    phone = await renderApp({ tables: buildMatterTables() });
    await openMatter(...path);
    await typeText(label, 'Last words');
  });

  test('saves as the user types', async () => {
    await advanceTimers(500);

    expect(readStoredText()).toBe('Last words');
  });

  test('saves text typed just before leaving', async () => {
    await pressControls(exit);

    expect(readStoredText()).toBe('Last words');
    expect(screen.queryByLabelText(label)).toBeNull();
  });

  test('saves text typed just before backgrounding', async () => {
    await simulateEvent(() => phone.appState.setValue('background'));

    expect(readStoredText()).toBe('Last words');
  });

  test('saves on Retry after a failed write', async () => {
    const failure = injectFailure(phone.connection, 'runAsync');
    await advanceTimers(500);

    failure.mockRestore();
    await pressControls('Retry');

    expect(readStoredText()).toBe('Last words');
  });

  test('stays open when the write on leaving fails', async () => {
    injectFailure(phone.connection, 'runAsync');

    await pressControls(exit, 'Keep editing');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Last words');
  });

  test('shows what a second editor, opened through a reminder, saved', async () => {
    await advanceTimers(500);
    await simulateEvent(() => phone.scheduler.tapReminder(phone.scheduler.listed[0]));
    await pressControls(path[0], /^(Script|Edit notes)$/);

    await typeText(label, 'Newer words');
    await pressControls(exit);
    while (!screen.queryByLabelText(label)) await pressControls('Back');

    expect(screen.getByLabelText(label)).toHaveDisplayValue('Newer words');
  });

  test('reports text over the limit without cutting it', async () => {
    await typeText(label, 'x'.repeat(100_001));

    expect(screen.getByText('Use 100,000 characters or fewer')).toBeVisible();
    expect(screen.getByLabelText(label).props.value).toHaveLength(100_001);
  });
});

test('a 100,000-character script reopens unchanged', async () => {
  const body = [...' Café "مرحبا" 👩🏽‍⚖️ it’s \'fine\'\n'.repeat(4000)].slice(0, 100_000).join('');
  const phone = await renderApp({ tables: buildMatterTables() });
  await openMatter('Preparation', 'Script');

  await typeText('Court script', body);
  await pressControls('Back');
  await restartApp(phone);
  await openMatter('Preparation', 'Script');

  expect([...body]).toHaveLength(100_000);
  expect(screen.getByLabelText('Court script').props.value).toBe(body);
});

test('the script counts as done once it has text', async () => {
  await renderApp({ tables: buildMatterTables() });
  await openMatter('Preparation', 'Script');
  expect(screen.getByText('done 0 of 1')).toBeVisible();

  await typeText('Court script', 'Your Honour');

  expect(screen.getByText('done 1 of 1')).toBeVisible();
});

describe('the reading view', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderApp({ tables: buildMatterTables({ scripts: [buildScript()] }) });
    await openMatter('Preparation', 'Script');
    await typeText('Court script', 'Just typed');
    await pressControls('Read in large text');
  });

  test('enlarges the latest text', async () => {
    await pressControls('Larger text');

    expect(screen.getByText('Just typed')).toHaveStyle({ fontSize: 36 });
  });

  test('keeps the screen awake until it closes', async () => {
    const releaseWakeLock = phone.keepAwake.acquireWakeLock.mock.results[0].value;
    expect(releaseWakeLock).not.toHaveBeenCalled();

    await pressControls('Close');

    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });
});
