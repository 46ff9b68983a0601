import { StyleSheet } from 'react-native';
import { SPACING } from '../styles/tokens';
import AppText from './AppText';
import LinkButton from './LinkButton';
import SplitRow from './SplitRow';

/** `action` is an optional `{ label, spokenLabel, onPress }`. */
const SectionHeader = ({ title, detail, action }) => (
  <SplitRow style={styles.header}>
    <AppText role="heading" variant="sectionLabel" color="onSurfaceVariant">
      {title}
    </AppText>
    {detail && (
      <AppText variant="detail" color="onSurfaceVariant">
        {detail}
      </AppText>
    )}
    {action && (
      <LinkButton
        label={action.label}
        aria-label={action.spokenLabel ?? action.label}
        onPress={action.onPress}
        style={styles.action}
      />
    )}
  </SplitRow>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 24,
    marginTop: SPACING.sm,
    marginBottom: -SPACING.xs,
    paddingHorizontal: SPACING.xs,
  },
  action: { marginVertical: -SPACING.md, alignItems: 'flex-end' },
});

export default SectionHeader;
