import { useDialogs } from '../contexts/DialogContext';

const useConfirmDiscard = () => {
  const { requestConfirmation } = useDialogs();
  return () =>
    requestConfirmation({
      title: 'Discard your changes?',
      message: "What you entered hasn't been saved.",
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
};

export default useConfirmDiscard;
