import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';

const ScrollContent = ({ style, children }) => (
  <ScrollView
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    style={style}
    contentContainerStyle={styles.content}
  >
    {children}
  </ScrollView>
);

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});

export default ScrollContent;
