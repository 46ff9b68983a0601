import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { RADIUS } from '../styles/tokens';

const ProgressBar = ({ label, value, maxValue = 1, trackColor = 'surfaceVariant', style }) => {
  const { colors } = useTheme();
  const fraction = maxValue === 0 ? 0 : value / maxValue;
  const scaleX = useAnimatedNumber(fraction);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.accentBorder, transform: [{ scaleX }] }]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill },
  fill: { flex: 1, borderRadius: RADIUS.pill, transformOrigin: 'left' },
});

export default ProgressBar;
