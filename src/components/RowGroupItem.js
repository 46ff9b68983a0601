import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../styles/tokens';
import RowDivider from './RowDivider';

/** One row of a virtualised list. Consecutive items draw a single card. */
const RowGroupItem = ({ index, itemCount, children }) => {
  const { colors } = useTheme();
  const surfaceStyle = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };

  return (
    <View
      style={[
        styles.item,
        surfaceStyle,
        index === 0 && styles.first,
        index === itemCount - 1 && styles.last,
      ]}
    >
      {index > 0 && <RowDivider />}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  item: { borderLeftWidth: 1, borderRightWidth: 1 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});

export default RowGroupItem;
