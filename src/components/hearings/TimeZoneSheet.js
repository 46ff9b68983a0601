import { TIME_ZONE_REGIONS } from '../../constants/timeZones';
import { useDeviceTimeZone } from '../../contexts/TimeContext';
import { formatZoneName } from '../../domain/timeZones';
import { joinDetails } from '../../utils/textFormat';
import ActionSheet from '../ActionSheet';
import Icon from '../Icon';

const TimeZoneSheet = ({ value, onChange, onClose }) => {
  const deviceTimeZone = useDeviceTimeZone();
  const timeZones = new Set([deviceTimeZone, ...Object.keys(TIME_ZONE_REGIONS), value]);

  const actions = [...timeZones].map((timeZone) => ({
    key: timeZone,
    role: 'radio',
    'aria-checked': timeZone === value,
    title: formatZoneName(timeZone),
    subtitle: joinDetails(TIME_ZONE_REGIONS[timeZone], timeZone === deviceTimeZone && 'This phone'),
    trailing: timeZone === value ? <Icon name="check" /> : null,
    onPress: () => onChange(timeZone),
  }));

  return (
    <ActionSheet
      title="Where is the court?"
      subtitle="Reminders follow the time at the court."
      actions={actions}
      onClose={onClose}
    />
  );
};

export default TimeZoneSheet;
