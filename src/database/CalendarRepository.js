import { ACTIVE_MATTER_JOIN, MATTER_COLUMNS, SELECT_BAIL_SCHEDULES } from './activeMatterSql';

class CalendarRepository {
  constructor(database) {
    this.database = database;
  }

  /** Lists the records of active matters that fall in `isoMonth`, such as '2027-03'. */
  async listMonthRecords(isoMonth) {
    const dateBounds = [`${isoMonth}-01`, `${isoMonth}-32`];
    const [hearings, todos, bailSchedules] = await Promise.all([
      this.database.selectAll(
        `SELECT hearings.id, localDateTime, timeZone, startsAt, courthouse, ${MATTER_COLUMNS}
         FROM hearings ${ACTIVE_MATTER_JOIN}
         WHERE localDateTime BETWEEN ? AND ?
         ORDER BY startsAt`,
        dateBounds,
      ),
      this.database.selectAll(
        `SELECT prepItems.id, text, dueDate, ${MATTER_COLUMNS}
         FROM prepItems ${ACTIVE_MATTER_JOIN}
         WHERE kind = 'todo' AND NOT done AND dueDate BETWEEN ? AND ?`,
        dateBounds,
      ),
      this.database.selectAll(SELECT_BAIL_SCHEDULES),
    ]);
    return { hearings, todos, bailSchedules };
  }
}

export default CalendarRepository;
