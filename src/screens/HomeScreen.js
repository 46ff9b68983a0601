import Button from '../components/Button';
import CourthouseIllustration from '../components/CourthouseIllustration';
import EmptyState from '../components/EmptyState';
import ArchivedLink from '../components/home/ArchivedLink';
import HomeHeader from '../components/home/HomeHeader';
import MatterList from '../components/home/MatterList';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { ROUTES } from '../constants/routes';
import { useMatterGroups, useOverview } from '../hooks/useMatters';

const HomeContent = ({ overview, navigation }) => {
  const groups = useMatterGroups(overview);
  if (groups.upcoming.length + groups.earlier.length > 0) return <MatterList groups={groups} />;

  return (
    <ScrollContent>
      <HomeHeader />
      <EmptyState
        illustration={<CourthouseIllustration />}
        title={groups.archived.length > 0 ? 'No current matters' : 'No matters yet'}
        message="Add the date from your court papers. It takes less than a minute."
      >
        <Button
          label="Add matter"
          icon="plus"
          onPress={() => navigation.navigate(ROUTES.ADD_MATTER)}
        />
        <Button
          label="Restore from a backup"
          variant="text"
          onPress={() => navigation.navigate(ROUTES.RESTORE)}
        />
      </EmptyState>
      <ArchivedLink matterCount={groups.archived.length} />
    </ScrollContent>
  );
};

const HomeScreen = ({ navigation }) => (
  <Screen hasTabBar>
    <QueryBoundary query={useOverview()}>
      {(overview) => <HomeContent overview={overview} navigation={navigation} />}
    </QueryBoundary>
  </Screen>
);

export default HomeScreen;
