import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import ListContent from '../components/ListContent';
import MatterCard from '../components/matters/MatterCard';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import ScreenIntro from '../components/ScreenIntro';
import ScreenTitle from '../components/ScreenTitle';
import useArchiveActions from '../hooks/useArchiveActions';
import { useMatterGroups, useOverview } from '../hooks/useMatters';

const ArchivedList = ({ overview, navigation }) => {
  const { archived } = useMatterGroups(overview);
  const { unarchiveMatter } = useArchiveActions();

  return (
    <ListContent
      data={archived}
      keyExtractor={(entry) => entry.matter.id}
      renderItem={({ item }) => (
        <MatterCard matter={item.matter} hearing={item.hearing} onUnarchive={unarchiveMatter} />
      )}
      header={
        <>
          <ScreenTitle title="Archived" />
          <ScreenIntro>Matters here are kept, but send no reminders.</ScreenIntro>
        </>
      }
      ListEmptyComponent={
        <EmptyState
          icon="archive-outline"
          title="Nothing is archived"
          message="When a matter is over, archive it from its menu."
        >
          <Button label="Go to Matters" onPress={navigation.goBack} />
        </EmptyState>
      }
    />
  );
};

const ArchivedMattersScreen = ({ navigation }) => (
  <Screen header={<Header caption="Matters" />}>
    <QueryBoundary query={useOverview()}>
      {(overview) => <ArchivedList overview={overview} navigation={navigation} />}
    </QueryBoundary>
  </Screen>
);

export default ArchivedMattersScreen;
