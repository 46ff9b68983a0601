import { useSyncExternalStore } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import useAction from './useAction';
import useObservableValue from './useObservableValue';

export const useSettings = () => useObservableValue(useServices().settingsService.settings);

/** Re-renders only when the setting `name` changes. */
export const useSetting = (name) => {
  const { settings } = useServices().settingsService;
  return useSyncExternalStore(settings.addListener, () => settings.getValue()[name]);
};

export const useUpdateSettings = () => {
  const { settingsService } = useServices();
  return useAction((changes) => settingsService.updateSettings(changes));
};

/** Like useUpdateSettings, and also reconciles the reminders. */
export const useUpdateReminderSettings = () => {
  const { reminderService } = useServices();
  return useAction((changes) => reminderService.updateReminderSettings(changes));
};

export const useAcceptDisclaimer = () => {
  const { clock } = useAdapters();
  const { settingsService, reminderService } = useServices();
  return useAction(async () => {
    await settingsService.updateSettings({ disclaimerAcceptedAt: clock.getNow() });
    await reminderService.requestPermission();
  });
};
