import { useEffect } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useTime } from '../contexts/TimeContext';
import { findReminderProblem } from '../domain/reminderProblems';
import { listFutureHearingTriggers } from '../domain/reminders';
import useAction from './useAction';
import useObservableValue from './useObservableValue';
import { useSettings } from './useSettings';
import { useStoredQuery } from './useStoredData';

export const useReminderStatus = () => useObservableValue(useServices().reminderService.status);

export const useReminderProblem = () => findReminderProblem(useReminderStatus(), useSettings());

/** Returns the reminders still to come before `hearing`, or null when none can be delivered. */
export const useFutureTriggers = (hearing) => {
  const settings = useSettings();
  const { permission } = useReminderStatus();
  const { now } = useTime();
  return (permission ?? 'granted') === 'granted'
    ? listFutureHearingTriggers(hearing, settings, now)
    : null;
};

/** Reconciles, then loads what the phone reports as pending. A changed status reloads it. */
export const usePendingReminders = () => {
  const { scheduler } = useAdapters();
  const { reminderService, matterRepository } = useServices();

  useEffect(() => {
    reminderService.reconcileReminders();
  }, [reminderService]);

  return useStoredQuery({
    queryKey: ['pendingReminders', useReminderStatus()],
    tables: ['matters', 'hearings', 'bailInfo', 'prepItems'],
    queryFn: async () => {
      await reminderService.waitUntilIdle();
      const titlesById = new Map(
        (await matterRepository.listMatters()).map(({ id, title }) => [id, title]),
      );
      return (await scheduler.listPendingReminders())
        .filter((reminder) => titlesById.has(reminder.matterId))
        .map((reminder) => ({ ...reminder, matterTitle: titlesById.get(reminder.matterId) }));
    },
  });
};

export const useSendTestReminder = () => {
  const { reminderService } = useServices();
  const showSnackbar = useSnackbar();
  return useAction(async () => {
    await reminderService.sendTestReminder();
    showSnackbar('A test reminder should arrive in a few seconds.');
  }, "Couldn't send a test reminder.");
};
