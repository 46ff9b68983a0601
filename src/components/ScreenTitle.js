import { StyleSheet, View } from 'react-native';
import { SPACING, TOUCH_TARGET_SIZE } from '../styles/tokens';
import AppText from './AppText';

/** The large title that starts a screen's content. `children` are the buttons beside it. */
const ScreenTitle = ({ title, children }) => (
  <View style={styles.row}>
    <AppText role="heading" variant="screenTitle" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  title: { flex: 1 },
});

export default ScreenTitle;
