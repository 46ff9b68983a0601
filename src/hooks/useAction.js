import { useServices } from '../contexts/DependenciesContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import useStableCallback from './useStableCallback';

/** Wraps the async `action` so that a rejection is logged and shown with a Retry button. */
const useAction = (action, failureMessage = "Couldn't save that change.") => {
  const { logService } = useServices();
  const showSnackbar = useSnackbar();

  const runAction = async (...args) => {
    try {
      await action(...args);
    } catch (error) {
      logService.logError('runAction', error);
      showSnackbar(failureMessage, { label: 'Retry', onPress: () => runAction(...args) });
    }
  };

  return useStableCallback(runAction);
};

export default useAction;
