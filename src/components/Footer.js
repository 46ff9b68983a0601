import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

/** Holds the main action below the scrolling content and above the keyboard. */
const Footer = ({ children }) => <View style={styles.footer}>{children}</View>;

const styles = StyleSheet.create({
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

export default Footer;
