import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';

const ChipGroup = (viewProps) => <View style={styles.group} {...viewProps} />;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ChipGroup;
