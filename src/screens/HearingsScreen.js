import { useState } from 'react';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Footer from '../components/Footer';
import HearingCard from '../components/hearings/HearingCard';
import HearingMarker from '../components/hearings/HearingMarker';
import HearingMenu from '../components/hearings/HearingMenu';
import NextHearingCard from '../components/hearings/NextHearingCard';
import OutcomeSheet from '../components/hearings/OutcomeSheet';
import StaleCopyBanners from '../components/hearings/StaleCopyBanners';
import ListContent from '../components/ListContent';
import MatterScreen from '../components/matters/MatterScreen';
import ScreenTitle from '../components/ScreenTitle';
import TimelineItem from '../components/TimelineItem';
import { ROUTES } from '../constants/routes';
import { useTransitionTime } from '../contexts/TimeContext';
import { hasStarted, listUpcomingHearings } from '../domain/hearings';

const MARKER_OFFSET = 18;

const HearingTimeline = ({ matter, navigation }) => {
  const [menuHearing, setMenuHearing] = useState(null);
  const [outcomeHearing, setOutcomeHearing] = useState(null);
  const now = useTransitionTime(matter.hearings);
  const upcomingHearings = listUpcomingHearings(matter.hearings, now);

  const renderItem = ({ item: hearing, index }) => {
    const isNext = hearing === upcomingHearings[0];
    const marker = <HearingMarker isNext={isNext} hasStarted={hasStarted(hearing, now)} />;
    return (
      <TimelineItem
        marker={marker}
        markerOffset={MARKER_OFFSET}
        index={index}
        itemCount={matter.hearings.length}
      >
        {isNext ? (
          <NextHearingCard
            hearing={hearing}
            isArchived={matter.archived}
            onPress={() => setMenuHearing(hearing)}
          />
        ) : (
          <HearingCard
            hearing={hearing}
            hasStarted={hasStarted(hearing, now)}
            onPress={() => setMenuHearing(hearing)}
            onAddOutcome={() => setOutcomeHearing(hearing)}
          />
        )}
      </TimelineItem>
    );
  };

  return (
    <>
      <ListContent
        data={[...matter.hearings].reverse()}
        renderItem={renderItem}
        header={
          <>
            <ScreenTitle title="Hearings" />
            <StaleCopyBanners matter={matter} hearings={upcomingHearings} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="calendar-question-outline"
            title="No court date"
            message="Add the date from your court papers to get reminders."
          />
        }
      />
      <Footer>
        <Button
          label="Add hearing"
          icon="plus"
          onPress={() => navigation.navigate(ROUTES.HEARING_FORM, { matterId: matter.id })}
        />
      </Footer>
      {menuHearing && (
        <HearingMenu
          matter={matter}
          hearing={menuHearing}
          onRecordOutcome={() => setOutcomeHearing(menuHearing)}
          onClose={() => setMenuHearing(null)}
        />
      )}
      {outcomeHearing && (
        <OutcomeSheet
          matterId={matter.id}
          hearingId={outcomeHearing.id}
          onClose={() => setOutcomeHearing(null)}
        />
      )}
    </>
  );
};

const HearingsScreen = ({ navigation }) => (
  <MatterScreen>
    {(matter) => <HearingTimeline matter={matter} navigation={navigation} />}
  </MatterScreen>
);

export default HearingsScreen;
