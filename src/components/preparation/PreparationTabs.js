import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useLayoutMode from '../../hooks/useLayoutMode';
import { SHADOWS } from '../../styles/theme';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import AppText from '../AppText';
import Touchable from '../Touchable';

const TAB_LABELS = { bring: 'To bring', todo: 'To-do', question: 'Questions', script: 'Script' };

const PreparationTabs = ({ selectedTab, onSelect }) => {
  const { colors } = useTheme();
  const { hasLargeText } = useLayoutMode();
  const selectedStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.accentBorder,
    boxShadow: SHADOWS.card,
  };

  return (
    <View role="tablist" style={[styles.tabs, { backgroundColor: colors.surfaceVariant }]}>
      {Object.entries(TAB_LABELS).map(([tab, label]) => (
        <Touchable
          key={tab}
          role="tab"
          aria-selected={tab === selectedTab}
          onPress={() => onSelect(tab)}
          style={[
            styles.tab,
            hasLargeText && styles.halfWidthTab,
            tab === selectedTab ? selectedStyle : { borderColor: colors.transparent },
          ]}
        >
          <AppText
            variant="detailStrong"
            color={tab === selectedTab ? 'onSurface' : 'onSurfaceVariant'}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', padding: 3, borderRadius: RADIUS.control + 3 },
  tab: {
    flexGrow: 1,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  halfWidthTab: { flexBasis: '40%' },
});

export default PreparationTabs;
