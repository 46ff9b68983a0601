import Button from './Button';
import MessageContent from './MessageContent';

const ErrorState = ({
  title = "Couldn't load this",
  message = 'Nothing has been lost. Please try again.',
  onRetry,
}) => (
  <MessageContent icon="alert-circle-outline" tone="error" title={title} message={message}>
    <Button label="Retry" icon="refresh" onPress={onRetry} />
  </MessageContent>
);

export default ErrorState;
