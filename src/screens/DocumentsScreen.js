import { useRef, useState } from 'react';
import Button from '../components/Button';
import DocumentRow from '../components/documents/DocumentRow';
import DocumentSourceSheet from '../components/documents/DocumentSourceSheet';
import ImportProblems from '../components/documents/ImportProblems';
import ImportSheet from '../components/documents/ImportSheet';
import EmptyState from '../components/EmptyState';
import Footer from '../components/Footer';
import IconLine from '../components/IconLine';
import MatterScreen from '../components/matters/MatterScreen';
import RowList from '../components/RowList';
import ScreenTitle from '../components/ScreenTitle';
import { useDocumentPicker, useDocuments } from '../hooks/useDocuments';

const DocumentList = ({ matterId, documents }) => {
  const { pickedFiles, refusedSource, pickDocuments, clearPickedFiles } =
    useDocumentPicker(matterId);
  const [isSourceSheetOpen, setIsSourceSheetOpen] = useState(false);
  const [refusals, setRefusals] = useState([]);
  const listRef = useRef(null);

  const handleSelectSource = (source) => {
    // New documents and refusals both appear at the top.
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setRefusals([]);
    pickDocuments(source);
  };

  return (
    <>
      <RowList
        ref={listRef}
        data={documents}
        renderRow={(document) => <DocumentRow document={document} />}
        header={
          <>
            <ScreenTitle title="Documents" />
            <ImportProblems refusedSource={refusedSource} refusals={refusals} />
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="file-document-multiple-outline"
            title="No documents yet"
            message="Keep your court papers here, so you can find them when you need them."
          />
        }
        footer={
          <IconLine icon="lock-outline" isCentered>
            Saved on this phone only
          </IconLine>
        }
      />
      <Footer>
        <Button label="Add document" icon="plus" onPress={() => setIsSourceSheetOpen(true)} />
      </Footer>
      {isSourceSheetOpen && (
        <DocumentSourceSheet
          onSelect={handleSelectSource}
          onClose={() => setIsSourceSheetOpen(false)}
        />
      )}
      {pickedFiles.length > 0 && (
        <ImportSheet
          matterId={matterId}
          pickedFiles={pickedFiles}
          onImported={setRefusals}
          onClose={clearPickedFiles}
        />
      )}
    </>
  );
};

const DocumentsScreen = ({ route }) => (
  <MatterScreen detailQuery={useDocuments(route.params.matterId)}>
    {(matter, documents) => <DocumentList matterId={matter.id} documents={documents} />}
  </MatterScreen>
);

export default DocumentsScreen;
