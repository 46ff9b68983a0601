import TextField from './TextField';

const PasswordField = (textFieldProps) => (
  <TextField secureTextEntry autoCapitalize="none" autoCorrect={false} {...textFieldProps} />
);

export default PasswordField;
