import useObservableValue from '../../hooks/useObservableValue';
import ErrorBanner from '../ErrorBanner';
import TextField from './TextField';

/** A long text field bound to an Autosaver. A keystroke re-renders only this component. */
const AutosaveField = ({ autosaver, ...textFieldProps }) => {
  const { text, validationError, hasFailed } = useObservableValue(autosaver.state);

  return (
    <>
      <TextField
        multiline
        isExpanded
        value={text}
        error={validationError}
        onChange={autosaver.updateText}
        onBlur={autosaver.flushText}
        {...textFieldProps}
      />
      {hasFailed && (
        <ErrorBanner
          title="Couldn't save"
          message="Your words are still here."
          actions={[{ label: 'Retry', onPress: autosaver.flushText }]}
        />
      )}
    </>
  );
};

export default AutosaveField;
