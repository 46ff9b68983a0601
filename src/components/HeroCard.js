import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../styles/tokens';
import Touchable from './Touchable';

const HeroCard = ({ style, children, ...touchableProps }) => {
  const { colors } = useTheme();
  return (
    <Touchable {...touchableProps}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        style={[styles.card, { borderColor: colors.heroOutline }, style]}
      >
        {children}
      </LinearGradient>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, padding: SPACING.xl, borderWidth: 1, borderRadius: RADIUS.hero },
});

export default HeroCard;
