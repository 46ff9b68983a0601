import { Mutex } from 'async-mutex';
import { DEFAULT_SETTINGS, parseSettings } from '../domain/settings';
import ObservableValue from '../utils/ObservableValue';

const SETTINGS_KEY = 'settings';

/** Holds the settings in memory. A change is published only after it is stored. */
class SettingsService {
  settings = new ObservableValue(DEFAULT_SETTINGS);
  mutex = new Mutex();

  constructor({ keyValueStore }) {
    this.keyValueStore = keyValueStore;
  }

  async loadSettings() {
    this.settings.setValue(parseSettings(await this.keyValueStore.getItem(SETTINGS_KEY)));
  }

  getSettings() {
    return this.settings.getValue();
  }

  /** Merges `changes` into the settings. `changes.offsetsEnabled` may be partial too. */
  updateSettings(changes) {
    return this.mutex.runExclusive(async () => {
      const current = this.getSettings();
      const offsetsEnabled = { ...current.offsetsEnabled, ...changes.offsetsEnabled };
      const updated = { ...current, ...changes, offsetsEnabled };
      await this.keyValueStore.setItem(SETTINGS_KEY, JSON.stringify(updated));
      this.settings.setValue(updated);
    });
  }

  resetSettings() {
    return this.mutex.runExclusive(async () => {
      await this.keyValueStore.removeItem(SETTINGS_KEY);
      this.settings.setValue(DEFAULT_SETTINGS);
    });
  }
}

export default SettingsService;
