import { useSetLockEnabled } from '../../hooks/useAppLock';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import Banner from '../Banner';

/** Offered on a discreet matter, whose reminders are hidden while the app itself is still open. */
const AppLockOffer = () => {
  const { appLock, appLockOfferDismissed } = useSettings();
  const setLockEnabled = useSetLockEnabled();
  const updateSettings = useUpdateSettings();
  if (appLock || appLockOfferDismissed) return null;

  return (
    <Banner
      tone="neutral"
      icon="lock-outline"
      title="Lock Duly too?"
      message="Your reminders are discreet, but anyone using your phone can open this app."
      actions={[
        { label: 'Turn on app lock', onPress: () => setLockEnabled(true) },
        { label: 'Not now', onPress: () => updateSettings({ appLockOfferDismissed: true }) },
      ]}
    />
  );
};

export default AppLockOffer;
