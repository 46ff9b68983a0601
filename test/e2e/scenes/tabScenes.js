import { createFillStep } from './sceneSteps';

const PASSWORD = 'blue gum river';

const chooseNewBackup = async (app) => {
  const backupPath = await app.createBackup(PASSWORD);
  await app.pressControls('Done', 'Restore from a backup');
  await app.chooseFiles('Choose a file', backupPath);
};

const OPEN_BACKUP = [chooseNewBackup, createFillStep('Password', PASSWORD), 'Open'];

export const TAB_SCENES = {
  guidance: { steps: ['Guidance'], expectedText: 'More help' },
  'article-timeline': { steps: ['Guidance', /^Start here/i], expectedText: 'Get there early' },
  'article-etiquette': {
    steps: ['Guidance', /^Courtroom etiquette/],
    expectedText: 'Before you go in',
  },
  'article-safety': {
    steps: ['Guidance', 'Staying safe at court'],
    expectedText: 'Tell the court early',
  },
  glossary: { steps: ['Guidance', 'Court words explained'], expectedText: 'Acquittal' },
  'glossary-no-match': {
    steps: ['Guidance', 'Court words explained', createFillStep('Search court words', 'xyz')],
    expectedText: 'No match',
  },
  'help-lines': { steps: ['Guidance', 'Help lines'], expectedText: 'Tap a number' },
  settings: { steps: ['Settings'], expectedText: '1 month before' },
  'settings-delete': { steps: ['Settings', 'Delete all data'], expectedText: 'Delete all data?' },
  privacy: { steps: ['Settings', 'What Duly stores'], expectedText: 'What is stored' },
  reminders: { steps: ['Settings', /^Check my reminders/], expectedText: 'Your reminders are set' },
  'reminders-many': {
    scenario: 'many',
    steps: ['Settings', /^Check my reminders/],
    expectedText: 'Later reminders are waiting',
  },
  'reminders-refused': {
    phoneState: { notificationPermission: 'denied' },
    steps: ['Settings', /^Check my reminders/],
    expectedText: 'No reminders set',
  },
  lock: {
    steps: [
      'Settings',
      /^App lock/,
      'Pass',
      (app) => app.page.getByRole('switch', { name: /^App lock/, checked: true }).waitFor(),
      (app) => app.page.reload(),
      'Cancel',
    ],
    expectedText: 'Duly is locked',
  },
  'backup-error': {
    steps: ['Settings', /^Back up/, 'Make backup'],
    expectedText: 'Use at least 8',
  },
  'backup-done': {
    steps: [(app) => app.createBackup(PASSWORD)],
    expectedText: 'Check that the file',
  },
  'restore-refused': {
    scenario: 'empty',
    steps: ['Restore from a backup', (app) => app.chooseFiles('Choose a file', 'brief.pdf')],
    expectedText: "This isn't a Duly backup",
  },
  'restore-password': {
    steps: [chooseNewBackup, createFillStep('Password', 'incorrect'), 'Open'],
    expectedText: "That password isn't right",
  },
  'restore-preview': { steps: OPEN_BACKUP, expectedText: 'In this file' },
  'restore-done': { steps: [...OPEN_BACKUP, 'Restore'], expectedText: 'Restore finished' },
};
