/** In points. iOS takes the margin as a print option, and Android from the page rule below. */
export const PAGE_MARGIN = 48;

export const PRINT_STYLESHEET = `
  @page { size: A4; margin: ${PAGE_MARGIN}pt; }
  body { margin: 0; font: 12pt/1.45 sans-serif; color: #000; overflow-wrap: anywhere; }
  h1, h2 { font-family: Georgia, serif; line-height: 1.2; break-after: avoid; }
  h1 { margin: 0 0 4pt; font-size: 26pt; }
  h2 { margin: 20pt 0 8pt; padding-bottom: 4pt; border-bottom: 1.5pt solid #C9A961; font-size: 16pt; }
  p, li { margin: 0 0 5pt; }
  ol { margin: 0; padding-left: 20pt; }
  small { color: #444; font-size: 10pt; }
  .date { font-size: 18pt; font-weight: bold; }
  .text { white-space: pre-wrap; }
  .item { display: flex; break-inside: avoid; }
  .box { flex: none; width: 11pt; height: 11pt; margin: 2pt 8pt 0 0; }
  .box { border: 1pt solid #000; line-height: 11pt; text-align: center; }
  .blank { height: 22pt; margin: 0 0 10pt 21pt; border-bottom: 0.5pt solid #888; }
  .script { break-before: page; }
  header + .script { break-before: auto; }
  .script .text { font-size: 22pt; line-height: 1.5; }
`;
