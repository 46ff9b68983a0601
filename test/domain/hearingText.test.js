import { Settings } from 'luxon';
import { formatHearingDateTime } from '../../src/domain/hearingText';
import { buildHearing, NOW, SYDNEY } from '../fakes/records';

const formatInZone = (localDateTime, deviceTimeZone) =>
  formatHearingDateTime(buildHearing({ localDateTime }), { now: NOW, deviceTimeZone });

afterEach(() => {
  Settings.defaultLocale = null;
});

test.each([
  ['2027-03-04T14:00', SYDNEY, 'Today, 2:00 pm'],
  ['2027-03-05T00:30', SYDNEY, 'Tomorrow, 12:30 am'],
  ['2028-01-04T09:30', SYDNEY, 'Tue 4 January 2028, 9:30 am'],
  ['2027-03-16T09:30', 'Australia/Brisbane', 'Tue 16 March, 9:30 am Sydney time'],
  ['2027-06-15T09:30', 'Australia/Brisbane', 'Tue 15 June, 9:30 am'],
])('%s in Sydney on a phone in %s reads "%s"', (localDateTime, deviceTimeZone, expected) => {
  expect(formatInZone(localDateTime, deviceTimeZone)).toBe(expected);
});

test.each(['ar-EG', 'th-TH-u-ca-buddhist', 'en-AU'])(
  'the locale %s does not change the format',
  (locale) => {
    Settings.defaultLocale = locale;

    expect(formatInZone('2028-09-05T14:00', SYDNEY)).toBe('Tue 5 September 2028, 2:00 pm');
  },
);
