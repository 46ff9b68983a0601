import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Button from '../components/Button';
import Sheet from '../components/Sheet';
import useStableCallback from '../hooks/useStableCallback';

const MONDAY = 1;

const AndroidPicker = ({ mode, initialInstant, timeZone, onConfirm, onCancel }) => {
  const handleValueChange = useStableCallback((event, date) => onConfirm(date.getTime()));
  const handleDismiss = useStableCallback(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode,
      value: new Date(initialInstant),
      timeZoneName: timeZone,
      firstDayOfWeek: MONDAY,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, initialInstant, timeZone, handleValueChange, handleDismiss]);

  return null;
};

/** iOS sends no event when the value shown is accepted, so the sheet has a Done button. */
const IosPicker = ({ mode, title, initialInstant, timeZone, onConfirm, onCancel }) => {
  const { colors, dark } = useTheme();
  const [date, setDate] = useState(() => new Date(initialInstant));

  return (
    <Sheet
      title={title}
      footer={<Button label="Done" onPress={() => onConfirm(date.getTime())} />}
      onClose={onCancel}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        timeZoneName={timeZone}
        accentColor={colors.secondary}
        themeVariant={dark ? 'dark' : 'light'}
        onValueChange={(event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

/** Open while mounted. `onConfirm` receives epoch milliseconds, to be read in `timeZone`. */
const DateTimePicker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

export default DateTimePicker;
