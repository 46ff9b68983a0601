import { useTime } from '../../contexts/TimeContext';
import { getDeviceZone, hasDifferentOffset, toLocalDateTime } from '../../domain/timeZones';
import { useFutureTriggers } from '../../hooks/useReminders';
import { formatDate, formatTime } from '../../utils/dateFormat';
import { formatCount } from '../../utils/textFormat';
import HeroLine from '../HeroLine';

/** Shows the next reminder of `hearing` in the phone's time, or with `isCount` how many remain. */
const NextReminderLine = ({ hearing, isArchived, isCount = false }) => {
  const triggers = useFutureTriggers(hearing);
  const { today, deviceTimeZone } = useTime();

  if (isArchived || triggers === null) {
    return <HeroLine icon="bell-off-outline">No reminders will be sent</HeroLine>;
  }
  if (triggers.length === 0) {
    return <HeroLine icon="bell-outline">No more reminders to come</HeroLine>;
  }
  if (isCount) {
    return (
      <HeroLine icon="bell-outline">{`${formatCount(triggers.length, 'reminder')} to come`}</HeroLine>
    );
  }

  const zoneSuffix = hasDifferentOffset(hearing, deviceTimeZone) ? ' your time' : '';
  const localDateTime = toLocalDateTime(triggers[0].fireAt, getDeviceZone(deviceTimeZone));
  return (
    <HeroLine icon="bell-outline">{`Next reminder ${formatDate(localDateTime, today)}, ${formatTime(localDateTime)}${zoneSuffix}`}</HeroLine>
  );
};

export default NextReminderLine;
