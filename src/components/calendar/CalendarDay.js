import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MAX_DISPLAY_FONT_SCALE, RADIUS, TOUCH_TARGET_SIZE } from '../../styles/tokens';
import { formatDateWithYear } from '../../utils/dateFormat';
import AppText from '../AppText';
import Touchable from '../Touchable';

/** The dayComponent of react-native-calendars. `marking` holds the flags read below. */
const CalendarDay = ({ date, marking = {}, onPress }) => {
  const { colors } = useTheme();
  const { isToday, isSelected, hasHearing, hasOtherEvent } = marking;
  const label = [
    formatDateWithYear(date.dateString),
    isToday && 'today',
    hasHearing && 'court',
    hasOtherEvent && 'something to do',
    isSelected && 'selected',
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress(date)}
      style={[styles.day, isSelected && { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={[
          styles.circle,
          { borderColor: isToday ? colors.accentBorder : colors.transparent },
          hasHearing && { backgroundColor: colors.primary },
        ]}
      >
        <AppText
          variant={isToday || hasHearing || isSelected ? 'bodyStrong' : 'body'}
          color={hasHearing ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}
        >
          {date.day}
        </AppText>
      </View>
      <View style={[styles.dot, hasOtherEvent && { backgroundColor: colors.secondary }]} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 1,
    borderRadius: RADIUS.control,
  },
  circle: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },
});

export default CalendarDay;
