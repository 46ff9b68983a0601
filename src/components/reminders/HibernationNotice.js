import { Platform } from 'react-native';
import { useToday } from '../../contexts/TimeContext';
import { countDaysBetween, getDatePart } from '../../domain/timeZones';
import useExternalLinks from '../../hooks/useExternalLinks';
import useHearingCopies from '../../hooks/useHearingCopies';
import Banner from '../Banner';

const MAX_SAFE_DAY_COUNT = 60;

/** Android hibernates an app left unopened for a few months, which cancels its alarms. */
const HibernationNotice = ({ matter, hearing }) => {
  const dayCount = countDaysBetween(useToday(), getDatePart(hearing.localDateTime));
  const { openSystemSettings } = useExternalLinks();
  const { addToCalendar } = useHearingCopies(matter);
  if (Platform.OS !== 'android' || dayCount <= MAX_SAFE_DAY_COUNT) return null;

  return (
    <Banner
      tone="neutral"
      icon="sleep"
      title="A court date is a long way off"
      message="Android can pause apps you don't open for a few months, which stops reminders. Turn off “Pause app activity if unused” for Duly, and keep a copy in your calendar."
      actions={[
        { label: 'Open settings', onPress: openSystemSettings },
        { label: 'Add to calendar', onPress: () => addToCalendar(hearing) },
      ]}
    />
  );
};

export default HibernationNotice;
