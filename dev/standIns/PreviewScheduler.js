import FakeScheduler from '../../test/fakes/FakeScheduler';
import { phoneState, updatePhoneState } from '../phoneState';

const DELIVERY_INTERVAL_MS = 500;

/** The fake scheduler, kept in phoneState and delivering each reminder when it falls due. */
class PreviewScheduler extends FakeScheduler {
  constructor(clock) {
    super({ clock, platform: 'ios' });
    Object.assign(this, phoneState.getValue().reminders);
    setInterval(() => this.deliverDueReminders(), DELIVERY_INTERVAL_MS);
  }

  async getPermissionStatus() {
    return phoneState.getValue().notificationPermission;
  }

  async requestPermission() {
    if ((await this.getPermissionStatus()) === 'undetermined') {
      updatePhoneState({ notificationPermission: 'granted' });
    }
  }

  updateState(changes) {
    super.updateState(changes);
    updatePhoneState({
      reminders: { listed: this.listed, armedIds: this.armedIds, delivered: this.delivered },
    });
  }
}

export default PreviewScheduler;
