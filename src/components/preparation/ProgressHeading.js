import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import { formatProgress } from '../../utils/textFormat';
import AppText from '../AppText';
import ProgressBar from '../ProgressBar';
import SplitRow from '../SplitRow';

const ProgressHeading = ({ title, progress }) => (
  <View style={styles.heading}>
    <SplitRow>
      <AppText role="heading" variant="cardTitle">
        {title}
      </AppText>
      <AppText variant="detail" color="onSurfaceVariant">
        {formatProgress(progress)}
      </AppText>
    </SplitRow>
    <ProgressBar label="Progress" value={progress.doneCount} maxValue={progress.totalCount} />
  </View>
);

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm, padding: SPACING.xs },
});

export default ProgressHeading;
