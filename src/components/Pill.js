import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TONES } from '../styles/theme';
import { RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';

const Pill = ({ label, spokenLabel, tone = 'neutral', style }) => {
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors[TONES[tone].background] }, style]}>
      <AppText variant="caption" color={TONES[tone].foreground} aria-label={spokenLabel}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});

export default Pill;
