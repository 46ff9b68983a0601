import { fireEvent } from '@testing-library/react-native';
import {
  fillMatterForm,
  getControl,
  openMatter,
  pressControls,
  renderApp,
  settleApp,
} from '../support/app';
import { buildMatterTables } from '../support/phone';

test('a field error is announced', async () => {
  const phone = await renderApp();

  await pressControls('Add matter', 'Save');

  expect(phone.accessibility.announceMessage).toHaveBeenCalledWith('Enter the courthouse');
});

test('a save is announced', async () => {
  const phone = await renderApp();

  await fillMatterForm();
  await pressControls('Save');

  expect(phone.accessibility.announceMessage).toHaveBeenLastCalledWith('Saved');
});

test('focus moves to the title of a sheet', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });

  await openMatter('Documents', 'Add document');

  expect(phone.accessibility.moveFocus.mock.lastCall[0].props.children).toBe('Add a document');
});

test('focus returns to the control that opened a sheet', async () => {
  const phone = await renderApp({ tables: buildMatterTables() });
  await openMatter();
  const currentTarget = { name: 'menuButton' };
  fireEvent.press(getControl('Matter options'), { currentTarget });
  await settleApp();

  await pressControls('Close');

  expect(phone.accessibility.moveFocus).toHaveBeenLastCalledWith(currentTarget);
});
