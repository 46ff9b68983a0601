import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useIsAppConcealed } from '../../contexts/AppLockContext';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useDeviceTimeZone, useToday } from '../../contexts/TimeContext';
import { buildPickerValue, readPickerValue } from '../../domain/pickerValues';
import useFieldStyle from '../../hooks/useFieldStyle';
import { formatShortDate, formatTime } from '../../utils/dateFormat';
import AppText from '../AppText';
import Touchable from '../Touchable';
import FieldFrame from './FieldFrame';

const INITIAL_TIME = '09:00';
const FORMATTERS = { date: formatShortDate, time: formatTime };

const OpenPicker = ({ mode, label, value, onChange, onClose }) => {
  const { DateTimePicker } = useAdapters();
  const today = useToday();
  const initialValue = value || (mode === 'date' ? today : INITIAL_TIME);
  const { instant, timeZone } = buildPickerValue(mode, initialValue, useDeviceTimeZone());

  const handleConfirm = (pickedInstant) => {
    onClose();
    onChange(readPickerValue(mode, { instant: pickedInstant, timeZone }));
  };

  return (
    <DateTimePicker
      mode={mode}
      title={label}
      initialInstant={instant}
      timeZone={timeZone}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
};

/** `value` is an ISO date when `mode` is 'date', and 'HH:mm' when it is 'time'. */
const DateTimeField = ({ mode, label, isOptional, hint, error, value, onChange }) => {
  const fieldStyle = useFieldStyle({ hasError: Boolean(error) });
  const isAppConcealed = useIsAppConcealed();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = value ? FORMATTERS[mode](value) : null;

  const handleOpen = () => {
    Keyboard.dismiss();
    setIsOpen(true);
  };

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${valueLabel ?? 'not chosen'}`}
        onPress={handleOpen}
        style={[styles.button, fieldStyle]}
      >
        <AppText color={valueLabel ? 'onSurface' : 'onSurfaceVariant'}>
          {valueLabel ?? 'Choose'}
        </AppText>
      </Touchable>
      {isOpen && !isAppConcealed && (
        <OpenPicker
          mode={mode}
          label={label}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});

export default DateTimeField;
