import AppText from '../components/AppText';
import CourtDayHero from '../components/hearings/CourtDayHero';
import MatterPrompts from '../components/matters/MatterPrompts';
import MatterScreen from '../components/matters/MatterScreen';
import PrepItemRow from '../components/preparation/PrepItemRow';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import RowList from '../components/RowList';
import SectionHeader from '../components/SectionHeader';
import { ROUTES } from '../constants/routes';
import { useTransitionTime } from '../contexts/TimeContext';
import { findHearingToAttend } from '../domain/hearings';
import { findPrompt } from '../domain/overview';
import { countProgress } from '../domain/preparation';
import { usePrepItems, useTogglePrepItem } from '../hooks/usePreparation';
import { formatProgress } from '../utils/textFormat';

const MAX_LISTED_QUESTION_COUNT = 3;

const CourtDay = ({ matter, prepItems, navigation }) => {
  const togglePrepItem = useTogglePrepItem(matter.id);
  const now = useTransitionTime(matter.hearings);
  const hearing = findHearingToAttend(matter.hearings, now);
  const prompt = findPrompt(matter.hearings, now);
  const bringItems = prepItems.filter((item) => item.kind === 'bring');
  const openQuestions = prepItems.filter((item) => item.kind === 'question' && !item.done);
  const openRoute = (route, params) =>
    navigation.navigate(route, { matterId: matter.id, ...params });

  return (
    <RowList
      data={bringItems}
      renderRow={(item) => <PrepItemRow item={item} onToggle={togglePrepItem} />}
      header={
        <>
          <CourtDayHero matterId={matter.id} hearing={hearing} />
          <MatterPrompts entries={prompt ? [{ matter, prompt }] : []} />
          <SectionHeader
            title="To bring"
            detail={bringItems.length > 0 && formatProgress(countProgress(bringItems))}
          />
        </>
      }
      ListEmptyComponent={
        <RowGroup>
          <Row
            icon="playlist-plus"
            title="List what to bring"
            onPress={() => openRoute(ROUTES.PREPARATION)}
          />
        </RowGroup>
      }
      footer={
        <RowGroup>
          <Row
            icon="script-text-outline"
            title="Read my script"
            onPress={() => openRoute(ROUTES.SCRIPT_READER)}
          />
          <Row
            icon="comment-question-outline"
            title="Questions for lawyer"
            subtitle={
              openQuestions.length > 0 ? `${openQuestions.length} still to ask` : 'None to ask'
            }
            onPress={() => openRoute(ROUTES.PREPARATION, { tab: 'question' })}
          >
            {openQuestions.slice(0, MAX_LISTED_QUESTION_COUNT).map((question) => (
              <AppText key={question.id} variant="detail" numberOfLines={2}>
                {question.text}
              </AppText>
            ))}
          </Row>
          <Row
            icon="clock-alert-outline"
            title="Running late or unwell?"
            onPress={() => openRoute(ROUTES.ARTICLE, { articleId: 'missedCourt' })}
          />
          <Row
            icon="printer-outline"
            title="Print court pack"
            subtitle="Phones must be off in court"
            onPress={() => openRoute(ROUTES.MATTER_PDF)}
          />
        </RowGroup>
      }
    />
  );
};

const CourtDayScreen = ({ navigation, route }) => (
  <MatterScreen isHero detailQuery={usePrepItems(route.params.matterId)}>
    {(matter, prepItems) => (
      <CourtDay matter={matter} prepItems={prepItems} navigation={navigation} />
    )}
  </MatterScreen>
);

export default CourtDayScreen;
