import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

/** The centred controls below a viewer. */
const ControlBar = ({ children }) => <View style={styles.bar}>{children}</View>;

const styles = StyleSheet.create({
  bar: {
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
});

export default ControlBar;
