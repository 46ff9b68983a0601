import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import { useToday } from '../contexts/TimeContext';

/** Starts the launch and foreground work. No screen waits for it. */
const useAppLifecycle = () => {
  const { appState } = useAdapters();
  const { reminderService, documentPickerService, documentService, logService } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  const today = useToday();

  // The overview holds only the hearings around the day on which it was loaded.
  useEffect(() => {
    queryClient.invalidateQueries({ queryKey: ['overview'] });
  }, [queryClient, today]);

  useEffect(() => {
    reminderService.reconcileReminders();
    return appState.addListener((state) => {
      if (state === 'active') reminderService.reconcileReminders();
    });
  }, [appState, reminderService]);

  useEffect(() => {
    const cleanUpFiles = async () => {
      // A recovered photo is in a cache directory that the cleanup deletes.
      if (await documentPickerService.recoverPendingPhoto()) {
        showSnackbar('The photo you took was saved in Documents.');
        queryClient.invalidateQueries();
      }
      await documentService.deleteOrphanedFiles();
    };
    cleanUpFiles().catch((error) => logService.logError('cleanUpFiles', error));
  }, [documentPickerService, documentService, logService, queryClient, showSnackbar]);
};

export default useAppLifecycle;
