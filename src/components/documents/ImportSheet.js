import { useState } from 'react';
import { array } from 'yup';
import { useToday } from '../../contexts/TimeContext';
import { suggestDocumentName } from '../../domain/documents';
import { documentSchema } from '../../domain/schemas';
import { useDocumentMutations } from '../../hooks/useDocuments';
import useValidatedForm from '../../hooks/useValidatedForm';
import FormField from '../forms/FormField';
import FormSheet from '../forms/FormSheet';
import LabelledProgress from '../LabelledProgress';
import CategoryField from './CategoryField';

const formSchema = documentSchema
  .pick(['category'])
  .shape({ names: array(documentSchema.fields.name) });

/** Names and imports `pickedFiles`. `onImported` receives the list of refusals. */
const ImportSheet = ({ matterId, pickedFiles, onImported, onClose }) => {
  const { importDocuments } = useDocumentMutations();
  const today = useToday();
  const [finishedCount, setFinishedCount] = useState(null);
  const form = useValidatedForm(formSchema, {
    category: 'other',
    names: pickedFiles.map(({ name }) => suggestDocumentName(name, today)),
  });
  const fileCount = pickedFiles.length;

  const handleSave = async ({ category, names }) => {
    setFinishedCount(0);
    const entries = pickedFiles.map((pickedFile, index) => ({ pickedFile, name: names[index] }));
    const refusals = await importDocuments({
      matterId,
      category,
      entries,
      onProgress: setFinishedCount,
    });
    onImported(refusals);
    onClose();
    // False suppresses the announcement of a successful save.
    return refusals.length === 0;
  };

  return (
    <FormSheet
      form={form}
      title={fileCount === 1 ? 'Save this document' : `Save ${fileCount} documents`}
      note={
        finishedCount !== null && (
          <LabelledProgress
            label={`Saving ${Math.min(finishedCount + 1, fileCount)} of ${fileCount}`}
            fraction={finishedCount / fileCount}
          />
        )
      }
      hasUnsavedInput
      onSave={handleSave}
      onClose={onClose}
    >
      {pickedFiles.map((pickedFile, index) => (
        <FormField
          key={pickedFile.uri}
          form={form}
          name={`names.${index}`}
          label={fileCount === 1 ? 'Name' : `Name ${index + 1}`}
          selectTextOnFocus
        />
      ))}
      <CategoryField form={form} />
    </FormSheet>
  );
};

export default ImportSheet;
