import { DateTime } from 'luxon';
import { HOUR_MS } from '../constants/time';
import { getCourtZone } from './timeZones';

// Every `hearings` parameter is in ascending order of startsAt.

const PAST_DELAY_MS = HOUR_MS;

/** Exceeds the longest calendar day, so a more distant hearing needs no time zone lookup. */
const COURT_DAY_WINDOW_MS = 26 * HOUR_MS;

const isWithinCourtDayWindow = (hearing, now) =>
  Math.abs(hearing.startsAt - now) < COURT_DAY_WINDOW_MS;

const getCourtDayBounds = (hearing) => {
  const zone = getCourtZone(hearing);
  const dayStart = DateTime.fromMillis(hearing.startsAt, { zone }).startOf('day');
  return [dayStart.toMillis(), dayStart.plus({ days: 1 }).toMillis()];
};

export const hasStarted = (hearing, now) => now >= hearing.startsAt;

export const isPast = (hearing, now) => now >= hearing.startsAt + PAST_DELAY_MS;

export const isCourtDay = (hearing, now) => {
  if (!isWithinCourtDayWindow(hearing, now)) return false;
  const [dayStartsAt, dayEndsAt] = getCourtDayBounds(hearing);
  return now >= dayStartsAt && now < dayEndsAt;
};

/** A hearing with a recorded outcome is over, even within its first hour. */
const isUpcoming = (hearing, now) => !isPast(hearing, now) && !hearing.outcomeType;

export const listUpcomingHearings = (hearings, now) =>
  hearings.filter((hearing) => isUpcoming(hearing, now));

export const findNextHearing = (hearings, now) =>
  hearings.find((hearing) => isUpcoming(hearing, now)) ?? null;

export const findLatestStartedHearing = (hearings, now) =>
  hearings.findLast((hearing) => hasStarted(hearing, now)) ?? null;

/** Returns today's hearing until its outcome is recorded, even after it turns Past. */
export const findCourtDayHearing = (hearings, now) => {
  const candidates = hearings.filter((hearing) => !hearing.outcomeType && isCourtDay(hearing, now));
  return findNextHearing(candidates, now) ?? candidates.at(-1) ?? null;
};

/** Returns today's hearing, which the user may still be waiting for, or else the next one. */
export const findHearingToAttend = (hearings, now) =>
  findCourtDayHearing(hearings, now) ?? findNextHearing(hearings, now);

const listTransitionTimes = (hearing, now) =>
  isWithinCourtDayWindow(hearing, now)
    ? [...getCourtDayBounds(hearing), hearing.startsAt, hearing.startsAt + PAST_DELAY_MS]
    : [hearing.startsAt + COURT_DAY_WINDOW_MS];

/**
 * Returns the latest instant, at or before `now`, at which one of `hearings` changed state.
 * Every other function in this module gives the same result for that instant as for `now`.
 */
export const findLatestTransitionTime = (hearings, now) =>
  hearings
    .flatMap((hearing) => listTransitionTimes(hearing, now))
    .reduce((latest, instant) => (instant <= now && instant > latest ? instant : latest), 0);
