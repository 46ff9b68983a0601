import { useFormState } from 'react-hook-form';
import useFormSubmission from '../../hooks/useFormSubmission';
import Button from '../Button';
import ErrorText from '../ErrorText';

/** The Save button of a form. `note` shows above it while there is no error to show. */
const SubmitButton = ({ form, label = 'Save', note, onSave, onSaved }) => {
  const { submitForm, isSaving, saveError } = useFormSubmission({ form, onSave, onSaved });
  const { errors } = useFormState({ control: form.control });
  // The invalid field can be scrolled out of view.
  const errorMessage =
    Object.keys(errors).length > 0 ? 'Check the marked fields above.' : saveError;

  return (
    <>
      {errorMessage ? <ErrorText message={errorMessage} isCentered /> : note}
      <Button label={label} isBusy={isSaving} onPress={submitForm} />
    </>
  );
};

export default SubmitButton;
