class DataResetService {
  constructor({
    snapshotRepository,
    reminderService,
    documentService,
    settingsService,
    logService,
  }) {
    this.snapshotRepository = snapshotRepository;
    this.reminderService = reminderService;
    this.documentService = documentService;
    this.settingsService = settingsService;
    this.logService = logService;
  }

  /** Every step is idempotent. Settings go last, so the lock stays on if an earlier step fails. */
  async deleteAllData() {
    await this.snapshotRepository.deleteAllRecords();
    await this.reminderService.clearReminders();
    await this.documentService.deleteOrphanedFiles();
    await this.logService.clearLog();
    await this.settingsService.resetSettings();
  }
}

export default DataResetService;
