import { DateTime } from 'luxon';
import { DAY_MS, HOUR_MS, MINUTE_MS, WEEKDAY_LABELS } from '../src/constants/time';
import { TIME_ZONE_REGIONS } from '../src/constants/timeZones';
import useObservableValue from '../src/hooks/useObservableValue';
import createServices from '../src/services/createServices';
import { phoneState, updatePhoneState } from './phoneState';

const CLOCK_STEPS = {
  '+1 min': MINUTE_MS,
  '+1 hour': HOUR_MS,
  '+1 day': DAY_MS,
  '+1 week': 7 * DAY_MS,
};

const listSelects = (state) => [
  {
    key: 'timeZone',
    label: 'Time zone',
    options: [...new Set([state.timeZone, ...Object.keys(TIME_ZONE_REGIONS)])],
  },
  {
    key: 'notificationPermission',
    label: 'Notifications',
    options: ['undetermined', 'granted', 'denied', 'channelBlocked'],
  },
  { key: 'cameraPermission', label: 'Camera and photos', options: ['granted', 'denied'] },
  { key: 'passcode', label: 'Passcode', options: ['set', 'none'] },
  { key: 'storage', label: 'Storage', options: ['working', 'slow', 'failing', 'emptied'] },
];

const ControlPanel = ({ adapters }) => {
  const { appState, clock, scheduler } = adapters;
  const state = useObservableValue(phoneState);
  const reminders = scheduler.listArmedReminders();
  const formatInstant = (instant) =>
    DateTime.fromMillis(instant, { zone: state.timeZone }).toFormat('ccc d LLL yyyy, h:mm a');

  // On a phone, each of these changes happens while the app is in the background.
  const applyInBackground = (changes) => {
    appState.setValue('background');
    updatePhoneState(changes);
    scheduler.deliverDueReminders();
    appState.setValue('active');
  };

  const handleReset = async () => {
    updatePhoneState({ storage: 'working' });
    await (await createServices(adapters)).dataResetService.deleteAllData();
    localStorage.clear();
    window.location.reload();
  };

  return (
    <aside className="system panel">
      <h1>Preview controls</h1>
      <div className="buttons">
        <button onClick={() => window.location.assign('?scenario=sample')}>Load sample data</button>
        <button onClick={handleReset}>Reset</button>
      </div>

      <h2>Clock: {formatInstant(clock.getNow())}</h2>
      <div className="buttons">
        {Object.entries(CLOCK_STEPS).map(([label, stepMs]) => (
          <button
            key={label}
            onClick={() => applyInBackground({ clockOffsetMs: state.clockOffsetMs + stepMs })}
          >
            {label}
          </button>
        ))}
        <button onClick={() => applyInBackground({ clockOffsetMs: 0 })}>Now</button>
      </div>

      <h2>Phone</h2>
      {listSelects(state).map(({ key, label, options }) => (
        <label key={key}>
          {label}
          <select
            value={state[key]}
            onChange={(event) => applyInBackground({ [key]: event.target.value })}
          >
            {options.map((option) => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}

      <h2>Pending reminders: {reminders.length}</h2>
      <ul>
        {reminders.map((reminder) => (
          <li key={reminder.id}>
            <span>
              <strong>
                {reminder.weekly
                  ? `Every ${WEEKDAY_LABELS[reminder.weekly.weekday]}, ${reminder.weekly.time}`
                  : formatInstant(reminder.fireAt)}
              </strong>
              {reminder.body || reminder.title}
            </span>
            <button onClick={() => scheduler.deliverReminder(reminder)}>Deliver</button>
          </li>
        ))}
      </ul>
    </aside>
  );
};

export default ControlPanel;
