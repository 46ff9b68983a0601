import { StyleSheet, Text } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_DISPLAY_FONT_SCALE, MIN_DISPLAY_FONT_SIZE, TYPOGRAPHY } from '../styles/tokens';
import { preventUnitBreaks } from '../utils/textFormat';

/** `variant` is a key of TYPOGRAPHY and `color` is a theme color token. */
const AppText = ({
  variant = 'body',
  color = 'onSurface',
  isCentered = false,
  style,
  children,
  ...textProps
}) => {
  const { colors } = useTheme();
  const isDisplayText = TYPOGRAPHY[variant].fontSize >= MIN_DISPLAY_FONT_SIZE;

  return (
    <Text
      maxFontSizeMultiplier={isDisplayText ? MAX_DISPLAY_FONT_SCALE : undefined}
      style={[
        styles.text,
        styles[variant],
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? preventUnitBreaks(children) : children}
    </Text>
  );
};

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});

export default AppText;
