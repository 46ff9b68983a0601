import { NavigationContext, useIsFocused, useNavigation } from '@react-navigation/native';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { Portal, useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOverlay } from '../contexts/OverlayContext';
import useAnimatedNumber from '../hooks/useAnimatedNumber';
import useHardwareBack from '../hooks/useHardwareBack';
import { RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';
import Footer from './Footer';
import IconButton from './IconButton';
import KeyboardAvoider from './KeyboardAvoider';
import Layer from './Layer';
import OverlayTitle from './OverlayTitle';
import ScrollContent from './ScrollContent';

const SLIDE_DISTANCE = 320;

const SheetLayer = ({ title, subtitle, footer, onClose, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isCovered = useOverlay();
  const translateY = useAnimatedNumber(0, SLIDE_DISTANCE);
  useHardwareBack(onClose);

  const panelStyle = {
    marginTop: insets.top + SPACING.xxl,
    paddingBottom: insets.bottom,
    backgroundColor: colors.background,
    borderColor: colors.outlineVariant,
    transform: [{ translateY }],
  };

  return (
    <Layer isCovered={isCovered} style={StyleSheet.absoluteFill}>
      <KeyboardAvoider style={[styles.backdrop, { backgroundColor: colors.backdrop }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          role="dialog"
          aria-label={title}
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.panel, panelStyle]}
        >
          <View style={styles.header}>
            <View style={styles.titles}>
              <OverlayTitle>{title}</OverlayTitle>
              {subtitle && (
                <AppText variant="detail" color="onSurfaceVariant" numberOfLines={3}>
                  {subtitle}
                </AppText>
              )}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollContent style={styles.content}>{children}</ScrollContent>
          {footer && <Footer>{footer}</Footer>}
        </Animated.View>
      </KeyboardAvoider>
    </Layer>
  );
};

/**
 * A bottom sheet, open while it is mounted and its screen is focused. It is not a native Modal,
 * which would draw above the app lock.
 */
const Sheet = (layerProps) => {
  const navigation = useNavigation();
  if (!useIsFocused()) return null;

  // A Portal renders outside its screen, so the screen's navigation context is provided again.
  return (
    <Portal>
      <NavigationContext.Provider value={navigation}>
        <SheetLayer {...layerProps} />
      </NavigationContext.Provider>
    </Portal>
  );
};

const styles = StyleSheet.create({
  backdrop: { justifyContent: 'flex-end', overflow: 'hidden' },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    flexDirection: 'row',
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
  },
  titles: { flex: 1, paddingTop: SPACING.sm, paddingBottom: SPACING.lg },
  content: { flexGrow: 0 },
});

export default Sheet;
