import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../styles/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

const BACK_BUTTONS = {
  back: { icon: 'arrow-left', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
};

const HeroStatusBar = () => useIsFocused() && <StatusBar style="light" />;

/** The top bar. `caption` names the parent screen. `backButton` is 'back', 'close' or null. */
const Header = ({ title, caption, backButton = 'back', isHero = false, action }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <View
      style={[
        styles.header,
        { paddingTop: insets.top + SPACING.xs },
        isHero && { backgroundColor: colors.heroStart },
      ]}
    >
      {isHero && <HeroStatusBar />}
      {backButton && (
        <IconButton
          {...BACK_BUTTONS[backButton]}
          color={isHero ? 'onHero' : 'onSurface'}
          onPress={navigation.goBack}
        />
      )}
      <View style={styles.text}>
        {title && (
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
        )}
        {caption && (
          <AppText color={isHero ? 'onHeroVariant' : 'onSurfaceVariant'} numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  text: { flex: 1, paddingLeft: 2, paddingRight: SPACING.sm },
});

export default Header;
