import { prepItemSchema } from '../../domain/schemas';
import useValidatedForm from '../../hooks/useValidatedForm';
import DateTimeField from '../forms/DateTimeField';
import FormField from '../forms/FormField';
import FormSheet from '../forms/FormSheet';
import LinkButton from '../LinkButton';

const TEXT_LABELS = { bring: 'Item', todo: 'To-do', question: 'Question' };

const DueDateField = ({ value, error, onChange }) => (
  <>
    <DateTimeField
      mode="date"
      label="Due date"
      isOptional
      hint="Duly reminds you at 9 am that day."
      value={value}
      error={error}
      onChange={onChange}
    />
    {value && <LinkButton label="Remove due date" onPress={() => onChange(null)} />}
  </>
);

const PrepItemSheet = ({ item, onSave, onClose }) => {
  const form = useValidatedForm(prepItemSchema, item);
  const textLabel = TEXT_LABELS[item.kind];

  return (
    <FormSheet
      form={form}
      title={`Edit ${textLabel.toLowerCase()}`}
      onSave={(changes) => onSave(item, changes)}
      onClose={onClose}
    >
      <FormField form={form} name="text" label={textLabel} />
      {item.kind === 'todo' && <FormField form={form} name="dueDate" component={DueDateField} />}
      {item.kind === 'question' && (
        <FormField
          form={form}
          name="answer"
          label="Answer"
          isOptional
          multiline
          autoFocus={!item.answer}
        />
      )}
    </FormSheet>
  );
};

export default PrepItemSheet;
