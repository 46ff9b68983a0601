/**
 * Returns why reminders will not arrive, or null: 'undetermined', 'denied', 'channelBlocked',
 * 'offsetsDisabled' or 'schedulingFailed'. `permission` is null until the first reconcile.
 */
export const findReminderProblem = ({ permission, hasFailed }, settings) => {
  if (permission !== null && permission !== 'granted') return permission;
  if (!Object.values(settings.offsetsEnabled).includes(true)) return 'offsetsDisabled';
  return hasFailed ? 'schedulingFailed' : null;
};
