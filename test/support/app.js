import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DateTime } from 'luxon';
import App from '../../App';
import { createPhone } from './phone';

const CONTROL_ROLE = /^(button|tab|radio|checkbox|switch)$/;
const SETTLE_ROUND_COUNT = 5;
const SETTLE_STEP_MS = 10;

let tapCount = 0;

/** Returns the number of taps since the app was launched. */
export const getTapCount = () => tapCount;

export const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Runs pending promises and short timers, and the renders and queries that follow from them. */
export const settleApp = async () => {
  for (let round = 0; round < SETTLE_ROUND_COUNT; round += 1) await advanceTimers(SETTLE_STEP_MS);
};

/** Runs `callback`, which changes a fake that the app observes, and settles the app. */
export const simulateEvent = async (callback) => {
  await act(async () => callback());
  await settleApp();
};

export const launchApp = async (phone) => {
  tapCount = 0;
  render(<App adapters={phone} />);
  await settleApp();
  return phone;
};

/** Launches the app on a new phone. `options` are those of createPhone. */
export const renderApp = async (options) => launchApp(await createPhone(options));

export const restartApp = async (phone) => {
  screen.unmount();
  jest.clearAllTimers();
  await launchApp(phone);
};

/** A dropdown contains its options, so the last match is the innermost control. */
export const getControl = (name) => screen.getAllByRole(CONTROL_ROLE, { name }).at(-1);

export const queryControl = (name) => screen.queryByRole(CONTROL_ROLE, { name });

/** Presses the control with each accessible name in turn. */
export const pressControls = async (...names) => {
  for (const name of names) {
    tapCount += 1;
    fireEvent.press(getControl(name));
    await settleApp();
  }
};

/** Types `text` into a field. It counts as a tap unless the field takes focus by itself. */
export const typeText = async (label, text) => {
  const input = screen.getByLabelText(label);
  if (!input.props.autoFocus) tapCount += 1;
  fireEvent.changeText(input, text);
  await settleApp();
};

/** Chooses an ISO date or time in the picker of the field `label`. */
export const pickValue = async (label, isoValue) => {
  await pressControls(new RegExp(`^${label},`));
  const picker = screen.getByTestId('dateTimePicker');
  // One tap chooses the value and one confirms it.
  tapCount += 2;
  fireEvent(
    picker,
    'confirm',
    DateTime.fromISO(isoValue, { zone: picker.props.timeZone }).toMillis(),
  );
  await settleApp();
};

export const selectOption = (label, optionName) =>
  pressControls(new RegExp(`^${label},`), optionName);

/** Opens Add matter from Home and fills in its required fields. */
export const fillMatterForm = async ({
  title = 'Speeding fine',
  matterType = 'Traffic',
  date = '2027-04-13',
  courthouse = 'Penrith Local Court',
} = {}) => {
  await pressControls('Add matter');
  await typeText('Title', title);
  await selectOption('Matter type', matterType);
  await pickValue('Date', date);
  await pressControls('10:00 am');
  await typeText('Courthouse', courthouse);
};

/** Opens the default matter from Home, then presses `names`. */
export const openMatter = (...names) => pressControls('Station Street charge', ...names);

/** Sends the app to the background for `durationMs` and brings it back. */
export const suspendApp = async (phone, durationMs = 0) => {
  await simulateEvent(() => phone.appState.setValue('background'));
  await simulateEvent(() => {
    phone.clock.advanceTime(durationMs);
    phone.scheduler.deliverDueReminders();
    phone.appState.setValue('active');
  });
};

/** Waits for work that needs real time, such as compression, until no control is busy. */
export const waitUntilIdle = async () => {
  while (screen.queryByRole('button', { busy: true })) {
    await act(() => new Promise((resolve) => setImmediate(resolve)));
    await advanceTimers(0);
  }
  await settleApp();
};

const getTextContent = (node) =>
  typeof node === 'string' ? node : node.children.map(getTextContent).join('');

export const listTexts = (pattern) =>
  screen.getAllByText(pattern).map((element) => getTextContent(element).replaceAll('\u00A0', ' '));
