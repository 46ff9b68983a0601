import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ROUTES } from '../../constants/routes';
import CollapsedBanners from '../CollapsedBanners';
import HearingDateTime from '../hearings/HearingDateTime';
import OutcomeSheet from '../hearings/OutcomeSheet';

const PROMPT_TITLES = { outcome: 'What happened at court?', courtDate: 'Needs a court date' };

/** Asks for what `entries`, each `{ matter, prompt }`, are missing. */
const MatterPrompts = ({ entries }) => {
  const navigation = useNavigation();
  const [openHearing, setOpenHearing] = useState(null);

  const notices = entries.map(({ matter, prompt: { type, hearing } }) => ({
    key: matter.id,
    icon: 'calendar-question-outline',
    title: PROMPT_TITLES[type],
    subtitle: hearing ? (
      <>
        {`${matter.title}\n`}
        <HearingDateTime hearing={hearing} />
      </>
    ) : (
      matter.title
    ),
    onPress: () =>
      hearing
        ? setOpenHearing(hearing)
        : navigation.navigate(ROUTES.HEARING_FORM, { matterId: matter.id }),
  }));
  const titles = new Set(notices.map((notice) => notice.title));

  return (
    <>
      <CollapsedBanners
        notices={notices}
        groupTitle={titles.size === 1 ? notices[0].title : 'Needs an update'}
      />
      {openHearing && (
        <OutcomeSheet
          matterId={openHearing.matterId}
          hearingId={openHearing.id}
          onClose={() => setOpenHearing(null)}
        />
      )}
    </>
  );
};

export default MatterPrompts;
