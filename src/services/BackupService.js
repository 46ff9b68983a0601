import { MAX_EXPORT_JSON_BYTES } from '../constants/limits';
import { assertSizeLimit } from '../domain/documents';
import { EXPORT_ENTRY_NAME, serializeExport } from '../domain/exportFormat';
import { getDeviceDate } from '../domain/timeZones';
import { sumSizeBytes } from '../utils/collections';

class BackupService {
  constructor({
    snapshotRepository,
    settingsService,
    fileStorageService,
    fileSystem,
    archiver,
    sharing,
    clock,
  }) {
    this.snapshotRepository = snapshotRepository;
    this.settingsService = settingsService;
    this.fileStorageService = fileStorageService;
    this.fileSystem = fileSystem;
    this.archiver = archiver;
    this.sharing = sharing;
    this.clock = clock;
  }

  /** Writes the export to `uri`. Resolves to its `sizeBytes` and its `documents`. */
  async writeExportFile(uri) {
    const snapshot = await this.snapshotRepository.readSnapshot();
    const settings = this.settingsService.getSettings();
    await this.fileSystem.writeTextFile(
      uri,
      serializeExport({ snapshot, settings, exportedAt: this.clock.getNow() }),
    );
    const sizeBytes = await this.fileSystem.getFileSize(uri);
    // A larger file could not be restored.
    assertSizeLimit(sizeBytes, MAX_EXPORT_JSON_BYTES);
    return { sizeBytes, documents: snapshot.documents };
  }

  createDatedShareUri(label, extension) {
    const today = getDeviceDate(this.clock.getNow(), this.clock.getTimeZone());
    return this.fileStorageService.createShareUri(`Duly-${label}-${today}`, extension);
  }

  async shareExport() {
    const exportUri = await this.createDatedShareUri('export', 'json');
    await this.writeExportFile(exportUri);
    await this.sharing.shareFile(exportUri, 'application/json');
  }

  /** Shares a ZIP of the export and every document, encrypted unless `password` is null. */
  async shareBackup({ password, onProgress }) {
    const startedAt = this.clock.getNow();
    const archiveUri = await this.fileStorageService.runWithStagingDirectory(
      (stagingDirectoryUri) =>
        this.writeArchive({
          exportUri: `${stagingDirectoryUri}${EXPORT_ENTRY_NAME}`,
          password,
          onProgress,
        }),
    );
    await this.sharing.shareFile(archiveUri, 'application/zip');
    await this.settingsService.updateSettings({ lastBackupAt: startedAt });
  }

  async writeArchive({ exportUri, password, onProgress }) {
    const { sizeBytes, documents } = await this.writeExportFile(exportUri);
    const storedFileNames = new Set(await this.fileStorageService.listDocumentFiles());
    const storedDocuments = documents.filter((document) => storedFileNames.has(document.localUri));
    await this.fileStorageService.assertFreeSpace(sizeBytes + sumSizeBytes(storedDocuments));

    const documentUris = storedDocuments.map(({ localUri }) =>
      this.fileStorageService.getDocumentUri(localUri),
    );
    const archiveUri = await this.createDatedShareUri('backup', 'zip');
    try {
      await this.archiver.createArchive({
        fileUris: [exportUri, ...documentUris],
        archiveUri,
        password,
        onProgress,
      });
    } catch (error) {
      await this.fileStorageService.deleteShareFiles();
      throw error;
    }
    return archiveUri;
  }
}

export default BackupService;
