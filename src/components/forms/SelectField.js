import { useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import SelectDropdown from 'react-native-select-dropdown';
import { useIsAppConcealed } from '../../contexts/AppLockContext';
import useFieldStyle from '../../hooks/useFieldStyle';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import AppText from '../AppText';
import Icon from '../Icon';
import FieldFrame from './FieldFrame';

/** Chooses a key of `labels`. The closed field shows the entry of `shortLabels`. */
const SelectField = ({
  label,
  labels,
  shortLabels = labels,
  isOptional,
  hint,
  error,
  value,
  onChange,
}) => {
  const { colors } = useTheme();
  const fieldStyle = useFieldStyle({ hasError: Boolean(error) });
  const isAppConcealed = useIsAppConcealed();
  const dropdownRef = useRef(null);
  const valueLabel = shortLabels[value];

  useEffect(() => {
    if (isAppConcealed) dropdownRef.current.closeDropdown();
  }, [isAppConcealed]);

  // SelectDropdown moves the props and children of each returned View onto its own touchable.
  const renderButton = (selectedKey, isOpen) => (
    <View
      accessibilityRole="button"
      accessibilityLabel={`${label}, ${valueLabel ?? 'not chosen'}`}
      aria-expanded={isOpen}
      style={[styles.line, fieldStyle]}
    >
      <AppText color={valueLabel ? 'onSurface' : 'onSurfaceVariant'}>
        {valueLabel ?? 'Choose'}
      </AppText>
      <Icon name="chevron-down" size={20} color="onSurface" />
    </View>
  );

  const renderItem = (key) => (
    <View
      accessibilityRole="radio"
      accessibilityLabel={labels[key]}
      aria-checked={key === value}
      style={[styles.line, styles.option]}
    >
      <AppText variant={key === value ? 'bodyStrong' : 'body'}>{labels[key]}</AppText>
      {key === value && <Icon name="check" size={20} />}
    </View>
  );

  return (
    <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
      <SelectDropdown
        ref={dropdownRef}
        data={Object.keys(labels)}
        onSelect={(key) => onChange(key)}
        onFocus={Keyboard.dismiss}
        renderButton={renderButton}
        renderItem={renderItem}
        disableAutoScroll
        statusBarTranslucent
        dropdownOverlayColor={colors.backdrop}
        dropdownStyle={{ ...styles.dropdown, backgroundColor: colors.surface }}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  option: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  dropdown: { minWidth: 280, borderRadius: RADIUS.control },
});

export default SelectField;
