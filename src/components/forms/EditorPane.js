import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';

/** Fills the space above the keyboard. Its editors scroll themselves, so the caret stays visible. */
const EditorPane = ({ children }) => <View style={styles.pane}>{children}</View>;

const styles = StyleSheet.create({
  pane: { flex: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});

export default EditorPane;
