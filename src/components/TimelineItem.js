import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../styles/tokens';

/** One step of a vertical timeline. `marker` sits `markerOffset` below the top of `children`. */
const TimelineItem = ({
  marker,
  markerOffset = 0,
  index,
  itemCount,
  isConnected = true,
  children,
}) => {
  const { colors } = useTheme();
  const lineStyle = isConnected && { backgroundColor: colors.accentBorder };

  return (
    <View style={styles.item}>
      <View style={styles.rail} aria-hidden>
        <View style={[styles.line, { height: markerOffset }, index > 0 && lineStyle]} />
        {marker}
        <View style={[styles.line, styles.lowerLine, index < itemCount - 1 && lineStyle]} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: SPACING.md },
  rail: { alignItems: 'center' },
  line: { width: 2 },
  lowerLine: { flex: 1 },
  content: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.md },
});

export default TimelineItem;
