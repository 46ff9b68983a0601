const IOS_PENDING_LIMIT = 64;

/** An in-memory scheduler that reproduces how expo-notifications behaves on `platform`. */
class FakeScheduler {
  permission = 'granted';

  // Android's pending list is a file, separate from the alarms that deliver it.
  listed = [];
  armedIds = [];
  delivered = [];
  tappedReminder = null;
  tapListeners = new Set();

  constructor({ clock, platform }) {
    this.clock = clock;
    this.platform = platform;
  }

  async getPermissionStatus() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
  }

  async scheduleReminder(reminder) {
    const { id, fireAt, weekly } = reminder;
    if (!weekly && !Number.isFinite(fireAt)) throw new TypeError(`fireAt ${fireAt} is not finite`);
    const isPast = !weekly && fireAt <= this.clock.getNow();
    if (isPast && this.platform === 'ios') throw new Error(`fireAt ${fireAt} is in the past`);

    this.removeRequests([id]);
    if (isPast) return id;
    if (this.listed.length >= IOS_PENDING_LIMIT) {
      throw new Error(`Pending count exceeds ${IOS_PENDING_LIMIT}`);
    }
    this.updateState({ listed: [...this.listed, reminder], armedIds: [...this.armedIds, id] });
    return id;
  }

  async cancelReminders(ids) {
    this.removeRequests(ids);
  }

  async listPendingReminders() {
    return [...this.listed];
  }

  async listDeliveredReminders() {
    return [...this.delivered];
  }

  async dismissReminders(ids) {
    this.updateState({ delivered: this.delivered.filter(({ id }) => !ids.includes(id)) });
  }

  async clearReminders() {
    this.updateState({ listed: [], armedIds: [], delivered: [] });
  }

  consumeTappedReminder() {
    const reminder = this.tappedReminder;
    this.tappedReminder = null;
    return reminder;
  }

  addTapListener(listener) {
    this.tapListeners.add(listener);
    return () => {
      this.tapListeners.delete(listener);
    };
  }

  // The methods below simulate the operating system. They are not part of the adapter interface.

  updateState(changes) {
    Object.assign(this, changes);
  }

  removeRequests(ids) {
    this.updateState({
      listed: this.listed.filter(({ id }) => !ids.includes(id)),
      armedIds: this.armedIds.filter((id) => !ids.includes(id)),
    });
  }

  /** Lists the reminders that will really be delivered: weekly first, then by fireAt. */
  listArmedReminders() {
    return this.listed
      .filter(({ id }) => this.armedIds.includes(id))
      .sort((left, right) => left.fireAt - right.fireAt);
  }

  simulateForceStop() {
    this.armedIds = [];
  }

  deliverReminder(reminder) {
    if (!reminder.weekly) this.removeRequests([reminder.id]);
    this.updateState({
      delivered: [...this.delivered.filter(({ id }) => id !== reminder.id), reminder],
    });
  }

  deliverDueReminders() {
    for (const reminder of this.listArmedReminders()) {
      if (!reminder.weekly && reminder.fireAt <= this.clock.getNow()) {
        this.deliverReminder(reminder);
      }
    }
  }

  tapReminder(reminder) {
    this.dismissReminders([reminder.id]);
    this.tappedReminder = reminder;
    this.tapListeners.forEach((listener) => listener());
  }
}

export default FakeScheduler;
