import { useTheme } from 'react-native-paper';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../styles/tokens';

/** Returns the box style that text fields and picker buttons share. */
const useFieldStyle = ({ hasError, isFocused = false }) => {
  const { colors } = useTheme();
  const borderWidth = hasError || isFocused ? 2 : 1;
  const validBorderColor = isFocused ? colors.primary : colors.outline;

  return {
    minHeight: CONTROL_HEIGHT,
    // The padding absorbs the thicker border, so the text does not move.
    paddingHorizontal: 15 - borderWidth,
    paddingVertical: SPACING.md + 1 - borderWidth,
    borderWidth,
    borderRadius: RADIUS.control,
    borderColor: hasError ? colors.error : validBorderColor,
    backgroundColor: colors.surface,
  };
};

export default useFieldStyle;
