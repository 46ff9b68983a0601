import { useFormState } from 'react-hook-form';
import useConfirmDiscard from '../../hooks/useConfirmDiscard';
import Sheet from '../Sheet';
import SubmitButton from './SubmitButton';

/**
 * A form in a sheet. It closes after saving, and asks before discarding changed fields or, with
 * `hasUnsavedInput`, input that is not a field, such as a new photo.
 */
const FormSheet = ({
  form,
  saveLabel,
  note,
  hasUnsavedInput = false,
  onSave,
  onSaved,
  onClose,
  ...sheetProps
}) => {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  const handleClose = async () => {
    if (isSubmitting) return;
    if (!(isDirty || hasUnsavedInput) || (await confirmDiscard())) onClose();
  };

  const handleSaved = (result) => {
    onClose();
    onSaved?.(result);
  };

  return (
    <Sheet
      onClose={handleClose}
      footer={
        <SubmitButton
          form={form}
          label={saveLabel}
          note={note}
          onSave={onSave}
          onSaved={handleSaved}
        />
      }
      {...sheetProps}
    />
  );
};

export default FormSheet;
