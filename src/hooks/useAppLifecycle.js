import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { useSnackbar } from '../contexts/SnackbarContext';

/** Starts the launch and foreground work. No screen waits for it. */
const useAppLifecycle = () => {
  const { appState } = useAdapters();
  const { reminderService, documentPickerService, documentService, logService } = useServices();
  const queryClient = useQueryClient();
  const showSnackbar = useSnackbar();

  useEffect(() => {
    reminderService.reconcileReminders();
    return appState.addListener((state) => {
      if (state !== 'active') return;
      // The overview query is relative to the clock, which can have been set back.
      queryClient.invalidateQueries({ queryKey: ['overview'] });
      reminderService.reconcileReminders();
    });
  }, [appState, queryClient, reminderService]);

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
