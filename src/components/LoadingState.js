import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SPACING } from '../styles/tokens';

const LoadingState = () => {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={colors.secondary}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxxl },
});

export default LoadingState;
