import { ROUTES } from '../constants/routes';
import AddMatterScreen from '../screens/AddMatterScreen';
import ArchivedMattersScreen from '../screens/ArchivedMattersScreen';
import ArticleScreen from '../screens/ArticleScreen';
import BackupScreen from '../screens/BackupScreen';
import BailFormScreen from '../screens/BailFormScreen';
import CalendarScreen from '../screens/CalendarScreen';
import CaseFileScreen from '../screens/CaseFileScreen';
import ContactFormScreen from '../screens/ContactFormScreen';
import CourtDayScreen from '../screens/CourtDayScreen';
import DocumentsScreen from '../screens/DocumentsScreen';
import DocumentViewerScreen from '../screens/DocumentViewerScreen';
import EditMatterScreen from '../screens/EditMatterScreen';
import GlossaryScreen from '../screens/GlossaryScreen';
import HearingFormScreen from '../screens/HearingFormScreen';
import HearingsScreen from '../screens/HearingsScreen';
import HelpLinesScreen from '../screens/HelpLinesScreen';
import MatterDetailScreen from '../screens/MatterDetailScreen';
import MatterPdfScreen from '../screens/MatterPdfScreen';
import NotesScreen from '../screens/NotesScreen';
import PreparationScreen from '../screens/PreparationScreen';
import PrivacyScreen from '../screens/PrivacyScreen';
import ReminderCheckScreen from '../screens/ReminderCheckScreen';
import RestoreScreen from '../screens/RestoreScreen';
import ScriptReaderScreen from '../screens/ScriptReaderScreen';
import TabNavigator from './TabNavigator';

/** The first entry is the initial route. */
export const STACK_SCREENS = {
  [ROUTES.TABS]: TabNavigator,
  [ROUTES.ARCHIVED_MATTERS]: ArchivedMattersScreen,
  [ROUTES.ADD_MATTER]: AddMatterScreen,
  [ROUTES.EDIT_MATTER]: EditMatterScreen,
  [ROUTES.MATTER_DETAIL]: MatterDetailScreen,
  [ROUTES.HEARINGS]: HearingsScreen,
  [ROUTES.HEARING_FORM]: HearingFormScreen,
  [ROUTES.CASE_FILE]: CaseFileScreen,
  [ROUTES.BAIL_FORM]: BailFormScreen,
  [ROUTES.CONTACT_FORM]: ContactFormScreen,
  [ROUTES.NOTES]: NotesScreen,
  [ROUTES.PREPARATION]: PreparationScreen,
  [ROUTES.SCRIPT_READER]: ScriptReaderScreen,
  [ROUTES.DOCUMENTS]: DocumentsScreen,
  [ROUTES.DOCUMENT_VIEWER]: DocumentViewerScreen,
  [ROUTES.COURT_DAY]: CourtDayScreen,
  [ROUTES.CALENDAR]: CalendarScreen,
  [ROUTES.MATTER_PDF]: MatterPdfScreen,
  [ROUTES.ARTICLE]: ArticleScreen,
  [ROUTES.GLOSSARY]: GlossaryScreen,
  [ROUTES.HELP_LINES]: HelpLinesScreen,
  [ROUTES.REMINDER_CHECK]: ReminderCheckScreen,
  [ROUTES.PRIVACY]: PrivacyScreen,
  [ROUTES.BACKUP]: BackupScreen,
  [ROUTES.RESTORE]: RestoreScreen,
};
