import { ScrollView, StyleSheet } from 'react-native';
import { Dialog } from 'react-native-paper';
import { useOverlay } from '../contexts/OverlayContext';
import { RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';
import Button from './Button';
import OverlayTitle from './OverlayTitle';

const ChoiceDialog = ({ title, message, choices, cancelLabel = 'Cancel', onChoose }) => {
  useOverlay();
  const handleCancel = () => onChoose(null);

  return (
    <Dialog visible onDismiss={handleCancel} style={styles.dialog}>
      <ScrollView
        role="alertdialog"
        aria-label={title}
        aria-modal
        contentContainerStyle={styles.content}
      >
        <OverlayTitle>{title}</OverlayTitle>
        <AppText color="onSurfaceVariant" selectable style={styles.message}>
          {message}
        </AppText>
        {choices.map(({ label, value, variant }) => (
          <Button key={label} label={label} variant={variant} onPress={() => onChoose(value)} />
        ))}
        <Button label={cancelLabel} variant="outlined" onPress={handleCancel} />
      </ScrollView>
    </Dialog>
  );
};

const styles = StyleSheet.create({
  dialog: { maxHeight: '88%', borderRadius: RADIUS.sheet },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.xxl, paddingBottom: SPACING.xxl },
  message: { marginBottom: SPACING.md },
});

export default ChoiceDialog;
