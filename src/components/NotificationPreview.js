import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';
import Logo from './Logo';

/** Shows a reminder's `title` and `body` as the lock screen would. */
const NotificationPreview = ({ title, body }) => {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.container}>
      <AppText variant="detail" color="onSurfaceVariant">
        A reminder will look like this:
      </AppText>
      <View style={[styles.notification, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.appIcon, { backgroundColor: colors.heroEnd }]}>
          <Logo size={20} />
        </View>
        <View style={styles.text}>
          <AppText variant="detailStrong">{title}</AppText>
          {body !== '' && <AppText variant="detail">{body}</AppText>}
        </View>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  notification: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADIUS.control,
  },
  appIcon: { padding: SPACING.sm, borderRadius: SPACING.sm },
  text: { flex: 1 },
});

export default NotificationPreview;
