import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import IconButton from './IconButton';

/** The overflow button at the end of a row. */
const MenuButton = ({ itemName, onPress }) => (
  <IconButton
    icon="dots-vertical"
    label={`Options for ${itemName}`}
    color="onSurfaceVariant"
    style={styles.button}
    onPress={onPress}
  />
);

const styles = StyleSheet.create({
  button: { marginLeft: -SPACING.md, marginRight: SPACING.xs },
});

export default MenuButton;
