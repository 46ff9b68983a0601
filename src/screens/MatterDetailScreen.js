import Banner from '../components/Banner';
import Header from '../components/Header';
import StaleCopyBanners from '../components/hearings/StaleCopyBanners';
import AppLockOffer from '../components/matters/AppLockOffer';
import MatterHero from '../components/matters/MatterHero';
import MatterMenu from '../components/matters/MatterMenu';
import MatterPrompts from '../components/matters/MatterPrompts';
import SectionTiles from '../components/matters/SectionTiles';
import QueryBoundary from '../components/QueryBoundary';
import HibernationNotice from '../components/reminders/HibernationNotice';
import OutcomePromptOffer from '../components/reminders/OutcomePromptOffer';
import ReminderProblemBanner from '../components/reminders/ReminderProblemBanner';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import { ROUTES } from '../constants/routes';
import { useTransitionTime } from '../contexts/TimeContext';
import { listUpcomingHearings } from '../domain/hearings';
import { findPrompt } from '../domain/overview';
import useArchiveActions from '../hooks/useArchiveActions';
import { useMatter } from '../hooks/useMatters';

const MatterDetail = ({ matter, navigation }) => {
  const { unarchiveMatter } = useArchiveActions();
  const now = useTransitionTime(matter.hearings);
  const upcomingHearings = listUpcomingHearings(matter.hearings, now);
  const [nextHearing] = upcomingHearings;
  const prompt = findPrompt(matter.hearings, now);
  const params = { matterId: matter.id };

  return (
    <ScrollContent>
      <MatterHero matter={matter} nextHearing={nextHearing} />
      {matter.archived ? (
        <Banner
          icon="archive-outline"
          title="This matter is archived"
          actions={[{ label: 'Unarchive', onPress: () => unarchiveMatter(matter.id) }]}
        />
      ) : (
        <>
          <ReminderProblemBanner />
          <MatterPrompts entries={prompt ? [{ matter, prompt }] : []} />
        </>
      )}
      <StaleCopyBanners matter={matter} hearings={upcomingHearings} />
      {matter.redactNotifications && <AppLockOffer />}
      <SectionTiles matter={matter} upcomingCount={upcomingHearings.length} />
      <RowGroup>
        <Row
          icon="bank-outline"
          title="Court day"
          subtitle="The whole day on one screen"
          onPress={() => navigation.navigate(ROUTES.COURT_DAY, params)}
        />
        <Row
          icon="printer-outline"
          title="Print court pack"
          subtitle="A paper copy to take in with you"
          onPress={() => navigation.navigate(ROUTES.MATTER_PDF, params)}
        />
      </RowGroup>
      {nextHearing && !matter.archived && (
        <>
          <OutcomePromptOffer />
          <HibernationNotice matter={matter} hearing={upcomingHearings.at(-1)} />
        </>
      )}
    </ScrollContent>
  );
};

const MatterDetailScreen = ({ navigation, route }) => {
  const query = useMatter(route.params.matterId);
  return (
    <Screen
      header={
        <Header
          isHero={query.isPending || Boolean(query.data)}
          action={query.data && <MatterMenu matter={query.data} />}
        />
      }
    >
      <QueryBoundary query={query}>
        {(matter) => <MatterDetail matter={matter} navigation={navigation} />}
      </QueryBoundary>
    </Screen>
  );
};

export default MatterDetailScreen;
