import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useFieldStyle from '../../hooks/useFieldStyle';
import { SPACING, TYPOGRAPHY } from '../../styles/tokens';
import Icon from '../Icon';
import FieldFrame from './FieldFrame';

/** `isLabelHidden` leaves `label` to screen readers. `isExpanded` fills the parent's height. */
const TextField = ({
  label,
  isLabelHidden = false,
  isExpanded = false,
  isOptional,
  hint,
  error,
  value,
  onChange,
  onBlur,
  ...inputProps
}) => {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const fieldStyle = useFieldStyle({ hasError: Boolean(error), isFocused });
  const expandedStyle = isExpanded && styles.expanded;

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <FieldFrame
      label={isLabelHidden ? null : label}
      isOptional={isOptional}
      hint={hint}
      error={error}
      style={expandedStyle}
    >
      <View style={expandedStyle}>
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? (isOptional ? 'Optional' : hint)}
          value={value ?? ''}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoComplete="off"
          // iOS scrolls a form to the caret only if the field does not scroll itself.
          scrollEnabled={isExpanded || !inputProps.multiline}
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={[
            styles.input,
            fieldStyle,
            { color: colors.onSurface },
            inputProps.multiline && styles.multiline,
            expandedStyle,
            error && styles.invalid,
          ]}
          {...inputProps}
        />
        {error && (
          <View style={styles.errorIcon}>
            <Icon name="alert-circle-outline" size={22} color="error" />
          </View>
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // The focused border replaces the platform's focus outline.
  input: { fontSize: TYPOGRAPHY.body.fontSize, outlineStyle: 'solid', outlineWidth: 0 },
  multiline: { minHeight: 104, lineHeight: TYPOGRAPHY.body.lineHeight, textAlignVertical: 'top' },
  expanded: { flex: 1, minHeight: 0 },
  invalid: { paddingRight: 44 },
  errorIcon: { position: 'absolute', top: 15, right: SPACING.md, pointerEvents: 'none' },
});

export default TextField;
