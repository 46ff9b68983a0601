import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useLayoutMode from '../hooks/useLayoutMode';
import { TONES } from '../styles/theme';
import { RADIUS } from '../styles/tokens';
import Icon from './Icon';

/** A decorative tile. Large text omits it, to leave the width to the words. */
const IconTile = ({ icon, tone = 'secondary' }) => {
  const { colors } = useTheme();
  if (useLayoutMode().hasLargeText) return null;

  return (
    <View style={[styles.tile, { backgroundColor: colors[TONES[tone].background] }]}>
      <Icon name={icon} color={TONES[tone].foreground} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
});

export default IconTile;
