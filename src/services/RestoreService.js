const countRecords = (snapshot) =>
  Object.fromEntries(
    Object.entries(snapshot).map(([tableName, records]) => [tableName, records.length]),
  );

const listNames = (documents) => documents.map((document) => document.name);

class RestoreService {
  constructor({
    backupFileReader,
    snapshotRepository,
    matterRepository,
    settingsService,
    reminderService,
    fileStorageService,
  }) {
    this.backupFileReader = backupFileReader;
    this.snapshotRepository = snapshotRepository;
    this.matterRepository = matterRepository;
    this.settingsService = settingsService;
    this.reminderService = reminderService;
    this.fileStorageService = fileStorageService;
  }

  runWithBackup({ uri, password }, callback) {
    return this.fileStorageService.runWithStagingDirectory(async (directoryUri) =>
      callback(await this.backupFileReader.readBackup({ uri, password, directoryUri })),
    );
  }

  /** Describes the backup or export at `source.uri` without changing anything. */
  previewBackup(source) {
    return this.runWithBackup(source, ({ exportedAt, snapshot, missingDocuments }) => ({
      exportedAt,
      matters: snapshot.matters,
      counts: {
        ...countRecords(snapshot),
        documents: snapshot.documents.length - missingDocuments.length,
      },
      missingDocumentNames: listNames(missingDocuments),
    }));
  }

  /** Adds the records that the phone lacks, all or nothing, and keeps its copy of the rest. */
  async restoreBackup(source, onProgress) {
    const result = await this.runWithBackup(source, async (backup) => {
      const stagedDocuments = await this.backupFileReader.extractDocuments(backup, onProgress);
      const snapshot = {
        ...backup.snapshot,
        documents: stagedDocuments.map(({ document }) => document),
      };
      const lastBackupAt = backup.missingDocuments.length === 0 ? backup.exportedAt : null;
      const addedCounts = await this.commitBackup({
        snapshot,
        stagedDocuments,
        settings: { ...backup.settings, lastBackupAt },
      });
      return {
        counts: countRecords(snapshot),
        addedCounts,
        missingDocumentNames: listNames(backup.missingDocuments),
      };
    });
    this.reminderService.reconcileReminders();
    return result;
  }

  // The transaction goes last. An interruption before it leaves only files without rows, which
  // launch cleanup deletes, and restored records never exist without their privacy settings.
  async commitBackup({ snapshot, stagedDocuments, settings }) {
    const previousSettings = this.settingsService.getSettings();
    const storedFileNames = new Set(await this.fileStorageService.listDocumentFiles());
    const newFiles = stagedDocuments.filter(
      ({ document }) => !storedFileNames.has(document.localUri),
    );
    try {
      for (const { stagedUri, document } of newFiles) {
        await this.fileStorageService.moveIntoDocuments(stagedUri, document.localUri);
      }
      await this.mergeSettings(settings);
      return await this.snapshotRepository.mergeSnapshot(snapshot);
    } catch (error) {
      await this.fileStorageService.deleteDocumentFiles(
        newFiles.map(({ document }) => document.localUri),
      );
      await this.settingsService.updateSettings(previousSettings);
      throw error;
    }
  }

  /** A privacy setting can only turn on. The others apply only to a phone with no matters. */
  async mergeSettings({ appLock, titleOnlyNotifications, ...otherSettings }) {
    const current = this.settingsService.getSettings();
    const hasMatters = (await this.matterRepository.listMatters()).length > 0;
    await this.settingsService.updateSettings({
      ...(hasMatters ? {} : otherSettings),
      appLock: current.appLock || appLock,
      titleOnlyNotifications: current.titleOnlyNotifications || titleOnlyNotifications,
    });
  }
}

export default RestoreService;
