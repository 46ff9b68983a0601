import { REMINDER_OFFSET_LABELS } from '../../constants/labels';
import { useDeviceTimeZone, useToday } from '../../contexts/TimeContext';
import { formatWeekdays } from '../../domain/caseFile';
import { getDeviceZone, toLocalDateTime } from '../../domain/timeZones';
import useLayoutMode from '../../hooks/useLayoutMode';
import { formatDate, formatTime } from '../../utils/dateFormat';
import DateTile from '../DateTile';
import Row from '../Row';

const KIND_LABELS = { departure: 'Time to leave', outcome: 'After court', dueDate: 'To-do' };

const PendingReminderRow = ({ reminder: { matterTitle, offsetKey, fireAt, weekly } }) => {
  const deviceTimeZone = useDeviceTimeZone();
  const today = useToday();
  const { hasLargeText } = useLayoutMode();

  if (weekly) {
    return (
      <Row
        icon="repeat"
        title={matterTitle}
        subtitle={`Report for bail\n${formatWeekdays([weekly.weekday])}, ${formatTime(weekly.time)}`}
      />
    );
  }
  const localDateTime = toLocalDateTime(fireAt, getDeviceZone(deviceTimeZone));
  const kind = KIND_LABELS[offsetKey] ?? `${REMINDER_OFFSET_LABELS[offsetKey]} before`;
  return (
    <Row
      leading={!hasLargeText && <DateTile isoDate={localDateTime} aria-hidden />}
      title={matterTitle}
      titleVariant="bodyStrong"
      subtitle={`${kind}\n${formatDate(localDateTime, today)}, ${formatTime(localDateTime)}`}
    />
  );
};

export default PendingReminderRow;
