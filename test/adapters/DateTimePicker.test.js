import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import DateTimePicker from '../../src/adapters/DateTimePicker';
import { toSydneyInstant } from '../fakes/records';
import { getControl, launchApp, pressControls, simulateEvent } from '../support/app';
import { createPhone } from '../support/phone';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const IS_IOS = Platform.OS === 'ios';

const getNativeProps = () =>
  (IS_IOS ? NativeDateTimePicker : DateTimePickerAndroid.open).mock.lastCall[0];

const emitValue = (instant) =>
  simulateEvent(() => getNativeProps().onValueChange({}, new Date(instant)));

beforeEach(async () => {
  await launchApp({ ...(await createPhone()), DateTimePicker });
  await pressControls('Add matter', /^Date,/);
});

test('a picked date is read in the zone that the picker was given', async () => {
  await emitValue(toSydneyInstant('2027-04-13T00:30'));
  if (IS_IOS) await pressControls('Done');

  expect(getNativeProps().timeZoneName).toBe('Australia/Sydney');
  expect(getControl('Date, Tue 13 Apr 2027')).toBeVisible();
});

test('the initial value can be accepted unchanged', async () => {
  await (IS_IOS ? pressControls('Done') : emitValue(getNativeProps().value));

  expect(getControl('Date, Thu 4 Mar 2027')).toBeVisible();
});

test('cancelling chooses nothing', async () => {
  await (IS_IOS ? pressControls('Close') : simulateEvent(getNativeProps().onDismiss));

  expect(getControl('Date, not chosen')).toBeVisible();
});
