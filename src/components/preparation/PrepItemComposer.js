import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { findValidationError } from '../../domain/fieldSchemas';
import { prepItemSchema } from '../../domain/schemas';
import useLayoutMode from '../../hooks/useLayoutMode';
import useObservableValue from '../../hooks/useObservableValue';
import { CONTROL_HEIGHT, RADIUS, SPACING } from '../../styles/tokens';
import Footer from '../Footer';
import TextField from '../forms/TextField';
import IconButton from '../IconButton';

const textSchema = prepItemSchema.fields.text;

/** Adds items one after another without closing the keyboard. `draft` is an ObservableValue. */
const PrepItemComposer = ({ label, draft, onAdd }) => {
  const text = useObservableValue(draft);
  const { hasLargeText } = useLayoutMode();
  const [error, setError] = useState(null);

  const handleChange = (value) => {
    draft.setValue(value);
    setError(null);
  };

  const handleSubmit = async () => {
    const submittedText = draft.getValue();
    const validationError = findValidationError(textSchema, submittedText);
    setError(validationError);
    if (validationError) return;

    // Cleared before the write, so that the next item can be typed while it runs.
    draft.setValue('');
    try {
      await onAdd(textSchema.cast(submittedText));
    } catch {
      draft.setValue(`${submittedText} ${draft.getValue()}`.trim());
      setError("Couldn't save. Try again.");
    }
  };

  return (
    <Footer>
      <View style={styles.composer}>
        <View style={styles.field}>
          <TextField
            label={label}
            isLabelHidden
            placeholder={hasLargeText ? 'Add one' : label}
            value={text}
            error={error}
            onChange={handleChange}
            onSubmitEditing={handleSubmit}
            blurOnSubmit={false}
          />
        </View>
        <IconButton
          icon="plus"
          label="Add to list"
          tone="primary"
          onPress={handleSubmit}
          style={styles.button}
        />
      </View>
    </Footer>
  );
};

const styles = StyleSheet.create({
  composer: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: RADIUS.control },
});

export default PrepItemComposer;
