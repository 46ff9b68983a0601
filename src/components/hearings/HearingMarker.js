import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../styles/tokens';
import Icon from '../Icon';

const HearingMarker = ({ isNext, hasStarted }) => {
  const { colors } = useTheme();

  if (isNext) {
    return (
      <View
        style={[
          styles.marker,
          styles.next,
          { backgroundColor: colors.accent, borderColor: colors.heroStart },
        ]}
      />
    );
  }
  return (
    <View
      style={[
        styles.marker,
        { borderColor: colors.accentBorder },
        hasStarted && { backgroundColor: colors.accentBorder },
      ]}
    >
      {hasStarted && <Icon name="check" size={16} color="onAccent" />}
    </View>
  );
};

const styles = StyleSheet.create({
  marker: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  next: { borderWidth: 7 },
});

export default HearingMarker;
