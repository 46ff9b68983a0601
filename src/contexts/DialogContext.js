import { createContext, useContext, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import ChoiceDialog from '../components/ChoiceDialog';

const DialogContext = createContext(null);

export const DialogProvider = ({ children }) => {
  const [request, setRequest] = useState(null);

  const dialogs = useMemo(() => {
    /** Resolves to the `value` of the chosen entry of `choices`, or null when cancelled. */
    const requestChoice = (options) =>
      new Promise((resolve) => {
        Keyboard.dismiss();
        setRequest({ options, resolve });
      });

    const requestConfirmation = async ({ confirmLabel, isDestructive, ...options }) => {
      const choice = {
        label: confirmLabel,
        value: true,
        variant: isDestructive ? 'destructive' : 'primary',
      };
      return (await requestChoice({ ...options, choices: [choice] })) === true;
    };

    const showMessage = (title, message) =>
      requestChoice({ title, message, choices: [], cancelLabel: 'OK' });

    return { requestChoice, requestConfirmation, showMessage };
  }, []);

  const handleChoose = (value) => {
    setRequest(null);
    request.resolve(value);
  };

  return (
    <DialogContext.Provider value={dialogs}>
      {children}
      {request && <ChoiceDialog {...request.options} onChoose={handleChoose} />}
    </DialogContext.Provider>
  );
};

export const useDialogs = () => useContext(DialogContext);
