import {
  COURT_AFTERNOON,
  COURT_MORNING,
  createFillStep,
  createStorageStep,
  MATTER,
} from './sceneSteps';

const FILL_MATTER_FORM = [
  'Add matter',
  createFillStep('Title', 'Speeding fine'),
  /^Matter type/,
  'Traffic',
  (app) => app.pickDate('2027-04-13'),
  '10:00 am',
];
const FILL_COURTHOUSE = createFillStep('Courthouse', 'Penrith Local Court');
const OUTCOME = { ...COURT_AFTERNOON, expectedText: 'Waiting for a new date' };

export const MATTER_SCENES = {
  welcome: { scenario: null, expectedText: 'Know your date' },
  'data-error': {
    scenario: null,
    phoneState: { storage: 'failing' },
    expectedText: "Couldn't open your data",
  },
  'render-error': {
    scenario: 'empty',
    steps: ['Add matter', (app) => app.updatePhoneState({ timeZone: null }), 'Change time zone'],
    expectedText: 'Something went wrong',
  },
  'home-empty': {
    scenario: 'empty',
    phoneState: { notificationPermission: 'denied' },
    expectedText: 'Reminders are off',
  },
  home: { expectedText: 'Speeding fine' },
  'home-one': {
    scenario: 'empty',
    steps: [...FILL_MATTER_FORM, FILL_COURTHOUSE, 'Save', 'Back'],
    expectedText: 'Next court date',
  },
  'home-many': { scenario: 'many', expectedText: 'Needs an update' },
  'home-prompts': {
    scenario: 'many',
    steps: [/^Needs an update/],
    expectedText: 'Needs a court date',
  },
  'home-longest': { scenario: 'longest', expectedText: 'Speeding fine' },
  'home-no-date': { scenario: 'bare', expectedText: 'Needs a court date' },
  'home-court-day': { ...COURT_AFTERNOON, expectedText: 'Court today' },
  'home-other-zone': {
    steps: [
      (app) => app.waitForText('Speeding fine'),
      (app) => app.updatePhoneState({ timeZone: 'Australia/Perth' }),
    ],
    expectedText: 'Sydney time',
  },
  archived: { steps: [/^Archived/], expectedText: 'Parking fine' },
  'archived-empty': { steps: [/^Archived/, /^Unarchive/], expectedText: 'Nothing is archived' },
  'add-matter': { steps: ['Add matter'], expectedText: 'First hearing' },
  'add-matter-type': {
    scenario: 'empty',
    steps: ['Add matter', /^Matter type/],
    expectedText: 'Traffic',
  },
  'add-matter-date': { scenario: 'empty', steps: ['Add matter', /^Date,/], expectedText: 'Done' },
  'add-matter-zone': {
    scenario: 'empty',
    steps: ['Add matter', 'Change time zone'],
    expectedText: 'Where is the court?',
  },
  'add-matter-error': {
    scenario: 'empty',
    steps: [...FILL_MATTER_FORM, 'Save'],
    expectedText: 'Enter the courthouse',
  },
  'add-matter-saving': {
    scenario: 'empty',
    steps: [...FILL_MATTER_FORM, FILL_COURTHOUSE, createStorageStep('slow'), 'Save'],
    expectedText: 'You will get 4',
  },
  'add-matter-failed': {
    scenario: 'empty',
    steps: [...FILL_MATTER_FORM, FILL_COURTHOUSE, createStorageStep('failing'), 'Save'],
    expectedText: "Couldn't save",
  },
  'add-matter-discreet': {
    scenario: 'empty',
    steps: ['Add matter', /^Matter type/, /^Apprehended/, (app) => app.pickDate('2027-04-17')],
    expectedText: 'That is a Saturday',
  },
  'add-matter-discard': {
    scenario: 'empty',
    steps: [...FILL_MATTER_FORM, 'Close'],
    expectedText: 'Discard your changes?',
  },
  'edit-matter-replace': {
    steps: [MATTER, 'Matter options', 'Edit', (app) => app.pickDate('2027-03-17'), 'Save'],
    expectedText: 'Replace the old date?',
  },
  matter: { steps: [MATTER], expectedText: '2 charges' },
  'matter-longest': { scenario: 'longest', steps: [MATTER], expectedText: '2 charges' },
  'matter-no-date': { scenario: 'bare', steps: [MATTER], expectedText: 'Nothing added' },
  'matter-gone': {
    steps: [
      (app) => app.waitForText('Make a backup'),
      createStorageStep('emptied'),
      /^Speeding fine/,
    ],
    expectedText: 'This is no longer here',
  },
  'matter-discreet': {
    scenario: 'empty',
    steps: [...FILL_MATTER_FORM, FILL_COURTHOUSE, /^Discreet reminders/, 'Save'],
    expectedText: 'Lock Duly too?',
  },
  'matter-archived': {
    steps: [/^Archived/, /^Parking fine/],
    expectedText: 'This matter is archived',
  },
  'matter-menu': { steps: [MATTER, 'Matter options'], expectedText: 'Archive' },
  'matter-delete': {
    steps: [MATTER, 'Matter options', 'Delete'],
    expectedText: 'will be deleted too',
  },
  'section-loading': {
    steps: [MATTER, createStorageStep('slow'), /^File/],
    expectedText: 'Station Street charge',
  },
  'section-failed': {
    steps: [MATTER, createStorageStep('failing'), /^File/],
    expectedText: "Couldn't load this",
  },
  hearings: { steps: [MATTER, /^Hearings/], expectedText: 'Add what happened' },
  'hearings-empty': {
    scenario: 'bare',
    steps: [MATTER, /^Hearings/],
    expectedText: 'to get reminders',
  },
  'hearing-menu': { steps: [MATTER, /^Hearings/, /^Next/i], expectedText: 'Add to my calendar' },
  'hearing-form': { steps: [MATTER, /^Hearings/, 'Add hearing'], expectedText: 'Time to leave' },
  'hearing-stale-copy': {
    steps: [
      MATTER,
      /^Hearings/,
      /^Next/i,
      'Send the date to someone',
      'Send',
      /^Next/i,
      'Edit',
      '2:00 pm',
      'Save',
    ],
    expectedText: 'is out of date',
  },
  'court-day': { ...COURT_MORNING, steps: [/^Court today/], expectedText: 'Call lawyer' },
  'court-day-empty': {
    scenario: 'bare',
    steps: [MATTER, /^Court day/],
    expectedText: 'List what to bring',
  },
  outcome: { ...OUTCOME, steps: [/^What happened at court/] },
  'outcome-adjourned': {
    ...OUTCOME,
    steps: [/^What happened at court/, 'Adjourned', (app) => app.pickDate('2027-04-14')],
  },
  'outcome-missed': {
    ...OUTCOME,
    steps: [/^What happened at court/, 'I missed it', /^Save and see/],
    expectedText: 'act quickly',
  },
  calendar: { steps: ['Calendar'], expectedText: 'Report for bail' },
  'calendar-empty-day': {
    steps: ['Calendar', /^Wed 10 March/],
    expectedText: 'Nothing saved for this day',
  },
  'court-pack': { steps: [MATTER, /^Print court pack/], expectedText: 'Share PDF' },
  'court-pack-empty': {
    scenario: 'bare',
    steps: [MATTER, /^Print court pack/],
    expectedText: 'Nothing to print yet',
  },
};
