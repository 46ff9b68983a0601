import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useServices } from '../../contexts/DependenciesContext';
import useExternalLinks from '../../hooks/useExternalLinks';
import { useReminderProblem } from '../../hooks/useReminders';
import Banner from '../Banner';

const EXPLANATIONS = {
  undetermined: "Your phone hasn't allowed Duly to send notifications yet.",
  denied: "Your phone is blocking notifications from Duly. Allow them in your phone's settings.",
  channelBlocked: "In your phone's settings for Duly, open Notifications and turn on Reminders.",
  offsetsDisabled: 'All four reminder switches are off. Turn at least one back on.',
  schedulingFailed:
    "Your phone didn't accept every reminder. If trying again doesn't work, restart your phone.",
};

/** Says why reminders will not arrive, with the action that fixes it. Renders nothing otherwise. */
const ReminderProblemBanner = ({ isExplained = false }) => {
  const problem = useReminderProblem();
  const navigation = useNavigation();
  const { reminderService } = useServices();
  const { openSystemSettings } = useExternalLinks();
  if (!problem) return null;

  const actionsByProblem = {
    undetermined: { label: 'Turn on', onPress: () => reminderService.requestPermission() },
    denied: { label: 'Open settings', onPress: openSystemSettings },
    channelBlocked: { label: 'Open settings', onPress: openSystemSettings },
    offsetsDisabled: {
      label: 'Turn on',
      onPress: () => navigation.popTo(ROUTES.TABS, { screen: ROUTES.SETTINGS }),
    },
    schedulingFailed: { label: 'Retry', onPress: () => reminderService.reconcileReminders() },
  };

  return (
    <Banner
      icon="bell-off-outline"
      title={problem === 'schedulingFailed' ? "Some reminders aren't set" : 'Reminders are off'}
      message={isExplained ? EXPLANATIONS[problem] : null}
      actions={[actionsByProblem[problem]]}
    />
  );
};

export default ReminderProblemBanner;
