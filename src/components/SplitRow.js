import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

/** Places its children at opposite ends, and wraps when they do not fit. */
const SplitRow = ({ style, children }) => <View style={[styles.row, style]}>{children}</View>;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});

export default SplitRow;
