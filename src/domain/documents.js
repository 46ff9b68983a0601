import { formatDateWithoutYear } from '../utils/dateFormat';
import AppError from './AppError';

export const HEADER_BYTE_COUNT = 1024;

export const FILE_EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
};

const JPEG_SIGNATURE = '\xFF\xD8\xFF';
const PNG_SIGNATURE = '\x89PNG\r\n\x1A\n';
const HEIC_BRANDS = ['heic', 'heix', 'mif1'];

const isHeicHeader = (header) => {
  // AVIF can also have the major brand mif1; it then lists avif as a compatible brand.
  const fileTypeBox = header.slice(0, header.charCodeAt(3));
  return HEIC_BRANDS.includes(header.slice(8, 12)) && !fileTypeBox.includes('avif');
};

/** Returns the MIME type for the leading bytes of a file, or null if it is unsupported. */
export const detectMimeType = (headerBytes) => {
  const header = String.fromCharCode(...headerBytes.subarray(0, HEADER_BYTE_COUNT));
  if (header.startsWith(JPEG_SIGNATURE)) return 'image/jpeg';
  if (header.startsWith(PNG_SIGNATURE)) return 'image/png';
  if (header.startsWith('ftyp', 4)) return isHeicHeader(header) ? 'image/heic' : null;
  return header.includes('%PDF-') ? 'application/pdf' : null;
};

/** Returns the relative file name that is stored as a document's localUri. */
export const buildLocalUri = ({ id, mimeType }) => `${id}.${FILE_EXTENSIONS[mimeType]}`;

export const isPdf = (document) => document.mimeType === 'application/pdf';

/** Returns `fileName` without its extension, or a dated name when it is null, as for a photo. */
export const suggestDocumentName = (fileName, today) =>
  fileName?.replace(/\.(pdf|jpe?g|png|hei[cf])$/i, '').trim() ||
  `Photo ${formatDateWithoutYear(today)}`;

export const assertSizeLimit = (sizeBytes, maxBytes) => {
  if (sizeBytes > maxBytes) {
    throw new AppError('tooLarge', `sizeBytes ${sizeBytes} exceeds maxBytes ${maxBytes}`);
  }
};
