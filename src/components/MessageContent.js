import EmptyState from './EmptyState';
import ScrollContent from './ScrollContent';

/** An EmptyState as the whole content of a screen. It scrolls when large text overflows. */
const MessageContent = (emptyStateProps) => (
  <ScrollContent>
    <EmptyState {...emptyStateProps} />
  </ScrollContent>
);

export default MessageContent;
