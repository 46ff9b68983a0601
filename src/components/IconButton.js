import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../styles/theme';
import { RADIUS, TOUCH_TARGET_SIZE } from '../styles/tokens';
import Icon from './Icon';
import Touchable from './Touchable';

/** With a `tone` the button is filled. Without one, only its icon is drawn, in `color`. */
const IconButton = ({
  icon,
  label,
  tone,
  color = 'onSurface',
  disabled = false,
  style,
  onPress,
}) => {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone] ?? {
    background: 'transparent',
    foreground: color,
  };

  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        { backgroundColor: colors[background] },
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} color={foreground} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  disabled: { opacity: 0.4 },
});

export default IconButton;
