import useExternalLinks from '../../hooks/useExternalLinks';
import ErrorBanner from '../ErrorBanner';

const REFUSAL_MESSAGES = {
  tooLarge: {
    title: 'File is larger than 25 MB',
    advice: 'Ask for a smaller copy, or save it in parts.',
  },
  unsupportedType: {
    title: 'Only PDF, JPEG, PNG and HEIC files can be added',
    advice: 'Save it as a PDF or take a photo of it.',
  },
  storageFull: {
    title: 'Your phone is out of space',
    advice: 'Free up some space, then try again.',
  },
  unreadable: {
    title: "Couldn't import this file",
    advice: 'Check that it opens on your phone, then try again.',
  },
};

/** Explains a refused permission, and each file of the last import that was refused. */
const ImportProblems = ({ refusedSource, refusals }) => {
  const { openSystemSettings } = useExternalLinks();

  return (
    <>
      {refusedSource && (
        <ErrorBanner
          title={`Duly can't use your ${refusedSource}`}
          message="You can allow it in your phone's settings. Choosing from Files still works."
          actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
        />
      )}
      {refusals.map(({ name, code }, index) => {
        const { title, advice } = REFUSAL_MESSAGES[code] ?? REFUSAL_MESSAGES.unreadable;
        return (
          <ErrorBanner key={index} title={title} message={`“${name}” wasn't saved. ${advice}`} />
        );
      })}
    </>
  );
};

export default ImportProblems;
