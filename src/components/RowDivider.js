import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { SPACING } from '../styles/tokens';

const RowDivider = () => <Divider bold style={styles.divider} />;

const styles = StyleSheet.create({
  divider: { marginHorizontal: SPACING.lg },
});

export default RowDivider;
