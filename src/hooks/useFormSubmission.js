import { useState } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import useSingleFlight from './useSingleFlight';

const SAVE_FAILURE_MESSAGE = "Couldn't save. What you entered is still here, so try again.";

/**
 * Validates `form`, calls `onSave(values)`, then `onSaved(result)`. When `onSave` resolves to
 * false, the user has declined a confirmation and the form stays open.
 */
const useFormSubmission = ({ form, onSave, onSaved }) => {
  const { accessibility, haptics } = useAdapters();
  const { logService } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  const handleValid = async (values) => {
    setHasFailed(false);
    try {
      const result = await onSave(values);
      if (result === false) return;
      haptics.playLightImpact();
      accessibility.announceMessage('Saved');
      onSaved(result);
    } catch (error) {
      logService.logError('saveForm', error);
      setHasFailed(true);
    }
  };

  const [submitForm, isSaving] = useSingleFlight(() => form.handleSubmit(handleValid)());

  return { submitForm, isSaving, saveError: hasFailed ? SAVE_FAILURE_MESSAGE : null };
};

export default useFormSubmission;
