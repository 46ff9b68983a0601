import { number, object } from 'yup';
import useValidatedForm from '../../hooks/useValidatedForm';
import Button from '../Button';
import FormField from '../forms/FormField';
import Sheet from '../Sheet';

const PageSheet = ({ pageCount, onSelect, onClose }) => {
  const message = `Enter a page from 1 to ${pageCount}`;
  const schema = object({
    page: number().typeError(message).integer(message).min(1, message).max(pageCount, message),
  });
  const form = useValidatedForm(schema, { page: '' });

  const handleSubmit = form.handleSubmit(({ page }) => {
    onClose();
    onSelect(page);
  });

  return (
    <Sheet
      title="Go to a page"
      footer={<Button label="Go" onPress={handleSubmit} />}
      onClose={onClose}
    >
      <FormField
        form={form}
        name="page"
        label="Page number"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={handleSubmit}
      />
    </Sheet>
  );
};

export default PageSheet;
