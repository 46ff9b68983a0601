import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useTime } from '../../contexts/TimeContext';
import { hasStarted } from '../../domain/hearings';
import { formatHearingDate, formatHearingDateTime } from '../../domain/hearingText';
import useConfirmDelete from '../../hooks/useConfirmDelete';
import useHearingCopies from '../../hooks/useHearingCopies';
import { useHearingMutations } from '../../hooks/useHearings';
import ActionSheet from '../ActionSheet';

const HearingMenu = ({ matter, hearing, onRecordOutcome, onClose }) => {
  const navigation = useNavigation();
  const time = useTime();
  const { deleteHearing } = useHearingMutations();
  const { addToCalendar, shareAsText } = useHearingCopies(matter);
  const confirmDelete = useConfirmDelete();
  const isAhead = !hasStarted(hearing, time.now);

  const handleDelete = () =>
    confirmDelete({
      name: `the hearing on ${formatHearingDate(hearing, time.now)}`,
      message: isAhead
        ? "Its reminders will stop. This doesn't change your date with the court."
        : undefined,
      onDelete: () => deleteHearing(hearing.id),
    });

  return (
    <ActionSheet
      title={formatHearingDateTime(hearing, time)}
      subtitle={hearing.courthouse}
      onClose={onClose}
      actions={[
        !isAhead && {
          title: hearing.outcomeType ? 'Change what happened' : 'Add what happened',
          icon: 'calendar-question-outline',
          onPress: onRecordOutcome,
        },
        {
          title: 'Edit',
          icon: 'pencil-outline',
          onPress: () =>
            navigation.navigate(ROUTES.HEARING_FORM, {
              matterId: matter.id,
              hearingId: hearing.id,
            }),
        },
        isAhead && {
          title: 'Add to my calendar',
          icon: 'calendar-plus',
          onPress: () => addToCalendar(hearing),
        },
        isAhead && {
          title: 'Send the date to someone',
          icon: 'share-variant-outline',
          onPress: () => shareAsText(hearing),
        },
        { title: 'Delete', icon: 'trash-can-outline', tone: 'error', onPress: handleDelete },
      ]}
    />
  );
};

export default HearingMenu;
