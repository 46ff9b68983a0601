import { getCalendars } from 'expo-localization';
import { MINUTE_MS } from '../constants/time';

const clock = {
  getNow: () => Date.now(),

  /** Asks the system each time, because Hermes keeps the old zone after travel. */
  getTimeZone: () => getCalendars()[0].timeZone,

  /** Calls `listener` at the start of each minute. Returns a function that stops it. */
  addMinuteListener(listener) {
    let timeoutId;
    const scheduleTick = () => {
      timeoutId = setTimeout(
        () => {
          scheduleTick();
          listener();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    scheduleTick();
    return () => clearTimeout(timeoutId);
  },
};

export default clock;
