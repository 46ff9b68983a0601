import { useAdapters } from '../contexts/DependenciesContext';
import useAction from '../hooks/useAction';
import useConfirmDelete from '../hooks/useConfirmDelete';
import ActionSheet from './ActionSheet';

/** The menu of one of the reorderable `items`. `onReorder` receives their ids in the new order. */
const OrderedItemMenu = ({
  itemId,
  itemName,
  items,
  editLabel = 'Edit',
  onEdit,
  onReorder,
  onDelete,
  onClose,
}) => {
  const { accessibility } = useAdapters();
  const confirmDelete = useConfirmDelete();
  const index = items.findIndex((item) => item.id === itemId);

  const moveItem = useAction(async (targetIndex) => {
    const orderedIds = items.map((item) => item.id).filter((id) => id !== itemId);
    orderedIds.splice(targetIndex, 0, itemId);
    await onReorder(orderedIds);
    accessibility.announceMessage(`Moved to ${targetIndex + 1} of ${items.length}`);
  });

  return (
    <ActionSheet
      title={itemName}
      onClose={onClose}
      actions={[
        { title: editLabel, icon: 'pencil-outline', onPress: onEdit },
        index > 0 && { title: 'Move up', icon: 'arrow-up', onPress: () => moveItem(index - 1) },
        index < items.length - 1 && {
          title: 'Move down',
          icon: 'arrow-down',
          onPress: () => moveItem(index + 1),
        },
        {
          title: 'Delete',
          icon: 'trash-can-outline',
          tone: 'error',
          onPress: () => confirmDelete({ name: `“${itemName}”`, onDelete }),
        },
      ]}
    />
  );
};

export default OrderedItemMenu;
