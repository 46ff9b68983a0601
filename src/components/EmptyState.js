import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../styles/theme';
import { RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';

/** An `icon` or `illustration`, one sentence, and the actions in `children`. */
const EmptyState = ({ icon, illustration, tone = 'secondary', title, message, children }) => {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      {illustration ?? (
        <View style={[styles.circle, { backgroundColor: colors[TONES[tone].background] }]}>
          <Icon name={icon} size={40} color={TONES[tone].foreground} />
        </View>
      )}
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" isCentered>
        {message}
      </AppText>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xxl,
  },
  circle: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  title: { marginTop: SPACING.xs },
  actions: { alignSelf: 'stretch', gap: SPACING.xs, marginTop: SPACING.lg },
});

export default EmptyState;
