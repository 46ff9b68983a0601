import { useServices } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import useAction from './useAction';

/** Returns a function that asks about `name`, then calls `onDelete` and reports the result. */
const useConfirmDelete = () => {
  const { requestConfirmation } = useDialogs();
  const { fileStorageService } = useServices();
  const showSnackbar = useSnackbar();

  const runDelete = useAction(async (onDelete) => {
    await onDelete();
    // An earlier share copy, export or court pack can hold the deleted content.
    await fileStorageService.deleteShareFiles();
    showSnackbar('Deleted');
  }, "Couldn't delete it.");

  return async ({ name, message = "You can't undo this.", onDelete }) => {
    const isConfirmed = await requestConfirmation({
      title: `Delete ${name}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await runDelete(onDelete);
  };
};

export default useConfirmDelete;
