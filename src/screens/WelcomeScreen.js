import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import DisclaimerCard from '../components/DisclaimerCard';
import Footer from '../components/Footer';
import Header from '../components/Header';
import HeroPanel from '../components/HeroPanel';
import Logo from '../components/Logo';
import Row from '../components/Row';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import useLayoutMode from '../hooks/useLayoutMode';
import { useAcceptDisclaimer } from '../hooks/useSettings';
import useSingleFlight from '../hooks/useSingleFlight';
import { SPACING } from '../styles/tokens';

const WelcomeScreen = () => {
  const [acceptDisclaimer, isAccepting] = useSingleFlight(useAcceptDisclaimer());

  // A compact layout puts the disclaimer first, where it shows without scrolling.
  const { isCompact } = useLayoutMode();

  return (
    <Screen header={<Header isHero backButton={null} />}>
      <ScrollContent>
        <HeroPanel style={!isCompact && styles.hero}>
          <Logo size={62} />
          <AppText role="heading" variant="countdown" color="accent" style={styles.name}>
            Duly
          </AppText>
          <AppText variant="heading" color="onHero">
            {'Know your date.\nWalk in prepared.'}
          </AppText>
        </HeroPanel>
        {isCompact && <DisclaimerCard />}
        <View style={styles.features}>
          <Row
            icon="bell-ring-outline"
            title="Reminders before court"
            subtitle="1 month, 1 week, 1 day and 1 hour"
          />
          <Row
            icon="shield-lock-outline"
            title="Stays on your phone"
            subtitle="No account. We collect nothing."
          />
        </View>
        {!isCompact && <DisclaimerCard />}
      </ScrollContent>
      <Footer>
        <AppText variant="detail" color="onSurfaceVariant" isCentered>
          Next, your phone will ask to allow reminders.
        </AppText>
        <Button label="Continue" isBusy={isAccepting} onPress={acceptDisclaimer} />
      </Footer>
    </Screen>
  );
};

const styles = StyleSheet.create({
  hero: { paddingTop: 64, paddingBottom: 40, paddingHorizontal: 28 },
  name: { marginTop: SPACING.md, marginBottom: SPACING.xs },
  features: { marginHorizontal: -SPACING.md },
});

export default WelcomeScreen;
