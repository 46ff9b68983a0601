import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import AppError from '../domain/AppError';

/** The library reports a locked file only through this message. */
const toAppError = ({ message }) =>
  new AppError(
    message?.startsWith('Password required') ? 'passwordRequired' : 'unreadable',
    message,
  );

/** `ref.current.setPage(pageNumber)` jumps to a page. Memoised: a re-render can crash the view. */
const PdfView = ({ ref, uri, password, initialPage, backgroundColor, onPageChange, onError }) => (
  <Pdf
    ref={ref}
    source={{ uri }}
    password={password}
    page={initialPage}
    maxScale={6}
    // iOS reports no page change for the page that it opens on.
    onLoadComplete={(pageCount) => onPageChange(Math.min(initialPage, pageCount), pageCount)}
    onPageChanged={onPageChange}
    onError={(error) => onError(toAppError(error))}
    style={[styles.view, { backgroundColor }]}
  />
);

const styles = StyleSheet.create({
  view: { flex: 1 },
});

export default memo(PdfView);
