import { useState } from 'react';
import { useTheme } from 'react-native-paper';
import Button from '../../src/components/Button';
import MonthGrid from '../../src/components/calendar/MonthGrid';
import MonthHeader from '../../src/components/calendar/MonthHeader';
import Sheet from '../../src/components/Sheet';
import { useToday } from '../../src/contexts/TimeContext';
import { getMonthPart } from '../../src/domain/agenda';
import { buildPickerValue, readPickerValue } from '../../src/domain/pickerValues';
import { RADIUS, SPACING } from '../../src/styles/tokens';

const DateTimePicker = ({ mode, title, initialInstant, timeZone, onConfirm, onCancel }) => {
  const { colors, dark } = useTheme();
  const today = useToday();
  const [value, setValue] = useState(() =>
    readPickerValue(mode, { instant: initialInstant, timeZone }),
  );
  const [isoMonth, setIsoMonth] = useState(getMonthPart(value));

  const handleDone = () => {
    const { instant } = buildPickerValue(mode, value, timeZone);
    if (instant !== null) onConfirm(instant);
  };

  const inputStyle = {
    padding: SPACING.md,
    border: `1px solid ${colors.outline}`,
    borderRadius: RADIUS.control,
    background: colors.surface,
    color: colors.onSurface,
    colorScheme: dark ? 'dark' : 'light',
    font: '18px Roboto, sans-serif',
  };

  return (
    <Sheet title={title} footer={<Button label="Done" onPress={handleDone} />} onClose={onCancel}>
      {mode === 'date' ? (
        <>
          <MonthHeader isoMonth={isoMonth} onChange={setIsoMonth} />
          <MonthGrid
            isoMonth={isoMonth}
            markings={{
              [today]: { isToday: true },
              [value]: { isSelected: true, isToday: value === today },
            }}
            onSelectDate={setValue}
          />
        </>
      ) : (
        <input
          type="time"
          aria-label="Type the time"
          value={value}
          onChange={(event) => setValue(event.target.value)}
          style={inputStyle}
        />
      )}
    </Sheet>
  );
};

export default DateTimePicker;
