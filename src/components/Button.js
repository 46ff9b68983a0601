import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../styles/theme';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  ...TONES,
  outlined: { background: 'transparent', foreground: 'onSurface', border: 'outline' },
  text: { background: 'transparent', foreground: 'secondary' },
};

const Button = ({ label, icon, variant = 'primary', isBusy = false, style, ...touchableProps }) => {
  const { colors } = useTheme();
  const { background, foreground, border = 'transparent' } = VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={22} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});

export default Button;
