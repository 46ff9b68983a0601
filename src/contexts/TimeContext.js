import { createContext, useContext, useEffect, useState, useSyncExternalStore } from 'react';
import { truncateToMinute } from '../domain/countdown';
import { findLatestTransitionTime } from '../domain/hearings';
import { getDeviceDate } from '../domain/timeZones';
import ObservableValue from '../utils/ObservableValue';
import { useAdapters } from './DependenciesContext';

const TimeContext = createContext(null);

const readTime = (clock) => {
  const now = truncateToMinute(clock.getNow());
  const deviceTimeZone = clock.getTimeZone();
  return { now, deviceTimeZone, today: getDeviceDate(now, deviceTimeZone) };
};

/** Publishes the time each minute and on foreground, without re-rendering its children. */
export const TimeProvider = ({ children }) => {
  const { clock, appState } = useAdapters();
  const [time] = useState(() => new ObservableValue(readTime(clock)));

  useEffect(() => {
    const refreshTime = () => time.setValue(readTime(clock));
    const removeMinuteListener = clock.addMinuteListener(refreshTime);
    const removeAppStateListener = appState.addListener(refreshTime);
    return () => {
      removeMinuteListener();
      removeAppStateListener();
    };
  }, [clock, appState, time]);

  return <TimeContext.Provider value={time}>{children}</TimeContext.Provider>;
};

const useTimeSelector = (selectValue) => {
  const time = useContext(TimeContext);
  return useSyncExternalStore(time.addListener, () => selectValue(time.getValue()));
};

/** Returns `{ now, deviceTimeZone, today }`. It re-renders each minute, so use it in leaves. */
export const useTime = () => useTimeSelector((time) => time);

export const useToday = () => useTimeSelector((time) => time.today);

export const useDeviceTimeZone = () => useTimeSelector((time) => time.deviceTimeZone);

/** Returns a `now` for the rules in domain/hearings that changes only when their results do. */
export const useTransitionTime = (hearings) =>
  useTimeSelector((time) => findLatestTransitionTime(hearings, time.now));
