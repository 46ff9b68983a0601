import { screen } from '@testing-library/react-native';
import { buildBail, buildHearing } from '../fakes/records';
import { openMatter, pickValue, pressControls, renderApp, selectOption } from '../support/app';
import { buildMatterTables, listArmedValues } from '../support/phone';

const renderWithBail = (bail, hearings = []) =>
  renderApp({ tables: buildMatterTables({ hearings, bailInfo: [buildBail(bail)] }) });

test('chosen weekdays become weekly triggers at 8 am', async () => {
  const phone = await renderWithBail();

  await openMatter('File', 'Edit bail', 'Friday', 'Monday', 'Save');

  expect(listArmedValues(phone, 'weekly')).toEqual([
    { weekday: 1, time: '08:00' },
    { weekday: 5, time: '08:00' },
  ]);
});

test('a changed time replaces the trigger', async () => {
  const phone = await renderWithBail({ reportingWeekdays: [7] });

  await openMatter('File', 'Edit bail');
  await pickValue('Remind me at', '17:15');
  await pressControls('Save');

  expect(listArmedValues(phone, 'weekly')).toEqual([{ weekday: 7, time: '17:15' }]);
});

test('free text with no weekdays shows "No reminder set"', async () => {
  await renderWithBail({ reportingDays: 'Mondays' });

  await openMatter('File');

  expect(screen.getByText('No reminder set')).toBeVisible();
});

test('another status stops the reminders only after a confirmation', async () => {
  const phone = await renderWithBail({ reportingWeekdays: [1] });
  await openMatter('File', 'Edit bail');
  await selectOption('Bail status', 'Bail dispensed');

  await pressControls('Save');
  expect(phone.scheduler.listed).toHaveLength(1);

  await pressControls('Stop reminders');
  expect(phone.scheduler.listed).toEqual([]);
});

test('archiving says that the reminders will stop before it stops them', async () => {
  const phone = await renderWithBail({ reportingWeekdays: [1] });

  await openMatter('Matter options', 'Archive');
  expect(screen.getByText(/Your bail reporting reminders will stop/)).toBeVisible();

  await pressControls('Archive');
  expect(phone.scheduler.listed).toEqual([]);
});

test('daily reporting does not displace the reminders of a hearing nine months away', async () => {
  const phone = await renderWithBail({ reportingWeekdays: [1, 2, 3, 4, 5, 6, 7] }, [
    buildHearing({ localDateTime: '2027-12-06T10:00' }),
  ]);

  expect(listArmedValues(phone, 'offsetKey')).toEqual([
    ...Array(7).fill('reporting'),
    'month',
    'week',
    'day',
    'hour',
  ]);
});
