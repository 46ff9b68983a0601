import CalendarRepository from '../database/CalendarRepository';
import CaseFileRepository from '../database/CaseFileRepository';
import Database from '../database/Database';
import DocumentRepository from '../database/DocumentRepository';
import HearingRepository from '../database/HearingRepository';
import MatterRepository from '../database/MatterRepository';
import PreparationRepository from '../database/PreparationRepository';
import ReminderRepository from '../database/ReminderRepository';
import SnapshotRepository from '../database/SnapshotRepository';
import AppLockService from './AppLockService';
import BackupFileReader from './BackupFileReader';
import BackupService from './BackupService';
import BailService from './BailService';
import DataResetService from './DataResetService';
import DocumentPickerService from './DocumentPickerService';
import DocumentService from './DocumentService';
import FileStorageService from './FileStorageService';
import HearingCopyService from './HearingCopyService';
import HearingService from './HearingService';
import LogService from './LogService';
import MatterPdfService from './MatterPdfService';
import MatterService from './MatterService';
import PreparationService from './PreparationService';
import ReminderService from './ReminderService';
import RestoreService from './RestoreService';
import SettingsService from './SettingsService';

/** In dependency order: a service may use only the services listed before it. */
const SERVICE_CLASSES = {
  logService: LogService,
  appLockService: AppLockService,
  fileStorageService: FileStorageService,
  reminderService: ReminderService,
  hearingService: HearingService,
  hearingCopyService: HearingCopyService,
  matterService: MatterService,
  bailService: BailService,
  preparationService: PreparationService,
  documentService: DocumentService,
  documentPickerService: DocumentPickerService,
  matterPdfService: MatterPdfService,
  backupService: BackupService,
  backupFileReader: BackupFileReader,
  restoreService: RestoreService,
  dataResetService: DataResetService,
};

/** Opens the database and the settings. Resolves to every repository and service, by name. */
const createServices = async (adapters) => {
  const database = new Database(await adapters.openDatabase());
  await database.initializeSchema();
  const settingsService = new SettingsService(adapters);
  await settingsService.loadSettings();

  const services = {
    calendarRepository: new CalendarRepository(database),
    caseFileRepository: new CaseFileRepository(database),
    documentRepository: new DocumentRepository(database),
    hearingRepository: new HearingRepository(database),
    matterRepository: new MatterRepository(database),
    preparationRepository: new PreparationRepository(database),
    reminderRepository: new ReminderRepository(database),
    snapshotRepository: new SnapshotRepository(database),
    settingsService,
  };
  for (const [name, Service] of Object.entries(SERVICE_CLASSES)) {
    services[name] = new Service({ ...adapters, ...services });
  }
  return services;
};

export default createServices;
