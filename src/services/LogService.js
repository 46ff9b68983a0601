import { Mutex } from 'async-mutex';

const LOG_KEY = 'log';
const MAX_ENTRY_COUNT = 100;

/** A bounded local error log. It omits error messages, which can quote the user's text. */
class LogService {
  mutex = new Mutex();

  constructor({ keyValueStore, clock }) {
    this.keyValueStore = keyValueStore;
    this.clock = clock;
  }

  async listEntries() {
    return JSON.parse(await this.keyValueStore.getItem(LOG_KEY)) ?? [];
  }

  /** Never rejects: a logging failure must not replace the error that the caller is handling. */
  logError(operation, error) {
    const entry = {
      loggedAt: this.clock.getNow(),
      operation,
      name: error?.name,
      code: error?.code,
    };
    return this.mutex
      .runExclusive(async () => {
        const entries = [...(await this.listEntries()), entry].slice(-MAX_ENTRY_COUNT);
        await this.keyValueStore.setItem(LOG_KEY, JSON.stringify(entries));
      })
      .catch(() => {});
  }

  clearLog() {
    return this.mutex.runExclusive(() => this.keyValueStore.removeItem(LOG_KEY));
  }
}

export default LogService;
