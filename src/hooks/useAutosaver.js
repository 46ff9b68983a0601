import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useAdapters, useServices } from '../contexts/DependenciesContext';
import { findValidationError, longTextSchema } from '../domain/fieldSchemas';
import Autosaver from '../utils/Autosaver';
import useConfirmDiscard from './useConfirmDiscard';
import useLeaveGuard from './useLeaveGuard';
import useStableCallback from './useStableCallback';

/** Returns an Autosaver for long text that also saves when the app leaves the foreground. */
export const useAutosaver = (storedText, onSave) => {
  const isFocused = useIsFocused();
  const { appState } = useAdapters();
  const { logService } = useServices();
  const saveText = useStableCallback((text) => onSave(longTextSchema.cast(text) ?? ''));

  const [autosaver] = useState(
    () =>
      new Autosaver({
        initialText: storedText,
        saveText,
        findValidationError: (text) => findValidationError(longTextSchema, text),
        onError: (error) => logService.logError('autosave', error),
      }),
  );

  useEffect(() => appState.addListener(autosaver.flushText), [appState, autosaver]);

  // A tapped reminder can lead to a second editor of the same text above this one.
  useEffect(() => {
    if (!isFocused) autosaver.adoptStoredText(storedText);
  }, [autosaver, isFocused, storedText]);

  return autosaver;
};

/** Saves `autosavers` before the screen closes, and asks if that fails or `hasOtherDraft()`. */
export const useSaveBeforeLeaving = (autosavers, hasOtherDraft = () => false) => {
  const confirmDiscard = useConfirmDiscard();
  const hasUnsavedChanges = () =>
    hasOtherDraft() || autosavers.some((autosaver) => autosaver.hasUnsavedText());

  const confirmLeave = async () => {
    await Promise.all(autosavers.map((autosaver) => autosaver.flushText()));
    return !hasUnsavedChanges() || confirmDiscard();
  };

  useLeaveGuard({ hasUnsavedChanges, confirmLeave });
};
