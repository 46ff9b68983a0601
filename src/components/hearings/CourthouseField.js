import { useWatch } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { useCourthouses } from '../../hooks/useHearings';
import { SPACING } from '../../styles/tokens';
import Chip from '../Chip';
import FormField from '../forms/FormField';

const MAX_SUGGESTION_COUNT = 5;
const SUGGESTED_FIELDS = ['courthouse', 'address', 'courtPhone', 'timeZone'];

/**
 * The courthouse name, with earlier entries that fill in its details in one tap. `isCarriedOver`
 * means that the initial details come from another hearing.
 */
const CourthouseField = ({ form, nextField, isCarriedOver }) => {
  const query = useWatch({ control: form.control, name: 'hearing.courthouse' })
    .trim()
    .toLowerCase();
  const suggestions = (useCourthouses().data ?? [])
    .filter(
      ({ courthouse }) =>
        courthouse.toLowerCase().includes(query) && courthouse.toLowerCase() !== query,
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  const applySuggestion = (suggestion) => {
    for (const field of SUGGESTED_FIELDS) {
      form.setValue(`hearing.${field}`, suggestion[field] ?? '', {
        shouldDirty: field === 'courthouse',
        shouldValidate: true,
      });
    }
  };

  // A carried-over address or phone number would send the user to the previous courthouse.
  const clearCarriedDetails = () => {
    for (const name of ['hearing.address', 'hearing.courtPhone']) {
      if (isCarriedOver && !form.getFieldState(name).isDirty) form.setValue(name, '');
    }
  };

  return (
    <>
      <FormField
        form={form}
        name="hearing.courthouse"
        label="Courthouse"
        autoCapitalize="words"
        nextField={nextField}
        onChange={clearCarriedDetails}
      />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          style={styles.scrollView}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.courthouse}
              icon="history"
              label={suggestion.courthouse}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  chips: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});

export default CourthouseField;
