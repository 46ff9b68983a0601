import { version } from '../../package.json';
import AppText from '../components/AppText';
import DisclaimerCard from '../components/DisclaimerCard';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import SectionHeader from '../components/SectionHeader';
import DataSettings from '../components/settings/DataSettings';
import PrivacySettings from '../components/settings/PrivacySettings';
import ReminderSettings from '../components/settings/ReminderSettings';

const SettingsScreen = () => (
  <Screen hasTabBar>
    <ScrollContent>
      <ScreenTitle title="Settings" />
      <ReminderSettings />
      <PrivacySettings />
      <DataSettings />
      <SectionHeader title="About" />
      <DisclaimerCard />
      <AppText variant="detail" color="onSurfaceVariant" isCentered>
        {`Duly version ${version}`}
      </AppText>
    </ScrollContent>
  </Screen>
);

export default SettingsScreen;
