import { StyleSheet } from 'react-native';
import { formatHearingLocation } from '../../domain/hearingText';
import { SPACING } from '../../styles/tokens';
import AppText from '../AppText';
import HeroCard from '../HeroCard';
import HeroLine from '../HeroLine';
import NextReminderLine from '../reminders/NextReminderLine';
import SplitRow from '../SplitRow';
import Countdown from './Countdown';
import HearingDateTime from './HearingDateTime';

const NextHearingCard = ({ hearing, isArchived, onPress }) => (
  <HeroCard onPress={onPress} style={styles.card}>
    <SplitRow>
      <AppText variant="sectionLabel" color="onHeroVariant">
        Next
      </AppText>
      <Countdown hearing={hearing} pillTone="accent" />
    </SplitRow>
    <AppText variant="heading" color="onHero">
      <HearingDateTime hearing={hearing} />
    </AppText>
    <HeroLine icon="map-marker-outline">{formatHearingLocation(hearing)}</HeroLine>
    <NextReminderLine hearing={hearing} isArchived={isArchived} isCount />
  </HeroCard>
);

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
});

export default NextHearingCard;
