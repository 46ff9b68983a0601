import Row from './Row';
import RowGroup from './RowGroup';
import Sheet from './Sheet';

/** A menu. Each of `actions` is the props of a Row, or a falsy value that is skipped. */
const ActionSheet = ({ actions, onClose, children, ...sheetProps }) => {
  const handleSelect = (action) => {
    onClose();
    action.onPress();
  };

  return (
    <Sheet onClose={onClose} {...sheetProps}>
      {children}
      <RowGroup>
        {actions.filter(Boolean).map(({ key, ...action }) => (
          <Row key={key ?? action.title} {...action} onPress={() => handleSelect(action)} />
        ))}
      </RowGroup>
    </Sheet>
  );
};

export default ActionSheet;
