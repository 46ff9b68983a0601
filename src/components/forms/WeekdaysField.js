import { WEEKDAY_LABELS } from '../../constants/time';
import Chip from '../Chip';
import ChipGroup from '../ChipGroup';
import FieldFrame from './FieldFrame';

const WEEKDAYS = Object.keys(WEEKDAY_LABELS).map(Number);

/** `value` is an ascending list of ISO weekdays. */
const WeekdaysField = ({ label, hint, value, onChange }) => {
  const toggleWeekday = (toggledWeekday) =>
    onChange(
      value.includes(toggledWeekday)
        ? value.filter((weekday) => weekday !== toggledWeekday)
        : [...value, toggledWeekday].sort(),
    );

  return (
    <FieldFrame label={label} hint={hint}>
      <ChipGroup role="group" aria-label={label}>
        {WEEKDAYS.map((weekday) => (
          <Chip
            key={weekday}
            role="checkbox"
            label={WEEKDAY_LABELS[weekday].slice(0, 3)}
            aria-label={WEEKDAY_LABELS[weekday]}
            isSelected={value.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
};

export default WeekdaysField;
