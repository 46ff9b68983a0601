import { useState } from 'react';
import Button from './Button';
import Footer from './Footer';
import PasswordField from './forms/PasswordField';
import MessageContent from './MessageContent';

/** Asks for the password of a file. `isIncorrect` marks the last attempt as wrong. */
const PasswordPrompt = ({ title, message, isIncorrect, isBusy, onSubmit }) => {
  const [password, setPassword] = useState('');
  const [isMissing, setIsMissing] = useState(false);
  const incorrectError = isIncorrect ? "That password isn't right. Try again." : null;

  const handleSubmit = () => {
    setIsMissing(password === '');
    if (password !== '') onSubmit(password);
  };

  return (
    <>
      <MessageContent icon="lock-outline" title={title} message={message} />
      <Footer>
        <PasswordField
          label="Password"
          autoFocus
          value={password}
          error={isMissing ? 'Enter the password' : incorrectError}
          onChange={setPassword}
          onSubmitEditing={handleSubmit}
        />
        <Button label="Open" isBusy={isBusy} onPress={handleSubmit} />
      </Footer>
    </>
  );
};

export default PasswordPrompt;
