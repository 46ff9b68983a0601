import ArticleSections from '../components/guidance/ArticleSections';
import CallRow from '../components/guidance/CallRow';
import LegalNotice from '../components/guidance/LegalNotice';
import MatterCallRows from '../components/guidance/MatterCallRows';
import Header from '../components/Header';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenIntro from '../components/ScreenIntro';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import { COURT_ARTICLES } from '../constants/guidance/courtArticles';
import { HELP_ARTICLES } from '../constants/guidance/helpArticles';
import { HELP_LINE_GROUPS } from '../constants/guidance/helpLines';
import { ROUTES } from '../constants/routes';

const ARTICLES = { ...COURT_ARTICLES, ...HELP_ARTICLES };
const HELP_LINES = HELP_LINE_GROUPS.flatMap((group) => group.lines);

const ArticleScreen = ({ navigation, route }) => {
  const { articleId, matterId, isAfterCourt } = route.params;
  const { title, intro, sections, isTimeline, helpLineNames } = ARTICLES[articleId];

  return (
    <Screen header={<Header caption="Guidance" />}>
      <ScrollContent>
        <ScreenTitle title={title} />
        <ScreenIntro>{intro}</ScreenIntro>
        {matterId && <MatterCallRows matterId={matterId} />}
        {helpLineNames && (
          <RowGroup>
            {HELP_LINES.filter((line) => helpLineNames.includes(line.name)).map((line) => (
              <CallRow key={line.name} {...line} />
            ))}
            <Row
              icon="format-list-bulleted"
              title="Legal Aid and other help lines"
              onPress={() => navigation.navigate(ROUTES.HELP_LINES)}
            />
          </RowGroup>
        )}
        <ArticleSections
          sections={sections.filter((section) => !(isAfterCourt && section.isBeforeCourt))}
          isTimeline={isTimeline}
        />
        <LegalNotice />
      </ScrollContent>
    </Screen>
  );
};

export default ArticleScreen;
