import { listStaleCopyFields } from '../../domain/hearingCopies';
import useHearingCopies from '../../hooks/useHearingCopies';
import Banner from '../Banner';
import HearingDateTime from './HearingDateTime';

/** Warns about each calendar or text copy that was made before one of `hearings` moved. */
const StaleCopyBanners = ({ matter, hearings }) => {
  const { addToCalendar, shareAsText, dismissStaleCopy } = useHearingCopies(matter);

  const copies = {
    calendarCopyKey: {
      title: 'Your calendar copy is out of date',
      advice: 'Delete the old entry from your calendar.',
      label: 'Add it again',
      onPress: addToCalendar,
    },
    textCopyKey: {
      title: 'The date you shared is out of date',
      advice: 'Tell anyone you gave it to.',
      label: 'Send it again',
      onPress: shareAsText,
    },
  };

  return hearings.flatMap((hearing) =>
    listStaleCopyFields(hearing).map((field) => {
      const { title, advice, label, onPress } = copies[field];
      return (
        <Banner
          key={`${hearing.id}:${field}`}
          icon="calendar-alert"
          title={title}
          message={
            <>
              Now: <HearingDateTime hearing={hearing} />, {hearing.courthouse}. {advice}
            </>
          }
          actions={[
            { label, onPress: () => onPress(hearing) },
            { label: "I've fixed it", onPress: () => dismissStaleCopy(hearing, field) },
          ]}
        />
      );
    }),
  );
};

export default StaleCopyBanners;
