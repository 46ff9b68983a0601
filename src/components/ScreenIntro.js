import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import AppText from './AppText';

/** The sentence below a ScreenTitle. */
const ScreenIntro = ({ children }) => (
  <AppText variant="article" color="onSurfaceVariant" style={styles.text}>
    {children}
  </AppText>
);

const styles = StyleSheet.create({
  text: { marginTop: -SPACING.xs, marginBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});

export default ScreenIntro;
