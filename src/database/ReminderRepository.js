import { ACTIVE_MATTER_JOIN, MATTER_COLUMNS, SELECT_BAIL_SCHEDULES } from './activeMatterSql';

class ReminderRepository {
  constructor(database) {
    this.database = database;
  }

  /** Lists the records of active matters that can cause a reminder after `cutoffAt`. */
  async listReminderSources(cutoffAt) {
    const hearings = await this.database.selectAll(
      `SELECT hearings.id, localDateTime, timeZone, startsAt, courthouse, departureOffsetMinutes,
              outcomeType, ${MATTER_COLUMNS}
       FROM hearings ${ACTIVE_MATTER_JOIN}
       WHERE startsAt > ?
       ORDER BY startsAt, hearings.id`,
      [cutoffAt],
    );
    const bailSchedules = await this.database.selectAll(SELECT_BAIL_SCHEDULES);
    const todos = await this.database.selectAll(
      `SELECT prepItems.id, text, dueDate, ${MATTER_COLUMNS}
       FROM prepItems ${ACTIVE_MATTER_JOIN}
       WHERE kind = 'todo' AND NOT done AND dueDate >= date(? / 1000, 'unixepoch')
       ORDER BY dueDate, prepItems.id`,
      [cutoffAt],
    );
    return { hearings, bailSchedules, todos };
  }

  /** Makes every hearing's notificationIds match `reminders`, writing only the rows that differ. */
  async saveNotificationIds(reminders) {
    const hearings = await this.database.selectAll(
      `SELECT id, notificationIds FROM hearings
       WHERE notificationIds <> '[]' OR id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(reminders.map((reminder) => reminder.hearingId))],
    );
    const listIds = (hearing) =>
      reminders.filter(({ hearingId }) => hearingId === hearing.id).map(({ id }) => id);
    const changedHearings = hearings.filter(
      (hearing) => listIds(hearing).join() !== hearing.notificationIds.join(),
    );
    if (changedHearings.length === 0) return;

    await this.database.runInTransaction(async (transaction) => {
      for (const hearing of changedHearings) {
        await transaction.updateRecord('hearings', hearing.id, {
          notificationIds: listIds(hearing),
        });
      }
    });
  }
}

export default ReminderRepository;
