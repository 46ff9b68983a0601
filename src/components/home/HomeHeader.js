import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import IconButton from '../IconButton';
import ReminderProblemBanner from '../reminders/ReminderProblemBanner';
import ScreenTitle from '../ScreenTitle';

const HomeHeader = ({ hasCalendar = false }) => {
  const navigation = useNavigation();
  return (
    <>
      <ScreenTitle title="Matters">
        {hasCalendar && (
          <IconButton
            icon="calendar-month-outline"
            label="Calendar"
            tone="secondary"
            onPress={() => navigation.navigate(ROUTES.CALENDAR)}
          />
        )}
      </ScreenTitle>
      <ReminderProblemBanner />
    </>
  );
};

export default HomeHeader;
