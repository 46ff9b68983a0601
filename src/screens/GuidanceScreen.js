import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import HeroCard from '../components/HeroCard';
import Icon from '../components/Icon';
import Row from '../components/Row';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import SectionHeader from '../components/SectionHeader';
import { COURT_ARTICLES } from '../constants/guidance/courtArticles';
import { HELP_ARTICLES } from '../constants/guidance/helpArticles';
import { ROUTES } from '../constants/routes';
import useLayoutMode from '../hooks/useLayoutMode';
import { SPACING } from '../styles/tokens';

const { whatToExpect: FEATURED_ARTICLE, ...OTHER_COURT_ARTICLES } = COURT_ARTICLES;

const GuidanceScreen = ({ navigation }) => {
  const { isCompact } = useLayoutMode();
  const openArticle = (articleId) => navigation.navigate(ROUTES.ARTICLE, { articleId });

  const renderArticleRows = (articles) =>
    Object.entries(articles).map(([articleId, { icon, title, summary }]) => (
      <Row
        key={articleId}
        icon={icon}
        title={title}
        subtitle={summary}
        onPress={() => openArticle(articleId)}
      />
    ));

  return (
    <Screen hasTabBar>
      <ScrollContent>
        <ScreenTitle title="Guidance" />
        <HeroCard onPress={() => openArticle('whatToExpect')} style={styles.hero}>
          <View style={styles.heroText}>
            <AppText variant="sectionLabel" color="onHeroVariant">
              Start here
            </AppText>
            <AppText variant="heading" color="onHero">
              {FEATURED_ARTICLE.title}
            </AppText>
            <AppText variant="detail" color="onHeroVariant">
              {FEATURED_ARTICLE.summary}
            </AppText>
          </View>
          {!isCompact && <Icon name={FEATURED_ARTICLE.icon} size={64} color="accent" />}
        </HeroCard>
        <RowGroup>{renderArticleRows(OTHER_COURT_ARTICLES)}</RowGroup>
        <SectionHeader title="More help" />
        <RowGroup>
          {renderArticleRows(HELP_ARTICLES)}
          <Row
            icon="book-alphabet"
            title="Court words explained"
            onPress={() => navigation.navigate(ROUTES.GLOSSARY)}
          />
          <Row
            icon="phone-outline"
            title="Help lines"
            onPress={() => navigation.navigate(ROUTES.HELP_LINES)}
          />
        </RowGroup>
      </ScrollContent>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  heroText: { flex: 1, gap: SPACING.xs },
});

export default GuidanceScreen;
