import AppText from './AppText';
import ProgressBar from './ProgressBar';

const LabelledProgress = ({ label, fraction }) => (
  <>
    <AppText variant="detail" color="onSurfaceVariant" isCentered aria-hidden>
      {label}
    </AppText>
    <ProgressBar label={label} value={fraction} />
  </>
);

export default LabelledProgress;
