import { useRoute } from '@react-navigation/native';
import { useMatter } from '../../hooks/useMatters';
import Header from '../Header';
import QueryBoundary from '../QueryBoundary';
import Screen from '../Screen';

/**
 * A screen of the matter in the route's params. It renders `children(matter, detail)` once the
 * matter and the optional `detailQuery` have loaded. With a `formTitle` it has a form's header.
 */
const MatterScreen = ({ detailQuery, formTitle, isHero, children }) => {
  const matterQuery = useMatter(useRoute().params.matterId);
  const header = formTitle ? (
    <Header title={formTitle} backButton="close" />
  ) : (
    <Header caption={matterQuery.data?.title} isHero={isHero} />
  );

  const renderContent = (matter) =>
    detailQuery ? (
      <QueryBoundary query={detailQuery}>{(detail) => children(matter, detail)}</QueryBoundary>
    ) : (
      children(matter)
    );

  return (
    <Screen header={header}>
      <QueryBoundary query={matterQuery}>{renderContent}</QueryBoundary>
    </Screen>
  );
};

export default MatterScreen;
