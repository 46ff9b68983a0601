import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { buildHearing, buildMatter, toSydneyInstant } from '../fakes/records';
import {
  getControl,
  listTexts,
  openMatter,
  pickValue,
  pressControls,
  renderApp,
  simulateEvent,
  suspendApp,
} from '../support/app';
import { buildMatterTables, listRows } from '../support/phone';

const buildTablesWithDates = (datesByTitle) => ({
  matters: Object.keys(datesByTitle).map((title) => buildMatter({ id: title, title })),
  hearings: Object.entries(datesByTitle).map(([matterId, date]) =>
    buildHearing({ matterId, localDateTime: `${date}T10:00` }),
  ),
});

test('orders upcoming matters soonest first and earlier matters newest first', async () => {
  await renderApp({
    tables: buildTablesWithDates({
      M4: '2027-01-05',
      M2: '2027-05-04',
      M3: '2027-02-02',
      M1: '2027-04-13',
    }),
  });

  expect(listTexts(/^(M\d|Later|Earlier)$/)).toEqual(['M1', 'Later', 'M2', 'Earlier', 'M3', 'M4']);
});

test('updates the countdown each minute without SQL', async () => {
  const phone = await renderApp({
    tables: buildMatterTables(),
    now: toSydneyInstant('2027-04-13T04:39'),
  });
  const getAllAsync = jest.spyOn(phone.connection, 'getAllAsync');

  await simulateEvent(() => phone.clock.advanceTime(MINUTE_MS));

  expect(screen.getByLabelText('5 hours 20 minutes')).toHaveTextContent('5 h 20 m');
  expect(getAllAsync).not.toHaveBeenCalled();
});

test('moves a matter to Earlier when its hearing turns Past', async () => {
  const phone = await renderApp({
    tables: buildMatterTables(),
    now: toSydneyInstant('2027-04-13T10:59'),
  });

  await simulateEvent(() => phone.clock.advanceTime(MINUTE_MS));

  expect(listTexts(/^(Next court date|Earlier|Past)$/)).toEqual(['Earlier', 'Past']);
});

test('shows the following hearing after weeks in the background', async () => {
  const hearings = ['2027-03-16T10:00', '2027-03-30T10:00', '2027-04-27T10:00'].map(
    (localDateTime) => buildHearing({ localDateTime }),
  );
  const phone = await renderApp({ tables: buildMatterTables({ hearings }) });

  await suspendApp(phone, 40 * DAY_MS);

  expect(screen.getByText('14 days')).toBeVisible();
});

test('names the court zone after the phone changes zone', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  phone.clock.timeZone = 'Australia/Perth';
  await suspendApp(phone);

  expect(screen.getByText('Tue 13 April, 10:00 am Sydney time')).toBeVisible();
});

test('offers to add a date after the last hearing is deleted', async () => {
  await renderApp({ tables: buildMatterTables() });

  await openMatter('Hearings', 'Next', 'Delete', 'Delete', 'Back', 'Back');

  expect(screen.getByText('Criminal · No court date')).toBeVisible();
  expect(getControl(/^Add a court date/)).toBeVisible();
});

test('keeps a matter when its deletion is cancelled', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await openMatter('Matter options', 'Delete', 'Cancel');

  expect(listRows(phone, 'matters')).toHaveLength(1);
});

describe('archiving', () => {
  const ARCHIVED_TABLES = buildMatterTables({ matters: [buildMatter({ archived: true })] });

  test('names the upcoming date first', async () => {
    await renderApp({ tables: buildMatterTables() });

    await openMatter('Matter options', 'Archive');

    expect(screen.getByText(/You still have court on Tue 13 April/)).toBeVisible();
  });

  test('cancels the reminders', async () => {
    const phone = await renderApp({ tables: buildMatterTables() });

    await openMatter('Matter options', 'Archive', 'Archive');

    expect(phone.scheduler.listed).toEqual([]);
  });

  test('is reversed by Unarchive, reminders included', async () => {
    const phone = await renderApp({ tables: ARCHIVED_TABLES });

    await pressControls('Archived', /^Unarchive/, 'Go to Matters');

    expect(screen.getByText('Station Street charge')).toBeVisible();
    expect(phone.scheduler.listArmedReminders()).toHaveLength(4);
  });

  test('is reversed by adding a future hearing', async () => {
    const phone = await renderApp({ tables: ARCHIVED_TABLES });

    await pressControls('Archived');
    await openMatter('Hearings', 'Add hearing');
    await pickValue('Date', '2027-06-01');
    await pressControls('9:30 am', 'Save');

    expect(phone.scheduler.listArmedReminders()).toHaveLength(8);
  });
});
