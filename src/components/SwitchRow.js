import { Animated, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import { RADIUS } from '../styles/tokens';
import Row from './Row';

const THUMB_TRAVEL = 20;

/** The whole row is the switch, so it is one large target and one screen reader stop. */
const SwitchRow = ({ label, description, value, onChange }) => {
  const { colors } = useTheme();
  const translateX = useAnimatedNumber(value ? THUMB_TRAVEL : 0);

  return (
    <Row
      role="switch"
      aria-checked={value}
      title={label}
      subtitle={description}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, { backgroundColor: value ? colors.primary : colors.outline }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: colors.surface, transform: [{ translateX }] }]}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({
  track: { width: 50, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 24, height: 24, borderRadius: RADIUS.pill },
});

export default SwitchRow;
