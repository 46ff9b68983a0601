import { useDeviceTimeZone, useToday } from '../contexts/TimeContext';
import { getDeviceDate } from '../domain/timeZones';
import { formatDate } from '../utils/dateFormat';

/** Returns a function that formats epoch milliseconds as a date in the phone's zone. */
const useFormatInstant = () => {
  const deviceTimeZone = useDeviceTimeZone();
  const today = useToday();
  return (instant) => formatDate(getDeviceDate(instant, deviceTimeZone), today);
};

export default useFormatInstant;
