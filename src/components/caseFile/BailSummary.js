import { StyleSheet } from 'react-native';
import { BAIL_STATUS_LABELS } from '../../constants/labels';
import { formatWeekdays, hasReportingReminders } from '../../domain/caseFile';
import { SPACING } from '../../styles/tokens';
import { formatTime } from '../../utils/dateFormat';
import Card from '../Card';
import IconLine from '../IconLine';
import Pill from '../Pill';
import LabelledText from './LabelledText';

const BailSummary = ({ bail, isArchived }) => {
  const hasReminders = hasReportingReminders(bail) && !isArchived;

  return (
    <Card style={styles.card}>
      <Pill
        label={BAIL_STATUS_LABELS[bail.status]}
        tone={bail.status === 'onBail' ? 'warning' : 'neutral'}
        style={styles.status}
      />
      <LabelledText label="Conditions" text={bail.conditions} />
      <LabelledText label="Reporting days" text={bail.reportingDays} />
      {hasReminders && (
        <IconLine icon="bell-outline">{`${formatWeekdays(bail.reportingWeekdays)} at ${formatTime(bail.reportingTime)}`}</IconLine>
      )}
      {!hasReminders && bail.reportingDays && (
        <IconLine icon="bell-off-outline" variant="detailStrong" color="warning">
          No reminder set
        </IconLine>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  status: { alignSelf: 'flex-start' },
});

export default BailSummary;
