import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { ROUTES } from '../constants/routes';
import { SPACING } from '../styles/tokens';

const TABS = {
  [ROUTES.HOME]: { label: 'Matters', icon: 'folder-outline' },
  [ROUTES.GUIDANCE]: { label: 'Guidance', icon: 'book-open-page-variant-outline' },
  [ROUTES.SETTINGS]: { label: 'Settings', icon: 'cog-outline' },
};

const TabBar = ({ state, navigation, insets }) => {
  const { colors } = useTheme();
  const barStyle = {
    paddingBottom: insets.bottom,
    backgroundColor: colors.tabBar,
    borderColor: colors.accentBorder,
  };

  return (
    <View role="tablist" style={[styles.bar, barStyle]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'onTabBar';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.accent }]} />}
            <Icon name={icon} color={color} />
            <AppText variant="caption" color={color} numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 2 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: SPACING.sm },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 32,
    height: 3,
    borderBottomLeftRadius: 3,
    borderBottomRightRadius: 3,
  },
});

export default TabBar;
