import { Checkbox } from 'expo-checkbox';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAdapters } from '../contexts/DependenciesContext';
import { SPACING } from '../styles/tokens';
import Row from './Row';

/** The whole row is the checkbox, so it is one large target and one screen reader stop. */
const CheckboxRow = ({ label, description, value, onChange, labelColor, accessory, children }) => {
  const { colors } = useTheme();
  const { haptics } = useAdapters();

  const handlePress = () => {
    haptics.playLightImpact();
    onChange(!value);
  };

  return (
    <Row
      role="checkbox"
      aria-checked={value}
      title={label}
      titleVariant="body"
      titleColor={labelColor}
      subtitle={description}
      trailing={null}
      accessory={accessory}
      onPress={handlePress}
      leading={
        <View
          aria-hidden
          inert
          style={[styles.box, !value && { borderWidth: 2, borderColor: colors.outline }]}
        >
          {value && <Checkbox value color={colors.checkbox} style={styles.checkbox} />}
        </View>
      }
    >
      {children}
    </Row>
  );
};

const styles = StyleSheet.create({
  box: {
    width: 26,
    height: 26,
    overflow: 'hidden',
    borderRadius: SPACING.sm,
    pointerEvents: 'none',
  },
  checkbox: { width: '100%', height: '100%' },
});

export default CheckboxRow;
