import { FlatList, StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

/** The virtualised counterpart of ScrollContent. `header` and `footer` are elements. */
const ListContent = ({ header, footer, ...flatListProps }) => (
  <FlatList
    tabIndex={0}
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={styles.content}
    ListHeaderComponent={<View style={styles.header}>{header}</View>}
    ListFooterComponent={<View style={styles.footer}>{footer}</View>}
    {...flatListProps}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  footer: { gap: SPACING.md, paddingTop: SPACING.md },
});

export default ListContent;
