import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SHADOWS } from '../styles/theme';
import { RADIUS, SPACING } from '../styles/tokens';
import Touchable from './Touchable';

/** A surface that is pressable when it has `onPress`. */
const Card = ({ isPadded = true, style, ...containerProps }) => {
  const { colors } = useTheme();
  const Container = containerProps.onPress ? Touchable : View;
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <Container
      style={[styles.card, surfaceStyle, isPadded && styles.padded, style]}
      {...containerProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, boxShadow: SHADOWS.card },
  padded: { padding: SPACING.lg, gap: SPACING.xs },
});

export default Card;
