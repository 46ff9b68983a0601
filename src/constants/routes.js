/** Route names. The comment beside a name lists its params. */
export const ROUTES = {
  WELCOME: 'Welcome',
  TABS: 'Tabs',
  HOME: 'Home',
  GUIDANCE: 'Guidance',
  SETTINGS: 'Settings',

  ARCHIVED_MATTERS: 'ArchivedMatters',
  ADD_MATTER: 'AddMatter',
  EDIT_MATTER: 'EditMatter', // matterId
  MATTER_DETAIL: 'MatterDetail', // matterId
  HEARINGS: 'Hearings', // matterId
  HEARING_FORM: 'HearingForm', // matterId, hearingId?

  CASE_FILE: 'CaseFile', // matterId
  BAIL_FORM: 'BailForm', // matterId
  CONTACT_FORM: 'ContactForm', // matterId, role
  NOTES: 'Notes', // matterId
  PREPARATION: 'Preparation', // matterId, tab? (bring, todo, question or script)
  SCRIPT_READER: 'ScriptReader', // matterId

  DOCUMENTS: 'Documents', // matterId
  DOCUMENT_VIEWER: 'DocumentViewer', // documentId

  COURT_DAY: 'CourtDay', // matterId
  CALENDAR: 'Calendar',
  MATTER_PDF: 'MatterPdf', // matterId

  ARTICLE: 'Article', // articleId, matterId?, isAfterCourt?
  GLOSSARY: 'Glossary',
  HELP_LINES: 'HelpLines',

  REMINDER_CHECK: 'ReminderCheck',
  PRIVACY: 'Privacy',
  BACKUP: 'Backup',
  RESTORE: 'Restore',
};
