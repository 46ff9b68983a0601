import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { openURL } from 'expo-linking';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import deviceCalendar from '../../src/adapters/deviceCalendar';
import linking from '../../src/adapters/linking';
import printer from '../../src/adapters/printer';
import sharing from '../../src/adapters/sharing';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'done' })),
  requestCalendarPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({})),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const IS_IOS = Platform.OS === 'ios';
const EVENT = { title: 'Appointment', startsAt: 1000, endsAt: 2000 };

test('the calendar editor receives Date objects', async () => {
  await deviceCalendar.openEventEditor(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    title: 'Appointment',
    startDate: new Date(1000),
    endDate: new Date(2000),
  });
});

test.each([
  ['16.7', IS_IOS ? 1 : 0],
  ['17.0', 0],
])('system version %s requests calendar permission %i times', async (version, expectedCount) => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

  await deviceCalendar.openEventEditor(EVENT);

  expect(requestCalendarPermissionsAsync).toHaveBeenCalledTimes(expectedCount);
});

test('directions escape the destination', async () => {
  await linking.openDirections('A & B #1');

  expect(openURL).toHaveBeenCalledWith(
    `${IS_IOS ? 'maps://?daddr=' : 'geo:0,0?q='}A%20%26%20B%20%231`,
  );
});

test('the PDF is rendered on A4', async () => {
  await printer.renderPdf('<p>');

  expect(printToFileAsync.mock.lastCall[0]).toMatchObject({ html: '<p>', width: 595, height: 842 });
});

test.each([
  ['ERR_PRINT_INCOMPLETE', 'fulfilled'],
  ['ERR_PRINTING_JOB_FAILED', 'rejected'],
])('printing that ends with %s is %s', async (code, status) => {
  printAsync.mockRejectedValue({ code });

  expect(await Promise.allSettled([printer.printPdf('file:///a.pdf')])).toMatchObject([{ status }]);
});

test('a shared file carries its MIME type', async () => {
  await sharing.shareFile('file:///a.pdf', 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith('file:///a.pdf', { mimeType: 'application/pdf' });
});

test('a dismissed text share is cancelled', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  expect(await sharing.shareText('Text')).toEqual({ isCancelled: true });
});
