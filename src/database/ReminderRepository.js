import { MAX_PENDING_REMINDERS } from '../constants/limits';
import { DAY_MS } from '../constants/time';
import { MAX_OFFSET_MS } from '../domain/reminders';
import { groupByProperty } from '../utils/collections';
import { ACTIVE_MATTER_JOIN, MATTER_COLUMNS, SELECT_BAIL_SCHEDULES } from './activeMatterSql';

class ReminderRepository {
  constructor(database) {
    this.database = database;
  }

  /**
   * Resolves to the latest startsAt that can still get a slot. Each hearing beyond MAX_OFFSET_MS has
   * all of its reminders ahead, so MAX_PENDING_REMINDERS + 1 of them overfill the slots before the
   * last one starts.
   */
  async findPlanningHorizon(now) {
    const hearing = await this.database.selectFirst(
      `SELECT startsAt FROM hearings ${ACTIVE_MATTER_JOIN}
       WHERE startsAt > ? ORDER BY startsAt LIMIT 1 OFFSET ?`,
      [now + MAX_OFFSET_MS, MAX_PENDING_REMINDERS],
    );
    return hearing ? hearing.startsAt + MAX_OFFSET_MS : Number.MAX_SAFE_INTEGER;
  }

  /** Lists the records of active matters that can have a pending or just delivered reminder. */
  async listReminderSources(now) {
    const cutoffAt = now - DAY_MS;
    // With all four offsets off, a departure reminder gets a slot at any distance.
    const hearings = await this.database.selectAll(
      `SELECT hearings.id, localDateTime, timeZone, startsAt, courthouse, departureOffsetMinutes,
              outcomeType, ${MATTER_COLUMNS}
       FROM hearings ${ACTIVE_MATTER_JOIN}
       WHERE startsAt > ? AND (startsAt <= ? OR departureOffsetMinutes IS NOT NULL)
       ORDER BY startsAt, hearings.id`,
      [cutoffAt, await this.findPlanningHorizon(now)],
    );
    const bailSchedules = await this.database.selectAll(SELECT_BAIL_SCHEDULES);
    // The limit allows for the to-dos around today, whose reminders may have passed.
    const todos = await this.database.selectAll(
      `WITH todos AS (
         SELECT prepItems.id, text, dueDate, ${MATTER_COLUMNS}
         FROM prepItems ${ACTIVE_MATTER_JOIN}
         WHERE kind = 'todo' AND NOT done AND dueDate >= date(?1 / 1000, 'unixepoch'))
       SELECT * FROM todos ORDER BY dueDate, id
       LIMIT ?2 + (SELECT COUNT(*) FROM todos
                   WHERE dueDate <= date(?1 / 1000, 'unixepoch', '+2 days'))`,
      [cutoffAt, MAX_PENDING_REMINDERS + 1],
    );
    return { hearings, bailSchedules, todos };
  }

  /** Makes every hearing's notificationIds match `reminders`, with no write if they already do. */
  async saveNotificationIds(reminders) {
    const hearings = await this.database.selectAll(
      `SELECT id, notificationIds FROM hearings
       WHERE notificationIds <> '[]' OR id IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(reminders.map((reminder) => reminder.hearingId))],
    );
    const remindersByHearingId = groupByProperty(reminders, 'hearingId');
    const changedEntries = [];
    for (const hearing of hearings) {
      const ids = (remindersByHearingId.get(hearing.id) ?? []).map(({ id }) => id);
      if (ids.join() !== hearing.notificationIds.join()) changedEntries.push([hearing.id, ids]);
    }
    if (changedEntries.length === 0) return;

    await this.database.runStatement(
      `UPDATE hearings SET notificationIds = changed.value
       FROM json_each(?) AS changed WHERE hearings.id = changed.key`,
      [JSON.stringify(Object.fromEntries(changedEntries))],
    );
  }
}

export default ReminderRepository;
