import { StyleSheet, View } from 'react-native';
// The package root would also bundle its agenda and timeline views and their dependencies.
import Calendar from 'react-native-calendars/src/calendar';
import { WEEKDAY_LABELS } from '../../constants/time';
import { SPACING } from '../../styles/tokens';
import AppText from '../AppText';
import Card from '../Card';
import CalendarDay from './CalendarDay';

const MONDAY = 1;
const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

const WeekdayHeader = () => (
  <View style={styles.weekdays} aria-hidden>
    {Object.values(WEEKDAY_LABELS).map((label) => (
      <AppText
        key={label}
        variant="caption"
        color="onSurfaceVariant"
        isCentered
        style={styles.weekday}
      >
        {label[0]}
      </AppText>
    ))}
  </View>
);

/** `markings` maps an ISO date to the `marking` of its CalendarDay. */
const MonthGrid = ({ isoMonth, markings, onSelectDate }) => (
  <Card isPadded={false} style={styles.card}>
    <Calendar
      initialDate={`${isoMonth}-01`}
      firstDay={MONDAY}
      hideExtraDays
      disableMonthChange
      theme={CALENDAR_THEME}
      customHeader={WeekdayHeader}
      dayComponent={CalendarDay}
      markedDates={markings}
      onDayPress={({ dateString }) => onSelectDate(dateString)}
    />
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.sm },
  weekdays: { flexDirection: 'row', paddingVertical: SPACING.sm },
  weekday: { flex: 1 },
});

export default MonthGrid;
