import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useToday } from '../../contexts/TimeContext';
import { isOverdue } from '../../domain/preparation';
import { SPACING } from '../../styles/tokens';
import { formatDate } from '../../utils/dateFormat';
import AppText from '../AppText';
import CheckboxRow from '../CheckboxRow';
import IconLine from '../IconLine';
import LinkButton from '../LinkButton';
import MenuButton from '../MenuButton';

const DueDateLine = ({ item }) => {
  const today = useToday();
  const date = formatDate(item.dueDate, today);

  return isOverdue(item, today) ? (
    <IconLine
      icon="alert-circle-outline"
      variant="detailStrong"
      color="error"
    >{`Overdue · ${date}`}</IconLine>
  ) : (
    <IconLine icon="calendar-outline">{`Due ${item.dueDate === today ? 'today' : date}`}</IconLine>
  );
};

/** Memoised, so every handler must keep its identity. */
const PrepItemRow = ({ item, onToggle, onOpenMenu, onEdit }) => (
  <>
    <CheckboxRow
      label={item.text}
      labelColor={item.done ? 'onSurfaceVariant' : 'onSurface'}
      value={item.done}
      onChange={() => onToggle(item.id)}
      accessory={onOpenMenu && <MenuButton itemName={item.text} onPress={() => onOpenMenu(item)} />}
    >
      {item.dueDate && <DueDateLine item={item} />}
      {item.answer && (
        <AppText numberOfLines={8} style={styles.answer}>
          {item.answer}
        </AppText>
      )}
    </CheckboxRow>
    {item.kind === 'question' && !item.answer && (
      <LinkButton
        label="Add the answer"
        aria-label={`Add the answer to ${item.text}`}
        onPress={() => onEdit(item)}
        style={styles.answerLink}
      />
    )}
  </>
);

const styles = StyleSheet.create({
  answer: { marginTop: SPACING.xs },
  // Aligns with the label: the row's padding, the checkbox and the gap.
  answerLink: { marginLeft: 54, marginTop: -SPACING.lg },
});

export default memo(PrepItemRow);
