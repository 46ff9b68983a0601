import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MATTER_TYPE_SHORT_LABELS } from '../../constants/labels';
import { ROUTES } from '../../constants/routes';
import useLayoutMode from '../../hooks/useLayoutMode';
import { SPACING } from '../../styles/tokens';
import AppText from '../AppText';
import Card from '../Card';
import DateTile from '../DateTile';
import Countdown from '../hearings/Countdown';
import HearingDateTime from '../hearings/HearingDateTime';
import OutcomeSummary from '../hearings/OutcomeSummary';
import IconTile from '../IconTile';
import LinkButton from '../LinkButton';
import RowDivider from '../RowDivider';
import SplitRow from '../SplitRow';
import Touchable from '../Touchable';

const CardAction = ({ label, matter, onPress }) => (
  <>
    <RowDivider />
    <LinkButton
      label={label}
      aria-label={`${label}: ${matter.title}`}
      onPress={onPress}
      style={styles.action}
    />
  </>
);

/** `hearing` is the matter's next or last hearing, or null. */
const MatterCard = ({ matter, hearing, onUnarchive }) => {
  const navigation = useNavigation();
  const { hasLargeText, isCompact } = useLayoutMode();
  const params = { matterId: matter.id };

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        onPress={() => navigation.navigate(ROUTES.MATTER_DETAIL, params)}
        style={styles.content}
      >
        {hearing && !isCompact && <DateTile isoDate={hearing.localDateTime} aria-hidden />}
        {!hearing && <IconTile icon="calendar-question-outline" />}
        <View style={styles.text}>
          <SplitRow style={!hasLargeText && styles.titleRow}>
            <AppText variant="cardTitle">{matter.title}</AppText>
            {hearing && <Countdown hearing={hearing} pillTone="neutral" />}
          </SplitRow>
          <AppText variant="detail" color="onSurfaceVariant">
            {MATTER_TYPE_SHORT_LABELS[matter.matterType]} ·{' '}
            {hearing ? <HearingDateTime hearing={hearing} /> : 'No court date'}
          </AppText>
          {hearing && (
            <>
              <AppText variant="detail" color="onSurfaceVariant">
                {hearing.courthouse}
              </AppText>
              <OutcomeSummary hearing={hearing} numberOfLines={2} />
            </>
          )}
        </View>
      </Touchable>
      {matter.archived && (
        <CardAction label="Unarchive" matter={matter} onPress={() => onUnarchive(matter.id)} />
      )}
      {!matter.archived && !hearing && (
        <CardAction
          label="Add a court date"
          matter={matter}
          onPress={() => navigation.navigate(ROUTES.HEARING_FORM, params)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.lg },
  text: { flex: 1 },
  titleRow: { flexWrap: 'nowrap', alignItems: 'flex-start' },
  action: { paddingHorizontal: SPACING.lg },
});

export default memo(MatterCard);
