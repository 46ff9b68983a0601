import { useAdapters } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { buildDialUrl, buildMailUrl } from '../domain/contacts';

/** Opens other apps. canOpenURL gives false negatives, so a failure is caught instead. */
const useExternalLinks = () => {
  const { linking } = useAdapters();
  const { showMessage } = useDialogs();

  return {
    callNumber: (phone) =>
      linking
        .openUrl(buildDialUrl(phone))
        .catch(() => showMessage('No app here can call this number', phone)),
    composeEmail: (email) =>
      linking
        .openUrl(buildMailUrl(email))
        .catch(() => showMessage('No app here can write to this address', email)),
    openDirections: (destination) =>
      linking
        .openDirections(destination)
        .catch(() => showMessage('No maps app could open this place', destination)),
    openSystemSettings: () =>
      linking
        .openSettings()
        .catch(() =>
          showMessage("Couldn't open settings", "Open your phone's Settings app and find Duly."),
        ),
  };
};

export default useExternalLinks;
