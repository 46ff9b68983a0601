import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** One line of text that starts with an icon. */
const IconLine = ({
  icon,
  variant = 'detail',
  color = 'onSurfaceVariant',
  iconColor = color,
  isCentered = false,
  children,
}) => (
  <View style={[styles.line, isCentered && styles.centered]}>
    <Icon name={icon} size={18} color={iconColor} />
    <AppText variant={variant} color={color}>
      {children}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  centered: { justifyContent: 'center' },
});

export default IconLine;
