import { useState } from 'react';
import { useServices } from '../contexts/DependenciesContext';
import { useSetting } from './useSettings';
import useSingleFlight from './useSingleFlight';
import { useStoredQuery } from './useStoredData';

/** True once a hearing or document is newer than the last backup and the last dismissed offer. */
export const useIsBackupDue = () => {
  const { snapshotRepository } = useServices();
  const handledAt = Math.max(
    useSetting('lastBackupAt') ?? 0,
    useSetting('backupOfferDismissedAt') ?? 0,
  );
  const { data: latestCreationTime = 0 } = useStoredQuery({
    queryKey: ['latestCreationTime'],
    tables: ['hearings', 'documents'],
    queryFn: () => snapshotRepository.getLatestCreationTime(),
  });
  return latestCreationTime > handledAt;
};

export const useCreateBackup = () => {
  const { appLockService, backupService, logService } = useServices();
  const [progress, setProgress] = useState(0);
  const [{ isComplete, error }, setResult] = useState({});

  const [createBackup, isRunning] = useSingleFlight(async (password) => {
    setProgress(0);
    setResult({});
    if (!(await appLockService.authorizeAction('Make a backup'))) return;
    try {
      await backupService.shareBackup({ password, onProgress: setProgress });
      setResult({ isComplete: true });
    } catch (backupError) {
      logService.logError('shareBackup', backupError);
      setResult({ error: backupError });
    }
  });

  return { createBackup, isRunning, progress, isComplete, error };
};
