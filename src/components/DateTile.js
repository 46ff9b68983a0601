import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS, SPACING } from '../styles/tokens';
import { parseWallClock } from '../utils/dateFormat';
import AppText from './AppText';

const CAPTION_FORMATS = { month: 'LLL', weekday: 'ccc' };

const DateTile = ({ isoDate, captionUnit = 'month', ...viewProps }) => {
  const { colors } = useTheme();
  const date = parseWallClock(isoDate);

  return (
    <View style={[styles.tile, { backgroundColor: colors.surfaceVariant }]} {...viewProps}>
      <AppText variant="sectionLabel" color="secondary">
        {date.toFormat(CAPTION_FORMATS[captionUnit])}
      </AppText>
      <AppText variant="heading" style={styles.day}>
        {date.day}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    minWidth: 52,
    alignItems: 'center',
    padding: SPACING.xs,
    paddingTop: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  day: { marginTop: -SPACING.xs },
});

export default DateTile;
