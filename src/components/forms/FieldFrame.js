import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/tokens';
import AppText from '../AppText';
import ErrorText from '../ErrorText';

/** The label, hint and error around a control. The control carries the accessible name itself. */
const FieldFrame = ({ label, isOptional = false, hint, error, style, children }) => (
  <View style={[styles.frame, style]}>
    {label && (
      <AppText variant="detailStrong" aria-hidden style={styles.label}>
        {label}
        {isOptional && (
          <AppText variant="detail" color="onSurfaceVariant" style={styles.optional}>
            {' optional'}
          </AppText>
        )}
      </AppText>
    )}
    {children}
    <ErrorText message={error} />
    {hint && !error && (
      <AppText variant="detail" color="onSurfaceVariant">
        {hint}
      </AppText>
    )}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
  label: { paddingLeft: 2 },
  optional: { fontWeight: '400' },
});

export default FieldFrame;
