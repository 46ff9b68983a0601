import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';

/** Shows `message`, when there is one, and announces it to screen readers. */
const ErrorText = ({ message, isCentered }) => {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="detail" color="error" isCentered={isCentered}>
      {message}
    </AppText>
  );
};

export default ErrorText;
