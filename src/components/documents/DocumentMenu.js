import { useState } from 'react';
import { documentSchema } from '../../domain/schemas';
import useConfirmDelete from '../../hooks/useConfirmDelete';
import { useDocumentMutations, useShareDocument } from '../../hooks/useDocuments';
import useValidatedForm from '../../hooks/useValidatedForm';
import ActionSheet from '../ActionSheet';
import FormField from '../forms/FormField';
import FormSheet from '../forms/FormSheet';
import MenuButton from '../MenuButton';
import CategoryField from './CategoryField';

const RenameSheet = ({ document, onClose }) => {
  const { updateDocument } = useDocumentMutations();
  const form = useValidatedForm(documentSchema, document);

  return (
    <FormSheet
      form={form}
      title="Rename"
      onSave={(changes) => updateDocument(document.id, changes)}
      onClose={onClose}
    >
      <FormField form={form} name="name" label="Name" autoFocus selectTextOnFocus />
      <CategoryField form={form} />
    </FormSheet>
  );
};

/** The overflow button of `document`, with its sheets. */
const DocumentMenu = ({ document, onDeleted }) => {
  const [openSheet, setOpenSheet] = useState(null);
  const { deleteDocument } = useDocumentMutations();
  const shareDocument = useShareDocument();
  const confirmDelete = useConfirmDelete();
  const closeSheet = () => setOpenSheet(null);

  const handleDelete = () =>
    confirmDelete({
      name: `“${document.name}”`,
      onDelete: async () => {
        await deleteDocument(document);
        onDeleted?.();
      },
    });

  return (
    <>
      <MenuButton itemName={document.name} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && (
        <ActionSheet
          title={document.name}
          onClose={closeSheet}
          actions={[
            { title: 'Rename', icon: 'pencil-outline', onPress: () => setOpenSheet('rename') },
            !document.isFileMissing && {
              title: 'Share',
              icon: 'share-variant-outline',
              onPress: () => shareDocument(document),
            },
            { title: 'Delete', icon: 'trash-can-outline', tone: 'error', onPress: handleDelete },
          ]}
        />
      )}
      {openSheet === 'rename' && <RenameSheet document={document} onClose={closeSheet} />}
    </>
  );
};

export default DocumentMenu;
