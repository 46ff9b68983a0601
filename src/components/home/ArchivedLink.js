import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { formatCount } from '../../utils/textFormat';
import Row from '../Row';
import RowGroup from '../RowGroup';

const ArchivedLink = ({ matterCount }) => {
  const navigation = useNavigation();
  if (matterCount === 0) return null;
  return (
    <RowGroup>
      <Row
        icon="archive-outline"
        title="Archived"
        subtitle={formatCount(matterCount, 'matter')}
        onPress={() => navigation.navigate(ROUTES.ARCHIVED_MATTERS)}
      />
    </RowGroup>
  );
};

export default ArchivedLink;
