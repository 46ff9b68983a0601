import { StyleSheet } from 'react-native';
import { TOUCH_TARGET_SIZE } from '../styles/tokens';
import AppText from './AppText';
import Touchable from './Touchable';

const LinkButton = ({
  label,
  color = 'secondary',
  isUnderlined = false,
  style,
  ...touchableProps
}) => (
  <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
    <AppText variant="bodyStrong" color={color} style={isUnderlined && styles.underlined}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    minHeight: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});

export default LinkButton;
