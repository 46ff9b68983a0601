import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useDocumentMutations } from '../../hooks/useDocuments';
import useStableCallback from '../../hooks/useStableCallback';
import Chip from '../Chip';
import ControlBar from '../ControlBar';
import IconButton from '../IconButton';
import PasswordPrompt from '../PasswordPrompt';
import PageSheet from './PageSheet';

// Every prop of PdfView keeps its identity, because the native view can crash on a re-render.
const PdfViewer = ({ document, onError }) => {
  const { PdfView } = useAdapters();
  const { colors } = useTheme();
  const { saveLastPage } = useDocumentMutations();
  const pdfRef = useRef(null);
  const [initialPage] = useState(document.lastPage);
  const [{ page, pageCount }, setPosition] = useState({});
  const [password, setPassword] = useState('');
  const [isPasswordRequired, setIsPasswordRequired] = useState(false);
  const [isPageSheetOpen, setIsPageSheetOpen] = useState(false);

  const handlePageChange = useStableCallback((newPage, newPageCount) => {
    setPosition({ page: newPage, pageCount: newPageCount });
    saveLastPage(document.id, newPage);
  });

  const handleError = useStableCallback((error) => {
    if (error.code === 'passwordRequired') setIsPasswordRequired(true);
    else onError();
  });

  const handleSubmitPassword = (value) => {
    setPassword(value);
    setIsPasswordRequired(false);
  };

  const showPage = (pageNumber) => pdfRef.current.setPage(pageNumber);

  if (isPasswordRequired) {
    return (
      <PasswordPrompt
        title="This PDF needs a password"
        message="Ask the person who sent it if you don't have it."
        isIncorrect={password !== ''}
        onSubmit={handleSubmitPassword}
      />
    );
  }
  return (
    <>
      <PdfView
        ref={pdfRef}
        uri={document.uri}
        password={password}
        initialPage={initialPage}
        backgroundColor={colors.surfaceVariant}
        onPageChange={handlePageChange}
        onError={handleError}
      />
      <ControlBar>
        {pageCount > 0 && (
          <>
            <IconButton
              icon="chevron-left"
              label="Previous page"
              tone="secondary"
              disabled={page === 1}
              onPress={() => showPage(page - 1)}
            />
            <Chip
              label={`page ${page} of ${pageCount}`}
              accessibilityHint="Go to a page"
              onPress={() => setIsPageSheetOpen(true)}
              style={styles.pageChip}
            />
            <IconButton
              icon="chevron-right"
              label="Next page"
              tone="secondary"
              disabled={page === pageCount}
              onPress={() => showPage(page + 1)}
            />
          </>
        )}
      </ControlBar>
      {isPageSheetOpen && (
        <PageSheet
          pageCount={pageCount}
          onSelect={showPage}
          onClose={() => setIsPageSheetOpen(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pageChip: { flexShrink: 1 },
});

export default PdfViewer;
