import { screen } from '@testing-library/react-native';
import AppError from '../../src/domain/AppError';
import {
  buildBail,
  buildHearing,
  buildMatter,
  buildPrepItem,
  toSydneyInstant,
} from '../fakes/records';
import { getControl, listTexts, openMatter, pressControls, renderApp } from '../support/app';
import { buildMatterTables } from '../support/phone';

describe('the month view', () => {
  const listEventTitles = () => listTexts(/^(Court,|Report for|Collect)/);

  beforeEach(async () => {
    await renderApp({
      tables: {
        matters: [
          buildMatter(),
          buildMatter({ id: 'other', title: 'Bond claim' }),
          buildMatter({ id: 'archived', archived: true }),
        ],
        hearings: [
          buildHearing(),
          buildHearing({ matterId: 'other', localDateTime: '2027-03-31T14:00' }),
          buildHearing({ matterId: 'archived', localDateTime: '2027-03-17T11:00' }),
        ],
        bailInfo: [buildBail({ reportingWeekdays: [1] })],
        prepItems: [
          buildPrepItem({ kind: 'todo', text: 'Collect references', dueDate: '2027-03-12' }),
        ],
      },
    });
    await pressControls('Calendar');
  });

  test('lists the events of every active matter in date order', () => {
    expect(listEventTitles()).toEqual(['Report for bail', 'Collect references', 'Court, 2:00 pm']);
  });

  test('names the events of a day for screen readers', () => {
    expect(getControl('Wed 31 March 2027, court')).toBeVisible();
    expect(getControl('Mon 29 March 2027, something to do')).toBeVisible();
  });

  test('filters the agenda to a selected day', async () => {
    await pressControls(/^Mon 22 March/);

    expect(listEventTitles()).toEqual(['Report for bail']);
  });

  test('opens the matter of a hearing in the next month', async () => {
    await pressControls('Next month', 'Court, 10:00 am');

    expect(screen.getByRole('heading', { name: 'Station Street charge' })).toBeVisible();
  });
});

describe('a second copy of the date', () => {
  const ADD_TO_CALENDAR = ['Add to my calendar', 'Open calendar'];
  const MOVE_HEARING = ['Next', 'Edit', '2:00 pm', 'Save'];

  const openHearingMenu = async (matter) => {
    const phone = await renderApp({
      tables: buildMatterTables({ matters: [buildMatter(matter)] }),
    });
    await openMatter('Hearings', 'Next');
    return phone;
  };

  test('warns about syncing before it opens the calendar', async () => {
    const phone = await openHearingMenu();

    await pressControls('Add to my calendar');

    expect(screen.getByText(/^Calendars can sync/)).toBeVisible();
    expect(phone.deviceCalendar.openEventEditor).not.toHaveBeenCalled();
  });

  test('has the title, time and courthouse', async () => {
    const phone = await openHearingMenu();

    await pressControls(...ADD_TO_CALENDAR);

    expect(phone.deviceCalendar.openEventEditor.mock.lastCall[0]).toMatchObject({
      title: 'Court: Station Street charge',
      startsAt: toSydneyInstant('2027-04-13T10:00'),
      location: 'Parramatta Local Court',
    });
  });

  test('has a neutral title and no location or notes for a discreet matter', async () => {
    const phone = await openHearingMenu({ redactNotifications: true });

    await pressControls(...ADD_TO_CALENDAR);

    expect(phone.deviceCalendar.openEventEditor).toHaveBeenCalledWith({
      title: 'Appointment',
      startsAt: toSydneyInstant('2027-04-13T10:00'),
      endsAt: toSydneyInstant('2027-04-13T13:00'),
    });
  });

  test('explains a refused calendar permission', async () => {
    const phone = await openHearingMenu();
    phone.deviceCalendar.openEventEditor.mockRejectedValue(
      new AppError('permissionDenied', 'Permission is denied'),
    );

    await pressControls(...ADD_TO_CALENDAR);

    expect(screen.getByText("Duly isn't allowed to use your calendar.")).toBeOnTheScreen();
  });

  test('can be sent as text', async () => {
    const phone = await openHearingMenu();

    await pressControls('Send the date to someone');

    expect(phone.sharing.shareText).toHaveBeenCalledWith(
      'Court date: Station Street charge\nTue 13 April 2027, 10:00 am Sydney time\nParramatta Local Court',
    );
  });

  test.each([
    [ADD_TO_CALENDAR, 'Your calendar copy is out of date'],
    [['Send the date to someone'], 'The date you shared is out of date'],
  ])('made by %j is flagged when the hearing moves', async (controlNames, expectedText) => {
    await openHearingMenu();

    await pressControls(...controlNames, ...MOVE_HEARING);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test.each([[["I've fixed it"]], [['Add it again', 'Open calendar']]])(
    'is no longer flagged after %j',
    async (controlNames) => {
      await openHearingMenu();

      await pressControls(...ADD_TO_CALENDAR, ...MOVE_HEARING, ...controlNames);

      expect(screen.queryByText(/out of date/)).toBeNull();
    },
  );
});
