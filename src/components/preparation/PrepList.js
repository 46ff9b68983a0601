import { useRef, useState } from 'react';
import { PREP_KIND_LABELS } from '../../constants/labels';
import { useAdapters } from '../../contexts/DependenciesContext';
import { countProgress } from '../../domain/preparation';
import { usePreparationMutations, useTogglePrepItem } from '../../hooks/usePreparation';
import OrderedItemMenu from '../OrderedItemMenu';
import Row from '../Row';
import RowGroup from '../RowGroup';
import RowList from '../RowList';
import PrepItemComposer from './PrepItemComposer';
import PrepItemRow from './PrepItemRow';
import PrepItemSheet from './PrepItemSheet';
import PrepSuggestions from './PrepSuggestions';
import ProgressHeading from './ProgressHeading';

const COMPOSER_LABELS = {
  bring: 'Add something to bring',
  todo: 'Add a to-do',
  question: 'Add a question',
};

const EMPTY_ROWS = {
  bring: {
    icon: 'briefcase-outline',
    title: 'Nothing to bring yet',
    subtitle: 'List it now, then tick it off as you pack.',
  },
  todo: {
    icon: 'format-list-checks',
    title: 'No to-dos yet',
    subtitle: 'List what to get done before court.',
  },
  question: {
    icon: 'comment-question-outline',
    title: 'No questions yet',
    subtitle: 'Write them down as you think of them.',
  },
};

/** The checklist of one `kind`. `header` scrolls with it. */
const PrepList = ({ matter, kind, prepItems, itemDraft, header }) => {
  const { accessibility } = useAdapters();
  const { addPrepItem, updatePrepItem, reorderPrepItems, deletePrepItem } = usePreparationMutations(
    matter.id,
  );
  const togglePrepItem = useTogglePrepItem(matter.id);
  const [menuItem, setMenuItem] = useState(null);
  const [editedItem, setEditedItem] = useState(null);
  const listRef = useRef(null);
  const isScrollPendingRef = useRef(false);
  const items = prepItems.filter((item) => item.kind === kind);

  const handleAdd = async (text) => {
    isScrollPendingRef.current = true;
    await addPrepItem({ kind, text });
    accessibility.announceMessage('Added to the list');
  };

  // A new row is last, where the keyboard would hide it.
  const handleContentSizeChange = (width, height) => {
    if (isScrollPendingRef.current) listRef.current.scrollToOffset({ offset: height });
    isScrollPendingRef.current = false;
  };

  return (
    <>
      <RowList
        ref={listRef}
        data={items}
        renderRow={(item) => (
          <PrepItemRow
            item={item}
            onToggle={togglePrepItem}
            onOpenMenu={setMenuItem}
            onEdit={setEditedItem}
          />
        )}
        onContentSizeChange={handleContentSizeChange}
        header={
          <>
            {header}
            <ProgressHeading title={PREP_KIND_LABELS[kind]} progress={countProgress(items)} />
          </>
        }
        ListEmptyComponent={
          <RowGroup>
            <Row {...EMPTY_ROWS[kind]} />
          </RowGroup>
        }
        footer={
          <PrepSuggestions
            matterType={matter.matterType}
            kind={kind}
            items={items}
            onAdd={handleAdd}
          />
        }
      />
      <PrepItemComposer label={COMPOSER_LABELS[kind]} draft={itemDraft} onAdd={handleAdd} />
      {menuItem && (
        <OrderedItemMenu
          itemId={menuItem.id}
          itemName={menuItem.text}
          items={items}
          editLabel={kind === 'todo' ? 'Edit or set a due date' : 'Edit'}
          onEdit={() => setEditedItem(menuItem)}
          onReorder={reorderPrepItems}
          onDelete={() => deletePrepItem(menuItem)}
          onClose={() => setMenuItem(null)}
        />
      )}
      {editedItem && (
        <PrepItemSheet
          item={editedItem}
          onSave={updatePrepItem}
          onClose={() => setEditedItem(null)}
        />
      )}
    </>
  );
};

export default PrepList;
