import { screen } from '@testing-library/react-native';
import { listTexts, pressControls, renderApp, typeText } from '../support/app';

test.each([
  'What to wear',
  'What to bring',
  'What to expect on the day',
  'Late, sick or missed court',
  'Getting an interpreter',
  'Staying safe at court',
])('"%s" ends with the notice', async (title) => {
  await renderApp();

  await pressControls('Guidance', title);

  expect(listTexts(/./).at(-1)).toMatch(/Australian courts, and courts differ.*not legal advice/);
});

test('the glossary search ignores case and surrounding spaces', async () => {
  await renderApp();
  await pressControls('Guidance', 'Court words explained');

  await typeText('Search court words', ' SURETY ');

  expect(screen.getByText('Surety')).toBeVisible();
  expect(screen.queryByText('Acquittal')).toBeNull();
});

test('the glossary search also matches meanings', async () => {
  await renderApp();
  await pressControls('Guidance', 'Court words explained');

  await typeText('Search court words', 'AVO');

  expect(screen.getByText('Protection order')).toBeVisible();
});

test('a help line opens the dialer', async () => {
  const phone = await renderApp();

  await pressControls('Guidance', 'Help lines', /^Call LawAccess NSW/);

  expect(phone.linking.openUrl).toHaveBeenCalledWith('tel:1300888529');
});
