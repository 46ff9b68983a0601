import { StyleSheet } from 'react-native';
import { MATTER_TYPE_SHORT_LABELS } from '../../constants/labels';
import { SPACING } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../AppText';
import Countdown from '../hearings/Countdown';
import HearingHeroLines from '../hearings/HearingHeroLines';
import HeroPanel from '../HeroPanel';
import NextReminderLine from '../reminders/NextReminderLine';

const MatterHero = ({ matter, nextHearing }) => {
  const hearing = nextHearing ?? matter.hearings.at(-1);

  return (
    <HeroPanel>
      <AppText role="heading" variant="heading" color="onHero">
        {matter.title}
      </AppText>
      <AppText variant="detail" color="onHeroVariant" selectable style={styles.details}>
        {joinDetails(MATTER_TYPE_SHORT_LABELS[matter.matterType], matter.reference)}
      </AppText>
      {hearing ? (
        <>
          <Countdown hearing={hearing} />
          <HearingHeroLines hearing={hearing} />
        </>
      ) : (
        <AppText variant="screenTitle" color="accent">
          No court date
        </AppText>
      )}
      {nextHearing && <NextReminderLine hearing={nextHearing} isArchived={matter.archived} />}
    </HeroPanel>
  );
};

const styles = StyleSheet.create({
  details: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
});

export default MatterHero;
