import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUnlockPrompt } from '../hooks/useAppLock';
import { SPACING } from '../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import Footer from './Footer';
import Logo from './Logo';

const DEFAULT_MESSAGE = 'Use your passcode, face or fingerprint.';

const RESULT_MESSAGES = {
  failed: "That didn't work. Please try again.",
  notEnrolled:
    "This phone has no passcode now, so Duly can't lock. Set one in your phone's settings to keep your matters private.",
};

const UnlockPrompt = ({ isActive }) => {
  const { result, requestUnlock, continueWithoutUnlock } = useUnlockPrompt(isActive);

  return (
    <>
      <View style={styles.content}>
        <Logo size={76} />
        <AppText
          role="heading"
          variant="screenTitle"
          color="onHero"
          isCentered
          style={styles.title}
        >
          {result === 'notEnrolled' ? 'App lock needs a passcode' : 'Duly is locked'}
        </AppText>
        <AppText color="onHeroVariant" isCentered aria-live="polite">
          {RESULT_MESSAGES[result] ?? DEFAULT_MESSAGE}
        </AppText>
      </View>
      <Footer>
        {result === 'notEnrolled' ? (
          <Button label="Continue" variant="accent" onPress={continueWithoutUnlock} />
        ) : (
          <Button
            label="Unlock"
            icon="lock-open-outline"
            variant="accent"
            onPress={requestUnlock}
          />
        )}
      </Footer>
    </>
  );
};

/** An opaque cover. Unless `isLocked` it shows only the logo, for the app switcher. */
const LockCover = ({ isLocked, isActive }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      style={[StyleSheet.absoluteFill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <StatusBar style="light" />
      {isLocked ? (
        <UnlockPrompt isActive={isActive} />
      ) : (
        <View style={styles.content}>
          <Logo size={76} />
        </View>
      )}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  content: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxl,
  },
  title: { marginTop: SPACING.sm },
});

export default LockCover;
