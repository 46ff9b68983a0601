import { StyleSheet } from 'react-native';
import { useTime } from '../../contexts/TimeContext';
import {
  formatHearingDay,
  formatHearingLocation,
  formatHearingTime,
} from '../../domain/hearingText';
import { SPACING } from '../../styles/tokens';
import { joinDetails } from '../../utils/textFormat';
import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';
import LinkButton from '../LinkButton';
import SplitRow from '../SplitRow';
import Touchable from '../Touchable';
import Countdown from './Countdown';
import OutcomeSummary from './OutcomeSummary';

/** A timeline entry other than the next hearing. */
const HearingCard = ({ hearing, hasStarted, onPress, onAddOutcome }) => {
  const { now, deviceTimeZone } = useTime();

  return (
    <Card isPadded={false}>
      <Touchable onPress={onPress} style={styles.content}>
        <SplitRow>
          <AppText variant="cardTitle">{formatHearingDay(hearing, now)}</AppText>
          {hasStarted ? (
            <Icon name="dots-vertical" size={20} color="onSurfaceVariant" />
          ) : (
            <Countdown hearing={hearing} pillTone="neutral" />
          )}
        </SplitRow>
        <AppText variant="detail" color="onSurfaceVariant">
          {joinDetails(formatHearingTime(hearing, deviceTimeZone), formatHearingLocation(hearing))}
        </AppText>
        <OutcomeSummary hearing={hearing} numberOfLines={6} />
      </Touchable>
      {hasStarted && !hearing.outcomeType && (
        <LinkButton label="Add what happened" onPress={onAddOutcome} style={styles.link} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  content: { gap: 2, padding: SPACING.lg },
  link: { marginTop: -SPACING.lg, paddingHorizontal: SPACING.lg },
});

export default HearingCard;
