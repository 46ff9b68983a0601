import { printAsync, printToFileAsync } from 'expo-print';
import { PAGE_MARGIN } from '../styles/printStyles';

const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: PAGE_MARGIN, right: PAGE_MARGIN, bottom: PAGE_MARGIN, left: PAGE_MARGIN },
};

const printer = {
  /** Resolves to the URI of a PDF in the cache directory. */
  renderPdf: async (html) => (await printToFileAsync({ html, ...A4_PAGE })).uri,

  async printPdf(uri) {
    try {
      await printAsync({ uri });
    } catch (error) {
      // iOS rejects when the user closes the print dialog.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};

export default printer;
