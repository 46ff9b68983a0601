import { useServices } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { TABLE_NAMES } from '../database/tables';
import useAction from './useAction';
import useSingleFlight from './useSingleFlight';
import { useRefetchAfter } from './useStoredData';

/** Export and Delete all data. With app lock on, each asks for an unlock after its confirmation. */
const useDataActions = () => {
  const { appLockService, backupService, dataResetService } = useServices();
  const { requestConfirmation } = useDialogs();
  const refetchAfter = useRefetchAfter();

  const confirmAndAuthorize = async (options) =>
    (await requestConfirmation(options)) && appLockService.authorizeAction(options.confirmLabel);

  const handleExport = async () => {
    const isAuthorized = await confirmAndAuthorize({
      title: 'Export all data?',
      message:
        'This makes one JSON file that anyone who gets it can read. Your document files are not inside. To keep those too, make a backup.',
      confirmLabel: 'Export',
    });
    if (isAuthorized) await backupService.shareExport();
  };

  const handleDeleteAll = async () => {
    const isAuthorized = await confirmAndAuthorize({
      title: 'Delete all data?',
      message:
        "Every matter, document, reminder and setting will be deleted from this phone. You can't undo this.",
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isAuthorized) await refetchAfter(dataResetService.deleteAllData(), TABLE_NAMES);
  };

  const [exportData] = useSingleFlight(useAction(handleExport, "Couldn't export your data."));
  const [deleteAllData] = useSingleFlight(
    useAction(handleDeleteAll, "Couldn't delete everything."),
  );
  return { exportData, deleteAllData };
};

export default useDataActions;
