import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import KeyboardAvoider from './KeyboardAvoider';

/** The container of every screen. It keeps content clear of the safe areas and the keyboard. */
const Screen = ({ header, hasTabBar = false, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: header ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
  };

  return (
    <KeyboardAvoider style={{ backgroundColor: colors.background }}>
      {header}
      <View style={[styles.content, insetStyle]}>{children}</View>
    </KeyboardAvoider>
  );
};

const styles = StyleSheet.create({
  content: { flex: 1 },
});

export default Screen;
