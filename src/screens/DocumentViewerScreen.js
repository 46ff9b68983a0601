import { useState } from 'react';
import Button from '../components/Button';
import DocumentMenu from '../components/documents/DocumentMenu';
import PdfViewer from '../components/documents/PdfViewer';
import PhotoViewer from '../components/documents/PhotoViewer';
import Header from '../components/Header';
import MessageContent from '../components/MessageContent';
import QueryBoundary from '../components/QueryBoundary';
import Screen from '../components/Screen';
import { isPdf } from '../domain/documents';
import { useDocument, useShareDocument } from '../hooks/useDocuments';

const DocumentViewer = ({ document }) => {
  const [hasFailed, setHasFailed] = useState(false);
  const shareDocument = useShareDocument();

  if (document.isFileMissing) {
    return (
      <MessageContent
        icon="file-remove-outline"
        tone="error"
        title="File is missing"
        message="Restore a backup, or delete this entry and add the file again."
      />
    );
  }
  if (hasFailed) {
    return (
      <MessageContent
        icon="file-alert-outline"
        tone="error"
        title="Couldn't show this document"
        message="It is still saved. Another app may be able to open it."
      >
        <Button
          label="Share"
          icon="share-variant-outline"
          onPress={() => shareDocument(document)}
        />
      </MessageContent>
    );
  }
  const Viewer = isPdf(document) ? PdfViewer : PhotoViewer;
  return <Viewer document={document} onError={() => setHasFailed(true)} />;
};

const DocumentViewerScreen = ({ navigation, route }) => {
  const query = useDocument(route.params.documentId);
  const menu = query.data && <DocumentMenu document={query.data} onDeleted={navigation.goBack} />;

  return (
    <Screen header={<Header caption={query.data?.name} action={menu} />}>
      <QueryBoundary query={query}>
        {(document) => <DocumentViewer document={document} />}
      </QueryBoundary>
    </Screen>
  );
};

export default DocumentViewerScreen;
