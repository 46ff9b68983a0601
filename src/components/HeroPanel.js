import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../styles/tokens';

const OVERSCROLL_HEIGHT = 1000;

/** The full-width hero. It is the first child of a ScrollContent, below a hero Header. */
const HeroPanel = ({ style, children }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, styles.rounded, { backgroundColor: colors.accentBorder }]}>
      <View style={[styles.overscrollFill, { backgroundColor: colors.heroStart }]} />
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        style={[styles.panel, styles.rounded, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { marginHorizontal: -SPACING.lg, marginBottom: SPACING.xs, paddingBottom: 2 },
  rounded: { borderBottomLeftRadius: RADIUS.sheet, borderBottomRightRadius: RADIUS.sheet },
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  panel: { gap: SPACING.xs, paddingHorizontal: SPACING.xl, paddingBottom: SPACING.xl },
});

export default HeroPanel;
