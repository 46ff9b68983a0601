import { StyleSheet, View } from 'react-native';
import { formatCourtAddress } from '../../domain/hearingCopies';
import { formatHearingLocation } from '../../domain/hearingText';
import { useCaseFile } from '../../hooks/useCaseFile';
import useExternalLinks from '../../hooks/useExternalLinks';
import { SPACING } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../AppText';
import Button from '../Button';
import HeroPanel from '../HeroPanel';
import Countdown from './Countdown';
import HearingDateTime from './HearingDateTime';

/** `hearing` is null when the matter has no court date today or ahead. */
const CourtDayHero = ({ matterId, hearing }) => {
  const lawyerPhone = useCaseFile(matterId).data?.lawyer?.phone;
  const { callNumber, openDirections } = useExternalLinks();

  if (!hearing) {
    return (
      <HeroPanel>
        <AppText role="heading" variant="screenTitle" color="accent">
          No court date
        </AppText>
      </HeroPanel>
    );
  }
  return (
    <HeroPanel>
      <AppText variant="sectionLabel" color="onHeroVariant">
        <HearingDateTime hearing={hearing} />
      </AppText>
      <Countdown hearing={hearing} />
      <AppText role="heading" variant="heading" color="onHero">
        {hearing.courthouse}
      </AppText>
      <AppText color="onHeroVariant">
        {joinDetails(
          formatHearingLocation({ courtroom: hearing.courtroom }),
          'Arrive early and allow all day',
        )}
      </AppText>
      <View style={styles.actions}>
        <Button
          label="Directions"
          icon="directions"
          variant="accent"
          onPress={() => openDirections(formatCourtAddress(hearing))}
          style={styles.action}
        />
        {lawyerPhone && (
          <Button
            label="Call lawyer"
            icon="phone-outline"
            variant="hero"
            onPress={() => callNumber(lawyerPhone)}
            style={styles.action}
          />
        )}
        {hearing.courtPhone && (
          <Button
            label="Call the court"
            icon="phone-outline"
            variant="hero"
            onPress={() => callNumber(hearing.courtPhone)}
            style={styles.action}
          />
        )}
      </View>
    </HeroPanel>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.md },
  action: { flexGrow: 1 },
});

export default CourtDayHero;
