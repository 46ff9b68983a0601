import { LEGAL_NOTICE } from '../../constants/disclaimer';
import Banner from '../Banner';

const LegalNotice = () => (
  <Banner tone="neutral" icon="information-outline" message={LEGAL_NOTICE} />
);

export default LegalNotice;
