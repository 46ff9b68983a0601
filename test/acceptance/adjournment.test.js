import { screen } from '@testing-library/react-native';
import { buildHearing, buildMatter, buildPrepItem, toSydneyInstant } from '../fakes/records';
import {
  getControl,
  getTapCount,
  listTexts,
  openMatter,
  pickValue,
  pressControls,
  queryControl,
  renderApp,
  restartApp,
  suspendApp,
  typeText,
} from '../support/app';
import { buildMatterTables, listArmedValues, listRows } from '../support/phone';

const PROMPT = 'What happened at court?';
const SAVE = 'Save and set reminders';

const renderAfterCourt = (tables, options) =>
  renderApp({
    tables: buildMatterTables(tables),
    now: toSydneyInstant('2027-04-13T14:00'),
    ...options,
  });

const fillAdjournment = async (date) => {
  await pressControls(PROMPT, 'Adjourned');
  await pickValue('Date', date);
  await pressControls('9:30 am');
};

test('an adjournment takes 7 taps from Home', async () => {
  const phone = await renderAfterCourt();

  await fillAdjournment('2027-05-25');
  await pressControls(SAVE);

  expect(phone.scheduler.listArmedReminders()).toHaveLength(4);
  expect(getTapCount()).toBe(7);
});

test('after four adjournments there are five hearings and only the last has reminders', async () => {
  const phone = await renderAfterCourt();
  let courtDate = '2027-04-13';

  for (const nextDate of ['2027-05-25', '2027-07-06', '2027-08-17', '2027-10-12']) {
    await suspendApp(phone, toSydneyInstant(`${courtDate}T14:00`) - phone.clock.getNow());
    await fillAdjournment(nextDate);
    await pressControls(SAVE);
    courtDate = nextDate;
  }
  await openMatter('Hearings');

  expect(listTexts(/^(Tue |Today$)/)).toEqual([
    'Tue 12 October, 9:30 am',
    'Today',
    'Tue 6 July',
    'Tue 25 May',
    'Tue 13 April',
  ]);
  expect(listArmedValues(phone, 'hearingId')).toEqual(
    Array(4).fill(listRows(phone, 'hearings')[4].id),
  );
});

test('the courthouse and zone carry over', async () => {
  const phone = await renderAfterCourt({}, { timeZone: 'Australia/Perth' });

  await fillAdjournment('2027-05-25');
  await pressControls(SAVE);

  expect(listRows(phone, 'hearings')[1]).toMatchObject({
    courthouse: 'Parramatta Local Court',
    startsAt: toSydneyInstant('2027-05-25T09:30'),
  });
});

test("a different courthouse does not keep the old one's address", async () => {
  const phone = await renderAfterCourt({
    hearings: [buildHearing({ address: '12 George Street' })],
  });

  await fillAdjournment('2027-05-25');
  await typeText('Courthouse', 'Penrith Local Court');
  await pressControls(SAVE);

  expect(listRows(phone, 'hearings')[1].address).toBeNull();
});

test('the time must be chosen afresh', async () => {
  await renderAfterCourt();

  await pressControls(PROMPT, 'Adjourned');
  await pickValue('Date', '2027-05-25');
  await pressControls(SAVE);

  expect(screen.getByText('Choose the time')).toBeVisible();
});

test('the next date must be after the hearing that was adjourned', async () => {
  await renderAfterCourt();

  await fillAdjournment('2027-03-25');
  await pressControls(SAVE);

  expect(screen.getByText('Choose a date after the last hearing')).toBeVisible();
});

test('a date that is already saved is not added twice', async () => {
  const phone = await renderAfterCourt({
    hearings: [buildHearing(), buildHearing({ localDateTime: '2027-05-25T09:30' })],
  });

  await pressControls(PROMPT, 'Adjourned', "It's the date I already saved", SAVE);

  expect(listRows(phone, 'hearings').map(({ outcomeType }) => outcomeType)).toEqual([
    'adjourned',
    null,
  ]);
});

test('only the bring list is unchecked', async () => {
  const phone = await renderAfterCourt({
    prepItems: ['bring', 'todo'].map((kind) => buildPrepItem({ kind, done: true })),
  });

  await fillAdjournment('2027-05-25');
  await pressControls(/^Untick my list/, SAVE);

  expect(listRows(phone, 'prepItems').map(({ done }) => done)).toEqual([0, 1]);
});

test('changed bail leads to the bail form', async () => {
  await renderAfterCourt();

  await fillAdjournment('2027-05-25');
  await pressControls('Did your bail change?', SAVE);

  expect(getControl(/^Bail status/)).toBeVisible();
});

test('Finished offers to archive', async () => {
  const phone = await renderAfterCourt();

  await pressControls(PROMPT, 'Finished', 'Save', 'Archive');

  expect(listRows(phone, 'matters')[0].archived).toBe(1);
});

test('a finished matter needs no court date', async () => {
  await renderAfterCourt();

  await pressControls(PROMPT, 'Finished', 'Save', 'Not now');

  expect(queryControl(/^(Needs a court date|What happened)/)).toBeNull();
});

test('I missed it leads to the guidance and the phone numbers', async () => {
  await renderAfterCourt({ hearings: [buildHearing({ courtPhone: '5550 0100' })] });

  await pressControls(PROMPT, 'I missed it', 'Save and see what to do');

  expect(listTexts(/^If /)[0]).toBe('If you missed it');
  expect(getControl('Call Parramatta Local Court, 5550 0100')).toBeVisible();
});

test.each(['missed', 'awaitingDate', 'other'])(
  'the outcome %s keeps a "Needs a court date" prompt',
  async (outcomeType) => {
    await renderAfterCourt({ hearings: [buildHearing({ outcomeType })] });

    await pressControls('Needs a court date');

    expect(screen.getByRole('heading', { name: 'Add hearing' })).toBeVisible();
  },
);

test('several prompts collapse into one row', async () => {
  await renderAfterCourt({
    matters: [buildMatter(), buildMatter({ id: 'other', title: 'Bond claim' })],
  });

  expect(getControl('Needs an update')).toHaveTextContent(/2 matters/);
  expect(queryControl(PROMPT)).toBeNull();
});

test('the timeline stores an outcomeType beside the free text', async () => {
  const phone = await renderAfterCourt();

  await pressControls('Past', 'Hearings', 'Add what happened', 'Waiting for a new date');
  await typeText('Note', 'A letter is coming');
  await pressControls('Save');

  expect(listRows(phone, 'hearings')).toMatchObject([
    { outcomeType: 'awaitingDate', outcome: 'A letter is coming' },
  ]);
});

describe('the offer of an outcome prompt', () => {
  test('schedules it for 5 pm in one tap', async () => {
    const phone = await renderApp({ tables: buildMatterTables() });

    await openMatter('Remind me');

    expect(listArmedValues(phone, 'fireAt').at(-1)).toBe(toSydneyInstant('2027-04-13T17:00'));
  });

  test('does not return after it is declined', async () => {
    const phone = await renderApp({ tables: buildMatterTables() });
    await openMatter('No thanks');

    await restartApp(phone);
    await openMatter();

    expect(queryControl('Remind me')).toBeNull();
  });
});
