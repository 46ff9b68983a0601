import { screen } from '@testing-library/react-native';
import {
  buildContact,
  buildHearing,
  buildPrepItem,
  buildScript,
  toSydneyInstant,
} from '../fakes/records';
import { listTexts, pressControls, queryControl, renderApp, simulateEvent } from '../support/app';
import { buildMatterTables } from '../support/phone';

const LINK = 'Court today, 9:30 am';

const TABLES = buildMatterTables({
  hearings: [
    buildHearing({
      localDateTime: '2027-04-13T09:30',
      courtroom: '1.2',
      address: '12 George Street',
      courtPhone: '5550 0100',
    }),
  ],
  contacts: [buildContact()],
  prepItems: [buildPrepItem(), buildPrepItem({ kind: 'question', text: 'Open question' })],
  scripts: [buildScript({ body: 'Your Honour' })],
});

const renderAt = (localDateTime) =>
  renderApp({ tables: TABLES, now: toSydneyInstant(localDateTime) });

test('at 2 pm a 9:30 matter is still at the top of Home', async () => {
  await renderAt('2027-04-13T14:00');

  expect(listTexts(/^(Court today|What happened|Earlier|Past)/)).toEqual([
    LINK,
    'What happened at court?',
    'Earlier',
    'Past',
  ]);
});

test.each([
  ['2027-04-12T23:59', '2027-04-13T00:00', true],
  ['2027-04-13T23:59', '2027-04-14T00:00', false],
])('from %s to %s the link becomes shown: %s', async (start, end, isShown) => {
  const phone = await renderAt(start);
  expect(queryControl(LINK) !== null).toBe(!isShown);

  await simulateEvent(() => phone.clock.setNow(toSydneyInstant(end)));

  expect(queryControl(LINK) !== null).toBe(isShown);
});

test('recording an outcome removes the link', async () => {
  await renderAt('2027-04-13T14:00');

  await pressControls('What happened at court?', 'Waiting for a new date', 'Save');

  expect(queryControl(LINK)).toBeNull();
});

describe('the Court day screen', () => {
  let phone;

  beforeEach(async () => {
    phone = await renderAt('2027-04-13T07:50');
    await pressControls(LINK);
  });

  test('shows the time, the room and the open questions', () => {
    for (const text of ['Today, 9:30 am', '1 h 40 m', /^Court 1\.2/, 'Open question']) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test('hands the courthouse to the maps app', async () => {
    await pressControls('Directions');

    expect(phone.linking.openDirections).toHaveBeenCalledWith(
      'Parramatta Local Court, 12 George Street',
    );
  });

  test.each([
    ['Call lawyer', 'tel:0255500142'],
    ['Call the court', 'tel:55500100'],
  ])('"%s" opens %s', async (controlName, url) => {
    await pressControls(controlName);

    expect(phone.linking.openUrl).toHaveBeenCalledWith(url);
  });

  test.each([
    ['Bail undertaking', 'done 1 of 1'],
    ['Read my script', 'Your Honour'],
    ['Running late or unwell?', /A call does not excuse you/],
  ])('"%s" shows %s', async (controlName, expectedText) => {
    await pressControls(controlName);

    expect(screen.getByText(expectedText)).toBeVisible();
  });
});
