import { useState } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { TABLE_NAMES } from '../database/tables';
import usePickedFiles from './usePickedFiles';
import useSingleFlight from './useSingleFlight';
import { useRefetchAfter } from './useStoredData';

const PASSWORD_ERROR_CODES = ['passwordRequired', 'wrongPassword'];

/** The restore flow. `state.step` is 'choose', 'password', 'preview' or 'done'. */
const useRestore = () => {
  const { filePicker } = useAdapters();
  const { restoreService, logService } = useServices();
  const refetchAfter = useRefetchAfter();
  const [[pickedFile], setPickedFiles] = usePickedFiles();
  const [state, setState] = useState({ step: 'choose' });
  const [progress, setProgress] = useState(0);

  const [runStep, isBusy] = useSingleFlight(async (getNextState) => {
    try {
      setState(await getNextState());
    } catch (error) {
      logService.logError('restoreBackup', error);
      const needsPassword = PASSWORD_ERROR_CODES.includes(error.code);
      if (!needsPassword) setPickedFiles([]);
      setState({ step: needsPassword ? 'password' : 'choose', error });
    }
  });

  const previewBackup = async (source) => ({
    step: 'preview',
    source,
    preview: await restoreService.previewBackup(source),
  });

  const chooseFile = () =>
    runStep(async () => {
      // Providers report ZIP and JSON under many types, so none is filtered out.
      const files = await filePicker.pickFiles({ mimeTypes: ['*/*'], isMultiple: false });
      setPickedFiles(files);
      return files.length > 0
        ? previewBackup({ uri: files[0].uri, password: null })
        : { step: 'choose' };
    });

  const submitPassword = (password) =>
    runStep(() => previewBackup({ uri: pickedFile.uri, password }));

  const restoreBackup = () =>
    runStep(async () => {
      const result = await refetchAfter(
        restoreService.restoreBackup(state.source, setProgress),
        TABLE_NAMES,
      );
      setPickedFiles([]);
      return { step: 'done', result };
    });

  return { state, isBusy, progress, chooseFile, submitPassword, restoreBackup };
};

export default useRestore;
