import { screen } from '@testing-library/react-native';
import { buildDocument, buildPrepItem, toSydneyInstant } from '../fakes/records';
import {
  fillMatterForm,
  getControl,
  listTexts,
  openMatter,
  pickValue,
  pressControls,
  renderApp,
  restartApp,
  selectOption,
  typeText,
} from '../support/app';
import {
  buildMatterTables,
  createExternalFile,
  listArmedValues,
  listRows,
  readFixture,
} from '../support/phone';

const MEGABYTE = 1024 * 1024;

const importPaddedPdf = async (phone, sizeBytes) => {
  const bytes = Buffer.concat([readFixture('documents/brief.pdf')], sizeBytes);
  phone.filePicker.pickFiles.mockResolvedValue([createExternalFile('Brief.pdf', bytes)]);
  await openMatter('Documents', 'Add document', 'Choose from Files');
  await selectOption('Category', 'Police brief');
  await pressControls('Save');
};

test('check 1: an empty Home offers Add matter', async () => {
  await renderApp({ settings: { disclaimerAcceptedAt: null } });

  await pressControls('Continue');

  expect(screen.getByText('No matters yet')).toBeVisible();
  expect(getControl('Add matter')).toBeVisible();
});

test('check 2: a hearing 40 days ahead gets four reminders', async () => {
  const phone = await renderApp();

  await fillMatterForm({ date: '2027-04-13' });
  await pressControls('Save');

  expect(listArmedValues(phone, 'fireAt')).toEqual(
    ['2027-03-13T10:00', '2027-04-06T10:00', '2027-04-12T10:00', '2027-04-13T09:00'].map(
      toSydneyInstant,
    ),
  );
});

test('check 3: a hearing 3 days ahead gets only the day and hour reminders', async () => {
  const phone = await renderApp();

  await fillMatterForm({ date: '2027-03-07' });
  await pressControls('Save');

  expect(listArmedValues(phone, 'offsetKey')).toEqual(['day', 'hour']);
});

test('check 4: moving a hearing replaces its four reminders', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await openMatter('Hearings', 'Next', 'Edit');
  await pickValue('Date', '2027-04-14');
  await pressControls('Save');

  expect(listArmedValues(phone, 'fireAt')).toEqual(
    ['2027-03-14T10:00', '2027-04-07T10:00', '2027-04-13T10:00', '2027-04-14T09:00'].map(
      toSydneyInstant,
    ),
  );
});

test('check 5: switching off the month offset leaves three reminders', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await pressControls('Settings', '1 month before');

  expect(listArmedValues(phone, 'offsetKey')).toEqual(['week', 'day', 'hour']);
});

test('check 6: an empty courthouse blocks the save', async () => {
  const phone = await renderApp();

  await fillMatterForm({ courthouse: '' });
  await pressControls('Save');

  expect(screen.getByText('Enter the courthouse')).toBeVisible();
  expect(listRows(phone, 'matters')).toEqual([]);
});

test('check 7: the file persists after a restart and its phone number opens the dialer', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });
  await openMatter('File');
  for (const description of ['Damage property', 'Offensive conduct']) {
    await pressControls('Add charge');
    await typeText('Charge', description);
    await pressControls('Save');
  }
  await pressControls('Add bail');
  await selectOption('Bail status', 'On bail');
  await typeText('Conditions', 'Live at home');
  await pressControls('Save', 'Add lawyer');
  await typeText('Phone', '(02) 5550 0142');
  await pressControls('Save');

  await restartApp(phone);
  await openMatter('File', 'Call (02) 5550 0142');

  for (const text of ['Damage property', 'Offensive conduct', 'On bail', 'Live at home']) {
    expect(screen.getByText(text)).toBeVisible();
  }
  expect(phone.linking.openUrl).toHaveBeenCalledWith('tel:0255500142');
});

test('check 8: checking one of three items survives a restart', async () => {
  const prepItems = ['Notice', 'Receipt', 'Payslips'].map((text) => buildPrepItem({ text }));
  const phone = await renderApp({ tables: buildMatterTables({ prepItems }) });

  await openMatter('Preparation', 'Receipt');
  expect(screen.getByText('done 1 of 3')).toBeVisible();

  await restartApp(phone);
  await openMatter('Preparation');
  expect(screen.getByText('done 1 of 3')).toBeVisible();
  expect(getControl('Receipt')).toBeChecked();
});

test('check 9: a 2 MB PDF is listed and opens with no network', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await importPaddedPdf(phone, 2 * MEGABYTE);
  await pressControls('Police brief · 2.0 MB');

  expect(getControl('page 1 of 12')).toBeVisible();
});

test('check 10: a 30 MB file is refused and creates no record', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await importPaddedPdf(phone, 30 * MEGABYTE);

  expect(screen.getByText('File is larger than 25 MB')).toBeVisible();
  expect(listRows(phone, 'documents')).toEqual([]);
  expect(phone.fileSystem.listSandboxFiles()).toEqual([]);
});

test('check 11: deleting a matter removes its rows, files and notifications', async () => {
  const phone = await renderApp({ tables: buildMatterTables({ documents: [buildDocument()] }) });

  await openMatter('Matter options', 'Delete', 'Delete');

  expect(screen.getByText('No matters yet')).toBeVisible();
  expect([...listRows(phone, 'hearings'), ...listRows(phone, 'documents')]).toEqual([]);
  expect(phone.fileSystem.listSandboxFiles()).toEqual([]);
  expect(phone.scheduler.listed).toEqual([]);
});

test('check 12: Courtroom etiquette ends with the not-legal-advice notice', async () => {
  await renderApp();

  await pressControls('Guidance', 'Courtroom etiquette');

  expect(screen.getByRole('heading', { name: 'When you walk in' })).toBeVisible();
  expect(listTexts(/./).at(-1)).toContain('general information, not legal advice');
});
