import {
  buildBail,
  buildCharge,
  buildContact,
  buildNotes,
  buildPrepItem,
  buildScript,
} from '../fakes/records';
import { openMatter, pressControls, renderApp } from '../support/app';
import { buildMatterTables, readSharedFile } from '../support/phone';

const TABLES = buildMatterTables({
  charges: [buildCharge({ description: '<script>alert("x")</script>' })],
  bailInfo: [buildBail({ conditions: 'Live at home' })],
  contacts: [buildContact()],
  matterNotes: [buildNotes({ notes: 'Private note' })],
  prepItems: [
    buildPrepItem({ text: 'Payslips' }),
    buildPrepItem({ kind: 'question', text: 'Where do we meet?', answer: 'Private answer' }),
  ],
  scripts: [buildScript({ body: 'Your Honour' })],
});

let phone;

const getRenderedHtml = () => phone.printer.renderPdf.mock.lastCall[0];

beforeEach(async () => {
  phone = await renderApp({ tables: TABLES });
  await openMatter('Print court pack');
});

test('prints the sections that start checked', async () => {
  await pressControls('Print');

  for (const text of [
    'Tue 13 April 2027, 10:00 am',
    'Live at home',
    '(02) 5550 0142',
    'Payslips',
    'Where do we meet?',
    'Your Honour',
  ]) {
    expect(getRenderedHtml()).toContain(text);
  }
  expect(phone.printer.printPdf).toHaveBeenCalledTimes(1);
});

test("omits the lawyer's answers and private notes by default", async () => {
  await pressControls('Print');

  expect(getRenderedHtml()).not.toContain('Private');
});

test('includes a private section once it is checked', async () => {
  await pressControls("Lawyer's answers", 'Print');

  expect(getRenderedHtml()).toContain('Private answer');
});

test('omits a section that is unchecked', async () => {
  await pressControls('Bail', 'Print');

  expect(getRenderedHtml()).not.toContain('Live at home');
});

test('prints <script> in a charge as text', async () => {
  await pressControls('Print');

  expect(getRenderedHtml()).toContain('<li>&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt;</li>');
});

test('shares the PDF under a name that omits the matter title', async () => {
  await pressControls('Share PDF');

  expect(readSharedFile(phone).name).toBe('Court pack.pdf');
});
