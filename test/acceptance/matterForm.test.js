import { fireEvent, screen } from '@testing-library/react-native';
import { buildHearing, toSydneyInstant } from '../fakes/records';
import {
  fillMatterForm,
  getControl,
  getTapCount,
  openMatter,
  pickValue,
  pressControls,
  renderApp,
  settleApp,
  typeText,
} from '../support/app';
import { buildMatterTables, injectFailure, listArmedValues, listRows } from '../support/phone';

const listHearingTimes = (phone) =>
  listRows(phone, 'hearings').map((hearing) => hearing.localDateTime);

describe('Add matter', () => {
  test('takes 9 taps from Home to four reminders', async () => {
    const phone = await renderApp();

    await fillMatterForm();
    await pressControls('Save');

    expect(phone.scheduler.listArmedReminders()).toHaveLength(4);
    expect(getTapCount()).toBe(9);
  });

  test('leads to Matter detail without waiting for the scheduler', async () => {
    const phone = await renderApp();
    phone.scheduler.scheduleReminder = () => new Promise(() => {});

    await fillMatterForm();
    await pressControls('Save');

    expect(getControl('Matter options')).toBeVisible();
    expect(screen.getByText('40 days')).toBeVisible();
  });

  test('reports every missing required field', async () => {
    await renderApp();

    await pressControls('Add matter', 'Save');

    for (const message of [
      'Enter a title',
      'Choose a matter type',
      'Choose the date',
      'Choose the time',
    ]) {
      expect(screen.getByText(message)).toBeVisible();
    }
  });

  test('keeps a title that is too long and names the limit', async () => {
    await renderApp();

    await fillMatterForm({ title: 'x'.repeat(81) });
    await pressControls('Save');

    expect(screen.getByText('Use 80 characters or fewer')).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(81));
  });

  test('creates one matter on a double tap', async () => {
    const phone = await renderApp();
    await fillMatterForm();
    const saveButton = getControl('Save');

    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
    await settleApp();

    expect(listRows(phone, 'matters')).toHaveLength(1);
  });

  test('keeps the input when the save fails', async () => {
    const phone = await renderApp();
    await fillMatterForm();
    injectFailure(phone.connection, 'runAsync');

    await pressControls('Save');

    expect(screen.getByText(/^Couldn't save/)).toBeVisible();
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Speeding fine');
  });

  test('keeps a changed form when the user declines to discard it', async () => {
    await renderApp();
    await fillMatterForm();

    await pressControls('Close', 'Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Speeding fine');
  });

  test('closes a changed form after Discard', async () => {
    await renderApp();
    await fillMatterForm();

    await pressControls('Close', 'Discard');

    expect(screen.getByText('No matters yet')).toBeVisible();
  });

  test('states the number of reminders before saving', async () => {
    await renderApp();

    await fillMatterForm({ date: '2027-03-16' });

    expect(screen.getByText('You will get 3 reminders')).toBeVisible();
  });

  test('saves no past hearing before it is confirmed', async () => {
    const phone = await renderApp();

    await fillMatterForm({ date: '2027-02-02' });
    await pressControls('Save');

    expect(screen.getByText('Record a past hearing?')).toBeVisible();
    expect(listRows(phone, 'matters')).toEqual([]);
  });

  test('schedules no reminder for a confirmed past hearing', async () => {
    const phone = await renderApp();

    await fillMatterForm({ date: '2027-02-02' });
    await pressControls('Save', 'Record it');

    expect(listHearingTimes(phone)).toEqual(['2027-02-02T10:00']);
    expect(phone.scheduler.listed).toEqual([]);
  });

  test('refuses a time that daylight saving skips', async () => {
    await renderApp();
    await fillMatterForm({ date: '2027-10-03' });

    await pickValue('Time', '02:30');
    await pressControls('Save');

    expect(screen.getByText(/^Clocks skip this time/)).toBeVisible();
  });

  test('notes a weekend without blocking the save', async () => {
    const phone = await renderApp();

    await fillMatterForm({ date: '2027-04-17' });
    expect(screen.getByText(/That is a Saturday/)).toBeVisible();

    await pressControls('Save');
    expect(listHearingTimes(phone)).toEqual(['2027-04-17T10:00']);
  });

  test.each([
    ['13:00', 1],
    ['13:01', 0],
  ])('with another hearing at %s, shows %i clash notes for 10:00', async (time, noteCount) => {
    await renderApp({
      tables: buildMatterTables({
        hearings: [buildHearing({ localDateTime: `2027-04-13T${time}` })],
      }),
    });

    await fillMatterForm({ date: '2027-04-13' });

    expect(screen.queryAllByText(/another hearing within 3 hours/)).toHaveLength(noteCount);
  });

  test('reminds by Sydney time for a Sydney hearing entered on a Perth phone', async () => {
    const phone = await renderApp({ timeZone: 'Australia/Perth' });

    await fillMatterForm();
    await pressControls('Change time zone', 'Sydney time', 'Save');

    expect(phone.scheduler.listArmedReminders().at(-1)).toMatchObject({
      fireAt: toSydneyInstant('2027-04-13T09:00'),
      body: 'Speeding fine – court in 1 hour: Tue 13 April, 10:00 am Sydney time, Penrith Local Court',
    });
  });

  test('fills in the details of a suggested courthouse', async () => {
    await renderApp({
      tables: buildMatterTables({ hearings: [buildHearing({ address: '12 George Street' })] }),
    });
    await pressControls('Add matter');

    await typeText('Courthouse', 'parra');
    await pressControls('Parramatta Local Court');

    expect(screen.getByLabelText('Address')).toHaveDisplayValue('12 George Street');
  });

  test('makes the reminders of a protection order discreet', async () => {
    const phone = await renderApp();

    await fillMatterForm({ matterType: 'Apprehended violence/Protection order' });
    await pressControls('Save');

    expect(phone.scheduler.listArmedReminders().at(-1)).toMatchObject({
      title: 'Reminder',
      body: 'You have something on in 1 hour',
    });
  });
});

describe('Edit matter', () => {
  const openEditForm = async (tables) => {
    const phone = await renderApp({ tables: buildMatterTables(tables) });
    await openMatter('Matter options', 'Edit');
    return phone;
  };

  test('reschedules the reminders with a new title', async () => {
    const phone = await openEditForm();

    await typeText('Title', 'Renamed');
    await pressControls('Save');

    expect(listArmedValues(phone, 'body')).toEqual(
      Array(4).fill(expect.stringMatching(/^Renamed –/)),
    );
  });

  test.each([
    [['Replace Tue 13 April'], ['2027-04-20T10:00']],
    [['Add another hearing', 'Change the time'], ['2027-04-13T10:00']],
    [
      ['Add another hearing', 'Yes, same time'],
      ['2027-04-13T10:00', '2027-04-20T10:00'],
    ],
    [['Cancel'], ['2027-04-13T10:00']],
  ])('applies the choices %j to a changed date', async (choices, expectedTimes) => {
    const phone = await openEditForm();

    await pickValue('Date', '2027-04-20');
    await pressControls('Save', ...choices);

    expect(listHearingTimes(phone)).toEqual(expectedTimes);
  });

  test('asks before moving a future hearing into the past', async () => {
    await openEditForm();

    await pickValue('Date', '2027-02-02');
    await pressControls('Save', /^Replace/);

    expect(screen.getByText('Record a past hearing?')).toBeVisible();
  });

  test('saves a matter that has no hearing', async () => {
    const phone = await openEditForm({ hearings: [] });

    await typeText('Reference', ' 2027/1 ');
    await pressControls('Save');

    expect(listRows(phone, 'matters')[0].reference).toBe('2027/1');
  });
});
