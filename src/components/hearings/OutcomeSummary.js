import { StyleSheet, View } from 'react-native';
import { OUTCOME_TYPE_LABELS } from '../../constants/labels';
import { SPACING } from '../../styles/tokens';
import AppText from '../AppText';
import Pill from '../Pill';

const OutcomeSummary = ({ hearing, numberOfLines }) => {
  if (!hearing.outcomeType && !hearing.outcome) return null;
  return (
    <View style={styles.summary}>
      {hearing.outcomeType && <Pill label={OUTCOME_TYPE_LABELS[hearing.outcomeType]} />}
      {hearing.outcome && (
        <AppText variant="detail" numberOfLines={numberOfLines}>
          {hearing.outcome}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { alignItems: 'flex-start', gap: SPACING.xs, marginTop: SPACING.xs },
});

export default OutcomeSummary;
