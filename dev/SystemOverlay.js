import useObservableValue from '../src/hooks/useObservableValue';
import { phoneState } from './phoneState';
import { systemPrompt } from './standIns/systemApps';

/** Draws what the operating system would: the latest notification, and system prompts. */
const SystemOverlay = ({ scheduler }) => {
  const notification = useObservableValue(phoneState).reminders.delivered.at(-1);
  const prompt = useObservableValue(systemPrompt);

  return (
    <>
      {notification && (
        <div className="system notification">
          <button onClick={() => scheduler.tapReminder(notification)}>
            <strong>{notification.title}</strong>
            {notification.body}
          </button>
          <button
            aria-label="Dismiss notification"
            onClick={() => scheduler.dismissReminders([notification.id])}
          >
            ×
          </button>
        </div>
      )}
      {prompt && (
        <div className="system prompt" role="dialog" aria-label={prompt.title}>
          <strong>{prompt.title}</strong>
          <p>{prompt.message}</p>
          <div className="buttons">
            {prompt.buttonLabels.map((label) => (
              <button key={label} onClick={() => prompt.onClose(label)}>
                {label}
              </button>
            ))}
          </div>
        </div>
      )}
    </>
  );
};

export default SystemOverlay;
