import useAnnouncement from '../hooks/useAnnouncement';
import Banner from './Banner';

/** A Banner for a failure, which is also announced to screen readers. */
const ErrorBanner = ({ title, message, actions }) => {
  useAnnouncement(`${title}. ${message}`);
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      title={title}
      message={message}
      actions={actions}
    />
  );
};

export default ErrorBanner;
