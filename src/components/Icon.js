import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from 'react-native-paper';

/** A decorative icon. `color` is a theme color token. */
const Icon = ({ name, size = 24, color = 'secondary' }) => {
  const { colors } = useTheme();
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
};

export default Icon;
