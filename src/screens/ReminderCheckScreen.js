import { Platform } from 'react-native';
import Banner from '../components/Banner';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import QueryBoundary from '../components/QueryBoundary';
import PendingReminderRow from '../components/reminders/PendingReminderRow';
import ReminderProblemBanner from '../components/reminders/ReminderProblemBanner';
import RowList from '../components/RowList';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import SectionHeader from '../components/SectionHeader';
import { MAX_PENDING_REMINDERS } from '../constants/limits';
import useExternalLinks from '../hooks/useExternalLinks';
import {
  usePendingReminders,
  useReminderProblem,
  useReminderStatus,
  useSendTestReminder,
} from '../hooks/useReminders';
import { sortByNumber } from '../utils/collections';

const DELIVERY_ADVICE = Platform.select({
  android:
    "Check Do Not Disturb. Let Duly run without battery limits, turn off “Pause app activity if unused”, and don't force stop it.",
  default: 'Check Focus and silent mode, and allow Time Sensitive notifications for Duly.',
});

const ReminderCheckScreen = () => {
  const query = usePendingReminders();
  const problem = useReminderProblem();
  const { permission, hasDeferredReminders } = useReminderStatus();
  const sendTestReminder = useSendTestReminder();
  const { openSystemSettings } = useExternalLinks();
  // Weekly reminders have no fireAt, and go first.
  const reminders = sortByNumber(query.data ?? [], (reminder) => reminder.fireAt ?? 0);

  return (
    <Screen header={<Header caption="Settings" />}>
      <RowList
        data={reminders}
        renderRow={(reminder) => <PendingReminderRow reminder={reminder} />}
        header={
          <>
            <ScreenTitle title="Reminders" />
            <ReminderProblemBanner isExplained />
            {!problem && reminders.length > 0 && (
              <Banner
                tone="success"
                icon="check-circle-outline"
                title="Your reminders are set"
                message="Checked with your phone just now"
              />
            )}
            {hasDeferredReminders && (
              <Banner
                tone="neutral"
                icon="timer-sand"
                title="Later reminders are waiting"
                message={`Duly can set ${MAX_PENDING_REMINDERS} at a time. Open the app now and then, and it adds the next ones as slots free up.`}
              />
            )}
            {permission === 'granted' && (
              <Button
                label="Send a test reminder"
                icon="bell-ring-outline"
                variant="outlined"
                onPress={sendTestReminder}
              />
            )}
            {reminders.length > 0 && <SectionHeader title="Coming up" />}
          </>
        }
        ListEmptyComponent={
          <QueryBoundary query={query}>
            {() => (
              <EmptyState
                icon="bell-sleep-outline"
                title="No reminders set"
                message="Reminders that your phone is holding show here."
              />
            )}
          </QueryBoundary>
        }
        footer={
          permission === 'granted' && (
            <Banner
              tone="neutral"
              icon="help-circle-outline"
              title="Test didn't arrive?"
              message={DELIVERY_ADVICE}
              actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
            />
          )
        }
      />
    </Screen>
  );
};

export default ReminderCheckScreen;
