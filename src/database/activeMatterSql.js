// Fragments for a query on a child table that needs only the rows of unarchived matters.

export const ACTIVE_MATTER_JOIN = 'JOIN matters ON matters.id = matterId AND NOT matters.archived';

export const MATTER_COLUMNS = 'matterId, matters.title AS matterTitle, matters.redactNotifications';

export const SELECT_BAIL_SCHEDULES = `
  SELECT matters.id, reportingWeekdays, reportingTime, ${MATTER_COLUMNS}
  FROM bailInfo ${ACTIVE_MATTER_JOIN}
  WHERE status = 'onBail' AND reportingWeekdays <> '[]'
  ORDER BY matters.id`;
