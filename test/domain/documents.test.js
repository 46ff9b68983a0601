import { detectMimeType } from '../../src/domain/documents';

test.each([
  ['a PDF marker that ends at byte 1,024', `${' '.repeat(1019)}%PDF-`, 'application/pdf'],
  ['a later PDF marker', `${' '.repeat(1020)}%PDF-`, null],
  ['a JPEG that contains a PDF marker', '\xFF\xD8\xFF%PDF-', 'image/jpeg'],
  ['the brand heix', '\0\0\0\x14ftypheix\0\0\0\0mif1', 'image/heic'],
  ['the brand mif1', '\0\0\0\x14ftypmif1\0\0\0\0heic', 'image/heic'],
  ['AVIF', '\0\0\0\x14ftypavif\0\0\0\0mif1', null],
  ['AVIF under the brand mif1', '\0\0\0\x14ftypmif1\0\0\0\0avif', null],
  ['video', '\0\0\0\x14ftypisom\0\0\0\0mp42', null],
  ['no bytes', '', null],
])('detectMimeType classifies %s', (description, header, expected) => {
  expect(detectMimeType(new Uint8Array(Buffer.from(header, 'latin1')))).toBe(expected);
});
