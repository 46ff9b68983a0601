import { memo, useEffect, useImperativeHandle, useRef, useState } from 'react';
import AppError from '../../src/domain/AppError';
import { readBlob } from './fileSystem';

const RENDER_SCALE = 2;

const loadPdf = async (uri, password) => {
  // Importing the worker module runs it on the main thread.
  const [{ getDocument }] = await Promise.all([
    import('pdfjs-dist/build/pdf.mjs'),
    import('pdfjs-dist/build/pdf.worker.mjs'),
  ]);
  return getDocument({ data: await (await readBlob(uri)).arrayBuffer(), password }).promise;
};

const renderPage = async (pdf, pageNumber) => {
  const page = await pdf.getPage(pageNumber);
  const viewport = page.getViewport({ scale: RENDER_SCALE });
  const canvas = Object.assign(document.createElement('canvas'), {
    width: viewport.width,
    height: viewport.height,
  });
  canvas.style.width = '100%';
  await page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise;
  return canvas;
};

/** Shows one page at a time with PDF.js. */
const PdfView = ({ ref, uri, password, initialPage, backgroundColor, onPageChange, onError }) => {
  const containerRef = useRef(null);
  const [pdf, setPdf] = useState(null);
  const [pageNumber, setPageNumber] = useState(initialPage);

  useImperativeHandle(ref, () => ({ setPage: setPageNumber }));

  useEffect(() => {
    loadPdf(uri, password).then(setPdf, (error) =>
      onError(
        new AppError(
          error.name === 'PasswordException' ? 'passwordRequired' : 'unreadable',
          error.message,
        ),
      ),
    );
  }, [uri, password, onError]);

  useEffect(() => {
    if (!pdf) return;
    renderPage(pdf, pageNumber).then((canvas) => {
      containerRef.current?.replaceChildren(canvas);
      onPageChange(pageNumber, pdf.numPages);
    }, onError);
  }, [pdf, pageNumber, onPageChange, onError]);

  return (
    <div
      ref={containerRef}
      style={{ flex: 1, alignContent: 'center', overflow: 'auto', padding: 8, backgroundColor }}
    />
  );
};

export default memo(PdfView);
