import { useAdapters } from '../contexts/DependenciesContext';
import { useDialogs } from '../contexts/DialogContext';
import { buildDialUrl, buildMailUrl } from '../domain/contacts';

/** Opens other apps. canOpenURL gives false negatives, so a failure is caught instead. */
const useExternalLinks = () => {
  const { linking } = useAdapters();
  const { requestChoice } = useDialogs();

  const showSelectableText = (title, message) =>
    requestChoice({ title, message, choices: [], cancelLabel: 'OK' });

  return {
    callNumber: (phone) =>
      linking
        .openUrl(buildDialUrl(phone))
        .catch(() => showSelectableText('No app here can call this number', phone)),
    composeEmail: (email) =>
      linking
        .openUrl(buildMailUrl(email))
        .catch(() => showSelectableText('No app here can write to this address', email)),
    openDirections: (destination) =>
      linking
        .openDirections(destination)
        .catch(() => showSelectableText('No maps app could open this place', destination)),
    openSystemSettings: () =>
      linking
        .openSettings()
        .catch(() =>
          showSelectableText(
            "Couldn't open settings",
            "Open your phone's Settings app and find Duly.",
          ),
        ),
  };
};

export default useExternalLinks;
