import { COURT_MORNING, createFillStep, createStorageStep, MATTER } from './sceneSteps';

const FILE = [MATTER, /^File/];
const PREPARATION = [MATTER, /^Preparation/];
const DOCUMENTS = [MATTER, /^Documents/];

const createImportStep =
  (...fileNames) =>
  (app) =>
    app.importDocuments(...fileNames);

export const SECTION_SCENES = {
  file: { steps: FILE, expectedText: 'Damage property' },
  'file-empty': { scenario: 'bare', steps: FILE, expectedText: 'No charges added' },
  'file-longest': { scenario: 'longest', steps: FILE, expectedText: 'Damage property' },
  'charge-menu': { steps: [...FILE, 'Options for Damage property'], expectedText: 'Move down' },
  'charge-error': { steps: [...FILE, 'Add charge', 'Save'], expectedText: 'Enter the charge' },
  'bail-form': { steps: [...FILE, 'Edit bail'], expectedText: 'Remind me on' },
  'contact-form-error': {
    steps: [...FILE, 'Edit lawyer', createFillStep('E-mail', 'lawyer at example'), 'Save'],
    expectedText: 'Enter an e-mail',
  },
  notes: { steps: [...FILE, 'Edit notes'], expectedText: 'Saves as you type' },
  bring: { steps: PREPARATION, expectedText: 'People often bring' },
  'bring-empty': { scenario: 'bare', steps: PREPARATION, expectedText: 'Nothing to bring yet' },
  'bring-longest': { scenario: 'longest', steps: PREPARATION, expectedText: 'People often bring' },
  'bring-failed': {
    steps: [...PREPARATION, createStorageStep('failing'), 'Bail papers'],
    expectedText: "Couldn't save that change",
  },
  todo: { steps: [...PREPARATION, 'To-do'], expectedText: 'Overdue' },
  questions: { steps: [...PREPARATION, 'Questions'], expectedText: 'Add the answer' },
  'question-answer': {
    steps: [...PREPARATION, 'Questions', /^Add the answer/],
    expectedText: 'Edit question',
  },
  script: { steps: [...PREPARATION, 'Script'], expectedText: 'Read in large text' },
  'script-failed': {
    steps: [
      ...PREPARATION,
      'Script',
      createStorageStep('failing'),
      createFillStep('Court script', 'Your Honour,'),
    ],
    expectedText: 'Your words are still here',
  },
  'script-reader': {
    steps: [...PREPARATION, 'Script', 'Read in large text'],
    expectedText: 'Text size',
  },
  'script-reader-empty': {
    scenario: 'bare',
    steps: [MATTER, /^Court day/, 'Read my script'],
    expectedText: 'No script yet',
  },
  documents: { steps: DOCUMENTS, expectedText: 'Brief of evidence' },
  'documents-missing': {
    steps: [MATTER, (app) => app.page.evaluate(() => caches.delete('files')), /^Documents/],
    expectedText: 'File is missing',
  },
  'documents-empty': { scenario: 'bare', steps: DOCUMENTS, expectedText: 'No documents yet' },
  'documents-longest-delete': {
    scenario: 'longest',
    steps: [...DOCUMENTS, /^Options for Brief/, 'Delete'],
    expectedText: "You can't undo this",
  },
  'document-source': {
    ...COURT_MORNING,
    steps: [...DOCUMENTS, 'Add document'],
    expectedText: 'can be an offence',
  },
  'document-names': {
    steps: [
      ...DOCUMENTS,
      'Add document',
      (app) => app.chooseFiles(/^Choose from Files/, 'brief.pdf', 'notice.png'),
    ],
    expectedText: 'Save 2 documents',
  },
  'documents-refused': {
    steps: [...DOCUMENTS, createImportStep('empty.pdf', 'html-content.pdf')],
    expectedText: "Couldn't import this file",
  },
  'documents-permission': {
    phoneState: { cameraPermission: 'denied' },
    steps: [...DOCUMENTS, 'Add document', 'Take a photo'],
    expectedText: "can't use your camera",
  },
  'viewer-pdf': {
    steps: [...DOCUMENTS, /^Brief of evidence/, 'Next page'],
    expectedText: 'page 2 of 12',
  },
  'viewer-page-error': {
    steps: [
      ...DOCUMENTS,
      /^Brief of evidence/,
      'page 1 of 12',
      createFillStep('Page number', '40'),
      'Go',
    ],
    expectedText: 'Enter a page from 1 to 12',
  },
  'viewer-photo': { steps: [...DOCUMENTS, /^Adjournment slip/], expectedText: 'Pinch to zoom' },
  'viewer-password': {
    steps: [...DOCUMENTS, createImportStep('password-protected.pdf'), /^password-protected/],
    expectedText: 'needs a password',
  },
  'viewer-failed': {
    steps: [...DOCUMENTS, createImportStep('truncated.pdf'), /^truncated/],
    expectedText: "Couldn't show this document",
  },
};
