import { useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useServices } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { useSnackbar } from '../contexts/SnackbarContext';
import useAction from './useAction';
import useHardwareBack from './useHardwareBack';
import useStableCallback from './useStableCallback';

const UNLOCK_PROMPT = 'Unlock Duly';

/** Prompts once when the app is first active while locked, so a cancelled prompt cannot loop. */
export const useUnlockPrompt = (isActive) => {
  const { appLockService } = useServices();
  const [result, setResult] = useState(null);
  const hasPromptedRef = useRef(false);

  const requestUnlock = useStableCallback(async () => {
    Keyboard.dismiss();
    setResult(await appLockService.authenticateUser(UNLOCK_PROMPT));
  });

  // Enrolment is checked again, since a passcode can be set while the notice is showing.
  const continueWithoutUnlock = async () => {
    if (await appLockService.authorizeAction(UNLOCK_PROMPT)) appLockService.unlockApp();
    else setResult(null);
  };

  useEffect(() => {
    if (!isActive || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestUnlock();
  }, [isActive, requestUnlock]);

  // The back button must not reach the screens under the cover.
  useHardwareBack(BackHandler.exitApp);

  return { result, requestUnlock, continueWithoutUnlock };
};

export const useSetLockEnabled = () => {
  const { appLockService } = useServices();
  const { showMessage } = useDialogs();
  const showSnackbar = useSnackbar();

  return useAction(async (isEnabled) => {
    const result = await appLockService.setLockEnabled(isEnabled);
    if (result === 'failed') showSnackbar("That didn't work, so app lock hasn't changed.");
    if (result !== 'notEnrolled') return;
    await showMessage(
      'Set a passcode first',
      "App lock uses your phone's passcode, face or fingerprint. Set one in your phone's settings, then come back.",
    );
  });
};
