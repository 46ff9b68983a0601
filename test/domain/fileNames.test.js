import { buildSafeFileName } from '../../src/domain/fileNames';

test.each([
  ['Brief.PDF', 'Brief.pdf'],
  ['..\\..\\C:brief?', 'C brief.pdf'],
  ['...', 'Document.pdf'],
  ['brief\u202Eexe', 'briefexe.pdf'],
  ['Déclaration مرحبا', 'Déclaration مرحبا.pdf'],
  ['📎'.repeat(200), `${'📎'.repeat(50)}.pdf`],
])('buildSafeFileName case %#', (name, expected) => {
  expect(buildSafeFileName(name, 'pdf')).toBe(expected);
});
