import { MAX_DOCUMENT_BYTES, MAX_EXPORT_JSON_BYTES } from '../constants/limits';
import AppError from '../domain/AppError';
import { assertSizeLimit, buildLocalUri } from '../domain/documents';
import { EXPORT_ENTRY_NAME, parseExport } from '../domain/exportFormat';
import { sumSizeBytes } from '../utils/collections';

const ZIP_SIGNATURE = 'PK';

/** Reads a picked backup or JSON export inside a staging directory. It changes no stored data. */
class BackupFileReader {
  constructor({ fileStorageService, fileSystem, archiver }) {
    this.fileStorageService = fileStorageService;
    this.fileSystem = fileSystem;
    this.archiver = archiver;
  }

  /**
   * Resolves to the result of parseExport, with `archive` for extractDocuments and
   * `missingDocuments`, the documents that have no file in it.
   */
  async readBackup({ uri, password, directoryUri }) {
    // The archiver cannot read an Android content URI, so the file is copied first.
    const archive = {
      archiveUri: `${directoryUri}source`,
      directoryUri,
      password,
      entriesByName: new Map(),
    };
    await this.fileStorageService.copyExternalFile(uri, archive.archiveUri);
    const header = await this.fileSystem.readFileHeader(archive.archiveUri, ZIP_SIGNATURE.length);

    let exportUri = archive.archiveUri;
    if (String.fromCharCode(...header) === ZIP_SIGNATURE) {
      const entries = await this.archiver.listEntries(archive.archiveUri);
      archive.entriesByName = new Map(entries.map((entry) => [entry.name, entry]));
      exportUri = await this.extractExport(archive);
    }
    assertSizeLimit(await this.fileSystem.getFileSize(exportUri), MAX_EXPORT_JSON_BYTES);

    const contents = parseExport(await this.fileSystem.readTextFile(exportUri));
    const missingDocuments = contents.snapshot.documents.filter(
      (document) => !archive.entriesByName.has(buildLocalUri(document)),
    );
    return { ...contents, archive, missingDocuments };
  }

  async extractExport(archive) {
    const entry = archive.entriesByName.get(EXPORT_ENTRY_NAME);
    if (!entry) throw new AppError('notBackup', `Archive has no ${EXPORT_ENTRY_NAME} entry`);
    assertSizeLimit(entry.sizeBytes, MAX_EXPORT_JSON_BYTES);
    if (entry.isEncrypted && !archive.password) {
      throw new AppError('passwordRequired', 'Archive is encrypted and password is empty');
    }
    await this.extractEntries(archive, [entry]);
    return `${archive.directoryUri}${entry.name}`;
  }

  async extractEntries({ archiveUri, directoryUri, password }, entries, onProgress) {
    if (entries.length === 0) return;
    await this.fileStorageService.assertFreeSpace(sumSizeBytes(entries));
    const entryNames = entries.map((entry) => entry.name);
    await this.archiver.extractEntries({
      archiveUri,
      entryNames,
      directoryUri,
      password,
      onProgress,
    });
  }

  /**
   * Extracts the documents of a readBackup result and checks them as an import would. Resolves to
   * a `{ stagedUri, document }` for each. Only entry names derived from validated ids are extracted.
   */
  async extractDocuments({ snapshot, archive }, onProgress) {
    const files = snapshot.documents
      .map((document) => ({ document, entry: archive.entriesByName.get(buildLocalUri(document)) }))
      .filter(({ entry }) => entry);
    const createDocumentError = ({ id, name }) =>
      new AppError('invalidDocument', `Document ${id} is too large, empty or unsupported`, {
        name,
      });

    const oversizeFile = files.find(({ entry }) => entry.sizeBytes > MAX_DOCUMENT_BYTES);
    if (oversizeFile) throw createDocumentError(oversizeFile.document);
    await this.extractEntries(
      archive,
      files.map(({ entry }) => entry),
      onProgress,
    );

    const stagedDocuments = [];
    for (const { document, entry } of files) {
      const stagedUri = `${archive.directoryUri}${entry.name}`;
      const fileInfo = await this.fileStorageService
        .inspectDocumentFile(stagedUri)
        .catch((error) => {
          throw error instanceof AppError ? createDocumentError(document) : error;
        });
      const checkedDocument = { ...document, ...fileInfo };
      stagedDocuments.push({
        stagedUri,
        document: { ...checkedDocument, localUri: buildLocalUri(checkedDocument) },
      });
    }
    return stagedDocuments;
  }
}

export default BackupFileReader;
