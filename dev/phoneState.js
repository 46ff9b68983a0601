import ObservableValue from '../src/utils/ObservableValue';

const STORAGE_KEY = 'previewPhone';

const DEFAULT_STATE = {
  clockOffsetMs: 0,
  timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  notificationPermission: 'undetermined',
  cameraPermission: 'granted',
  passcode: 'set',
  storage: 'working',
  reminders: { listed: [], armedIds: [], delivered: [] },
};

/** The simulated phone. The stand-ins read it, the panel changes it, and it survives a reload. */
export const phoneState = new ObservableValue({
  ...DEFAULT_STATE,
  ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
});

export const updatePhoneState = (changes) => {
  phoneState.setValue({ ...phoneState.getValue(), ...changes });
  localStorage.setItem(STORAGE_KEY, JSON.stringify(phoneState.getValue()));
};

// For browser tests, which run at a width that has no panel.
window.previewPhone = { getState: phoneState.getValue, updateState: updatePhoneState };
