import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A button, or with `role` 'radio' or 'checkbox' and `isSelected`, a choice. */
const Chip = ({ label, icon, isSelected, style, ...touchableProps }) => {
  const { colors } = useTheme();
  const foreground = isSelected ? 'onPrimary' : 'onSurface';
  const surfaceStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.outline };

  return (
    <Touchable
      aria-label={label}
      aria-checked={isSelected}
      style={[styles.chip, surfaceStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={foreground} />}
      <AppText variant="detailStrong" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
});

export default Chip;
