import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import useLayoutMode from '../hooks/useLayoutMode';
import { SPACING } from '../styles/tokens';

/** Lays `children` out in equal columns, or stacks them in a compact layout. */
const Columns = ({ children }) => {
  const { isCompact } = useLayoutMode();
  return (
    <View style={[styles.container, !isCompact && styles.columns]}>
      {Children.toArray(children).map((child) => (
        <View key={child.key} style={!isCompact && styles.column}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});

export default Columns;
