import { MINUTE_MS } from '../constants/time';
import ObservableValue from '../utils/ObservableValue';

const LOCK_TIMEOUT_MS = MINUTE_MS;

class AppLockService {
  backgroundedAt = null;
  isAuthenticating = false;

  /** The settings must be loaded, because a cold start with appLock on begins locked. */
  constructor({ authenticator, appState, settingsService, logService, clock }) {
    this.authenticator = authenticator;
    this.appState = appState;
    this.settingsService = settingsService;
    this.logService = logService;
    this.clock = clock;
    this.isLocked = new ObservableValue(this.isLockEnabled());
  }

  isLockEnabled() {
    return this.settingsService.getSettings().appLock;
  }

  /** Starts the timeout on 'background' only, since iOS is 'inactive' during a Face ID prompt. */
  updateLockState() {
    const appState = this.appState.getValue();
    if (appState === 'background') this.backgroundedAt ??= this.clock.getNow();
    if (appState !== 'active' || this.backgroundedAt === null) return;

    const elapsedMs = this.clock.getNow() - this.backgroundedAt;
    this.backgroundedAt = null;
    const hasExpired = elapsedMs >= LOCK_TIMEOUT_MS || elapsedMs < 0;
    if (hasExpired && this.isLockEnabled()) this.isLocked.setValue(true);
  }

  /** Resolves to 'success', which also unlocks the app, 'cancelled', 'failed' or 'notEnrolled'. */
  async authenticateUser(promptMessage) {
    if (this.isAuthenticating) return 'cancelled';
    this.isAuthenticating = true;
    try {
      if (!(await this.authenticator.isEnrolled())) return 'notEnrolled';
      const result = await this.authenticator.authenticateUser(promptMessage);
      if (result === 'success') this.unlockApp();
      return result;
    } catch (error) {
      await this.logService.logError('authenticateUser', error);
      return 'failed';
    } finally {
      this.isAuthenticating = false;
    }
  }

  unlockApp() {
    // Android's PIN screen backgrounds the app, and that time must not lock it again.
    this.backgroundedAt = null;
    this.isLocked.setValue(false);
  }

  /** Resolves to whether a protected action may proceed. It prompts only while the lock is on. */
  async authorizeAction(promptMessage) {
    if (!this.isLockEnabled()) return true;
    return ['success', 'notEnrolled'].includes(await this.authenticateUser(promptMessage));
  }

  /** Resolves to the authentication result. With nothing enrolled, the lock can only turn off. */
  async setLockEnabled(appLock) {
    const result = await this.authenticateUser(appLock ? 'Turn on app lock' : 'Turn off app lock');
    if (result !== 'success' && (result !== 'notEnrolled' || appLock)) return result;
    await this.settingsService.updateSettings({ appLock });
    return 'success';
  }
}

export default AppLockService;
