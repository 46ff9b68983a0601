import { Controller } from 'react-hook-form';
import TextField from './TextField';

/** Binds `component`, which takes `value`, `onChange` and `error`, to the field `name` of `form`. */
const FormField = ({
  form,
  name,
  nextField,
  component: Field = TextField,
  onChange,
  ...fieldProps
}) => {
  const returnKeyProps = nextField && {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextField),
  };

  return (
    <Controller
      control={form.control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          value={field.value}
          error={fieldState.error?.message}
          onChange={(value) => {
            field.onChange(value);
            onChange?.(value);
          }}
          {...returnKeyProps}
          {...fieldProps}
        />
      )}
    />
  );
};

export default FormField;
