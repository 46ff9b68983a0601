import ArticleSections from '../components/guidance/ArticleSections';
import Header from '../components/Header';
import Screen from '../components/Screen';
import ScreenIntro from '../components/ScreenIntro';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import { PRIVACY_STATEMENT } from '../constants/privacyStatement';

const PrivacyScreen = () => (
  <Screen header={<Header caption="Settings" />}>
    <ScrollContent>
      <ScreenTitle title="Your privacy" />
      <ScreenIntro>What you put in Duly stays with you.</ScreenIntro>
      <ArticleSections sections={PRIVACY_STATEMENT} />
    </ScrollContent>
  </Screen>
);

export default PrivacyScreen;
