import { Mutex } from 'async-mutex';
import { MAX_PENDING_REMINDERS } from '../constants/limits';
import { HOUR_MS } from '../constants/time';
import { isReminderCurrent, isSameReminder, planReminders } from '../domain/reminders';
import ObservableValue from '../utils/ObservableValue';

const TEST_REMINDER_ID = 'test';
const TEST_REMINDER_DELAY_MS = 5000;

/** Android can deliver an alarm this late, and lists it with a past fireAt until it does. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/** A blocked channel still accepts requests, which display once the user unblocks it. */
const SCHEDULABLE_PERMISSIONS = ['granted', 'channelBlocked'];

const includesReminder = (reminders, reminder) =>
  reminders.some((candidate) => isSameReminder(candidate, reminder));

const isAwaitingDelivery = (reminder, plannerInput) =>
  reminder.fireAt !== null &&
  reminder.fireAt <= plannerInput.now &&
  reminder.fireAt > plannerInput.now - MAX_DELIVERY_DELAY_MS &&
  isReminderCurrent(reminder, plannerInput);

const listStaleIds = (reminders, isValid) =>
  reminders
    .filter((reminder) => reminder.id !== TEST_REMINDER_ID && !isValid(reminder))
    .map((reminder) => reminder.id);

/** The only code that schedules, cancels or dismisses notifications. */
class ReminderService {
  status = new ObservableValue({ permission: null, hasFailed: false, hasDeferredReminders: false });
  mutex = new Mutex();

  // An Android force-stop clears alarms but not the pending list, so a listed reminder is trusted
  // only if this process scheduled it.
  armedIds = new Set();

  constructor({ scheduler, clock, reminderRepository, settingsService, logService }) {
    this.scheduler = scheduler;
    this.clock = clock;
    this.reminderRepository = reminderRepository;
    this.settingsService = settingsService;
    this.logService = logService;
  }

  /**
   * Makes the scheduler match planReminders, one run at a time. It never rejects, so callers need
   * not await it: a failure is logged and stays in `status` until a later run succeeds.
   */
  reconcileReminders() {
    return this.mutex.runExclusive(async () => {
      const errors = [];
      const recordError = (error) => errors.push(error);
      await this.applyPlan(recordError).catch(recordError);
      if (errors.length > 0) await this.logService.logError('reconcileReminders', errors[0]);
      this.updateStatus({ hasFailed: errors.length > 0 });
    });
  }

  waitUntilIdle() {
    return this.mutex.waitForUnlock();
  }

  async requestPermission() {
    await this.scheduler
      .requestPermission()
      .catch((error) => this.logService.logError('requestPermission', error));
    await this.reconcileReminders();
  }

  /** Stores settings `changes` that affect which reminders exist or what they say. */
  async updateReminderSettings(changes) {
    await this.settingsService.updateSettings(changes);
    this.reconcileReminders();
  }

  sendTestReminder() {
    return this.scheduler.scheduleReminder({
      id: TEST_REMINDER_ID,
      fireAt: this.clock.getNow() + TEST_REMINDER_DELAY_MS,
      title: 'Reminder',
      body: 'This is a test. Your reminders are working.',
    });
  }

  /** Passes the failure of an independent step to `recordError` and continues with the rest. */
  async applyPlan(recordError) {
    const permission = await this.scheduler.getPermissionStatus();
    this.updateStatus({ permission });

    const plannerInput = await this.loadPlannerInput();
    const candidates = planReminders({ ...plannerInput, limit: MAX_PENDING_REMINDERS + 1 });
    const planned = candidates.slice(0, MAX_PENDING_REMINDERS);
    this.updateStatus({ hasDeferredReminders: candidates.length > planned.length });

    // Cancel before scheduling, to stay under the iOS limit.
    const pending = await this.scheduler.listPendingReminders();
    await this.cancelStaleReminders(pending, planned, plannerInput).catch(recordError);
    this.armedIds = new Set(
      planned
        .filter((reminder) => this.armedIds.has(reminder.id) && includesReminder(pending, reminder))
        .map((reminder) => reminder.id),
    );

    if (SCHEDULABLE_PERMISSIONS.includes(permission)) {
      for (const reminder of planned) await this.armReminder(reminder).catch(recordError);
    }
    await this.dismissStaleNotifications(plannerInput).catch(recordError);
    await this.reminderRepository.saveNotificationIds(
      planned.filter((reminder) => this.armedIds.has(reminder.id)),
    );
  }

  async loadPlannerInput() {
    const sources = await this.reminderRepository.listReminderSources(this.clock.getNow());
    return {
      ...sources,
      settings: this.settingsService.getSettings(),
      now: this.clock.getNow(),
      deviceTimeZone: this.clock.getTimeZone(),
    };
  }

  async cancelStaleReminders(pending, planned, plannerInput) {
    const staleIds = listStaleIds(
      pending,
      (reminder) =>
        includesReminder(planned, reminder) || isAwaitingDelivery(reminder, plannerInput),
    );
    if (staleIds.length > 0) await this.scheduler.cancelReminders(staleIds);
  }

  async armReminder(reminder) {
    if (this.armedIds.has(reminder.id)) return;
    // fireAt can pass while earlier reminders are being scheduled.
    if (reminder.fireAt !== null && reminder.fireAt <= this.clock.getNow()) return;
    this.armedIds.add(await this.scheduler.scheduleReminder(reminder));
  }

  async dismissStaleNotifications(plannerInput) {
    const delivered = await this.scheduler.listDeliveredReminders();
    const staleIds = listStaleIds(delivered, (reminder) =>
      isReminderCurrent(reminder, plannerInput),
    );
    if (staleIds.length > 0) await this.scheduler.dismissReminders(staleIds);
  }

  /** Cancels and dismisses every notification. Unlike reconcileReminders, it rejects on failure. */
  clearReminders() {
    return this.mutex.runExclusive(() => this.scheduler.clearReminders());
  }

  updateStatus(changes) {
    const current = this.status.getValue();
    const hasChanged = Object.entries(changes).some(([key, value]) => current[key] !== value);
    if (hasChanged) this.status.setValue({ ...current, ...changes });
  }
}

export default ReminderService;
