import { formatCount } from '../../utils/textFormat';
import Banner from '../Banner';

const MissingDocumentsBanner = ({ names }) =>
  names.length > 0 && (
    <Banner
      icon="file-remove-outline"
      title={`${formatCount(names.length, 'document is', 'documents are')} not in this file`}
      message={names.join('\n')}
    />
  );

export default MissingDocumentsBanner;
