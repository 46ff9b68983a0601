import { screen } from '@testing-library/react-native';
import { buildBail, buildCharge, buildContact, buildMatter } from '../fakes/records';
import {
  listTexts,
  openMatter,
  pressControls,
  renderApp,
  restartApp,
  typeText,
} from '../support/app';
import { buildMatterTables, injectFailure, listRows } from '../support/phone';

const CHARGES = ['Charge A', 'Charge B', 'Charge C'].map((description, position) =>
  buildCharge({ description, position }),
);

const openCaseFile = async (tables) => {
  const phone = await renderApp({ tables: buildMatterTables(tables) });
  await openMatter('File');
  return phone;
};

test.each([
  ['Move up', ['Charge B', 'Charge A', 'Charge C']],
  ['Move down', ['Charge A', 'Charge C', 'Charge B']],
])('%s reorders a charge across a restart', async (action, expectedOrder) => {
  const phone = await openCaseFile({ charges: CHARGES });

  await pressControls('Options for Charge B', action);
  await restartApp(phone);
  await openMatter('File');

  expect(listTexts(/^Charge \w$/)).toEqual(expectedOrder);
});

test('an edited charge keeps its position', async () => {
  await openCaseFile({ charges: CHARGES });

  await pressControls('Options for Charge B', 'Edit');
  await typeText('Charge', 'Charge X');
  await pressControls('Save');

  expect(listTexts(/^Charge \w$/)).toEqual(['Charge A', 'Charge X', 'Charge C']);
});

test('a charge is deleted after a confirmation that names it', async () => {
  await openCaseFile({ charges: CHARGES });

  await pressControls('Options for Charge B', 'Delete');
  expect(screen.getByText('Delete “Charge B”?')).toBeVisible();

  await pressControls('Delete');
  expect(listTexts(/^Charge \w$/)).toEqual(['Charge A', 'Charge C']);
});

test('SQL in a charge is stored as text', async () => {
  const phone = await openCaseFile();

  await pressControls('Add charge');
  await typeText('Charge', "'); DROP TABLE charges; --");
  await pressControls('Save');

  expect(listRows(phone, 'charges')[0].description).toBe("'); DROP TABLE charges; --");
});

test('a changed sheet asks before it closes', async () => {
  await openCaseFile();
  await pressControls('Add charge');
  await typeText('Charge', 'Unfinished');

  await pressControls('Close', 'Keep editing');

  expect(screen.getByLabelText('Charge')).toHaveDisplayValue('Unfinished');
});

test('a pasted phone number is normalized', async () => {
  const phone = await openCaseFile();

  await pressControls('Add prosecutor');
  await typeText('Phone', '\u202A+61\u00A02\u00A05550\u20110142\u202C');
  await pressControls('Save', 'Call +61 2 5550-0142');

  expect(phone.linking.openUrl).toHaveBeenCalledWith('tel:+61255500142');
});

test('an edited contact keeps its id', async () => {
  const phone = await openCaseFile({ contacts: [buildContact({ id: 'contact-1' })] });

  await pressControls('Edit lawyer');
  await typeText('Firm', 'Legal Aid');
  await pressControls('Save');

  expect(listRows(phone, 'contacts')).toMatchObject([
    { id: 'contact-1', organisation: 'Legal Aid' },
  ]);
});

test('a contact with no details is refused', async () => {
  await openCaseFile();

  await pressControls('Add lawyer', 'Save');

  expect(screen.getByText('Enter a name or another detail')).toBeVisible();
});

test('a contact can be deleted', async () => {
  await openCaseFile({ contacts: [buildContact()] });

  await pressControls('Edit lawyer', 'Delete lawyer', 'Delete');

  expect(screen.getByText('No lawyer added')).toBeVisible();
});

test('an e-mail address opens the mail app', async () => {
  const phone = await openCaseFile({ contacts: [buildContact({ email: 'lawyer@example.org' })] });

  await pressControls('E-mail lawyer@example.org');

  expect(phone.linking.openUrl).toHaveBeenCalledWith('mailto:lawyer@example.org');
});

test('a number that no app can open is shown as selectable text', async () => {
  const phone = await openCaseFile({ contacts: [buildContact()] });
  injectFailure(phone.linking, 'openUrl');

  await pressControls('Call (02) 5550 0142');

  expect(screen.getByText('No app here can call this number')).toBeVisible();
  expect(screen.getByText('(02) 5550 0142')).toHaveProp('selectable', true);
});

test.each(['family', 'civil'])(
  'empty Charges and Bail go last in a %s matter',
  async (matterType) => {
    await openCaseFile({ matters: [buildMatter({ matterType })] });

    expect(listTexts(/^(Charges|Bail|Lawyer|Notes and next steps)$/)).toEqual([
      'Lawyer',
      'Notes and next steps',
      'Charges',
      'Bail',
    ]);
  },
);

test('the File tile follows a change', async () => {
  await openCaseFile({ charges: CHARGES, bailInfo: [buildBail()] });

  await pressControls('Options for Charge A', 'Delete', 'Delete', 'Back');

  expect(screen.getByText('2 charges · On bail')).toBeVisible();
});
