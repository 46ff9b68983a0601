import uuid from 'react-native-uuid';
import { hasStarted } from '../domain/hearings';

/** Each write commits first and then starts a reconcile, which the caller does not wait for. */
class HearingService {
  constructor({ hearingRepository, reminderService, clock }) {
    this.hearingRepository = hearingRepository;
    this.reminderService = reminderService;
    this.clock = clock;
  }

  /** Completes `hearing` for storage. Without an `id`, it becomes a new record. */
  buildHearingRecord(hearing) {
    const now = this.clock.getNow();
    // Only the reconcile writes notificationIds.
    const { notificationIds, ...fields } = hearing;
    const record = { id: uuid.v4(), createdAt: now, ...fields };
    // A hearing moved into the future is upcoming again. Its outcome text is kept.
    return hasStarted(record, now) ? record : { ...record, outcomeType: null };
  }

  async saveHearing(hearing) {
    const record = this.buildHearingRecord(hearing);
    await this.hearingRepository.saveHearing(record, this.clock.getNow());
    this.reminderService.reconcileReminders();
    return record;
  }

  async deleteHearing(hearingId) {
    await this.hearingRepository.deleteHearing(hearingId);
    this.reminderService.reconcileReminders();
  }

  /** Stores the outcome of `hearing` and the optional `nextHearing` in one transaction. */
  async recordOutcome({ hearing, nextHearing, ...outcomeFields }) {
    const nextRecord =
      nextHearing && this.buildHearingRecord({ ...nextHearing, matterId: hearing.matterId });
    await this.hearingRepository.recordOutcome(
      { ...outcomeFields, hearing, nextHearing: nextRecord },
      this.clock.getNow(),
    );
    this.reminderService.reconcileReminders();
  }
}

export default HearingService;
