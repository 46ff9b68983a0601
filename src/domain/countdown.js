import { DAY_MS, HOUR_MS, MINUTE_MS } from '../constants/time';
import { formatCount } from '../utils/textFormat';
import { hasStarted, isPast } from './hearings';
import { countDaysBetween, getCourtDate } from './timeZones';

const SHORT_UNITS = {
  formatHours: (hours) => `${hours} h`,
  formatMinutes: (minutes) => `${minutes} m`,
};

const SPOKEN_UNITS = {
  formatHours: (hours) => formatCount(hours, 'hour'),
  formatMinutes: (minutes) => formatCount(minutes, 'minute'),
};

export const truncateToMinute = (instant) => Math.floor(instant / MINUTE_MS) * MINUTE_MS;

const formatWithUnits = (hearing, now, { formatHours, formatMinutes }) => {
  if (isPast(hearing, now)) return 'Past';
  if (hasStarted(hearing, now)) return 'Today';

  const remainingMs = hearing.startsAt - truncateToMinute(now);
  if (remainingMs >= DAY_MS) {
    const today = getCourtDate(hearing, now);
    return formatCount(countDaysBetween(today, getCourtDate(hearing, hearing.startsAt)), 'day');
  }

  const hours = Math.floor(remainingMs / HOUR_MS);
  const minutes = Math.floor((remainingMs % HOUR_MS) / MINUTE_MS);
  return hours > 0 ? `${formatHours(hours)} ${formatMinutes(minutes)}` : formatMinutes(minutes);
};

export const formatCountdown = (hearing, now) => formatWithUnits(hearing, now, SHORT_UNITS);

/** Returns the countdown in full words, for screen readers. */
export const formatSpokenCountdown = (hearing, now) => formatWithUnits(hearing, now, SPOKEN_UNITS);
