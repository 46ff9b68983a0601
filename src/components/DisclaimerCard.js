import { DISCLAIMER_TEXT, DISCLAIMER_TITLE } from '../constants/disclaimer';
import AppText from './AppText';
import Card from './Card';

const DisclaimerCard = () => (
  <Card>
    <AppText variant="bodyStrong">{DISCLAIMER_TITLE}</AppText>
    <AppText color="onSurfaceVariant">{DISCLAIMER_TEXT}</AppText>
  </Card>
);

export default DisclaimerCard;
