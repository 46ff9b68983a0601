import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useFormState } from 'react-hook-form';
import useConfirmDiscard from '../../hooks/useConfirmDiscard';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import Footer from '../Footer';
import ScrollContent from '../ScrollContent';
import SubmitButton from './SubmitButton';

/** The body of a form screen. It asks before discarding changes, and goes back after saving. */
const FormContent = ({ form, note, onSave, onSaved, children }) => {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const { isDirty } = useFormState({ control: form.control });
  const isSavedRef = useRef(false);

  useLeaveGuard({
    hasUnsavedChanges: () => isDirty && !isSavedRef.current,
    confirmLeave: confirmDiscard,
  });

  const handleSaved = (result) => {
    isSavedRef.current = true;
    if (onSaved) onSaved(result);
    else navigation.goBack();
  };

  return (
    <>
      <ScrollContent>{children}</ScrollContent>
      <Footer>
        <SubmitButton form={form} note={note} onSave={onSave} onSaved={handleSaved} />
      </Footer>
    </>
  );
};

export default FormContent;
