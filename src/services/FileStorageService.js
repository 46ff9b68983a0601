import { Mutex } from 'async-mutex';
import uuid from 'react-native-uuid';
import { MAX_DOCUMENT_BYTES } from '../constants/limits';
import AppError from '../domain/AppError';
import { assertSizeLimit, detectMimeType, HEADER_BYTE_COUNT } from '../domain/documents';
import { buildSafeFileName } from '../domain/fileNames';

/** Left free, so that the database can still commit after a file is stored. */
const RESERVED_BYTES = 1024 * 1024;

/** Owns the layout of the app's private storage. A directory URI ends with a slash. */
class FileStorageService {
  mutex = new Mutex();

  constructor({ fileSystem, logService }) {
    this.fileSystem = fileSystem;
    this.logService = logService;
  }

  /** Resolved on each call, because the iOS container path changes when the app is updated. */
  getDocumentsDirectoryUri() {
    return `${this.fileSystem.getDataDirectoryUri()}documents/`;
  }

  getDocumentUri(localUri) {
    return `${this.getDocumentsDirectoryUri()}${encodeURIComponent(localUri)}`;
  }

  getShareDirectoryUri() {
    return `${this.fileSystem.getCacheDirectoryUri()}share/`;
  }

  getStagingDirectoryUri() {
    return `${this.fileSystem.getCacheDirectoryUri()}staging/`;
  }

  /** Serialises cleanup with the operations that hold files without rows. */
  runExclusive(callback) {
    return this.mutex.runExclusive(callback);
  }

  /** Runs `callback(directoryUri)` exclusively, with an empty directory that is then deleted. */
  runWithStagingDirectory(callback) {
    const directoryUri = this.getStagingDirectoryUri();
    return this.runExclusive(async () => {
      await this.fileSystem.deleteDirectory(directoryUri);
      await this.fileSystem.createDirectory(directoryUri);
      try {
        return await callback(directoryUri);
      } finally {
        await this.runCleanup(() => this.fileSystem.deleteDirectory(directoryUri));
      }
    });
  }

  /** A failed cleanup does not fail its operation: the next launch deletes what is left. */
  runCleanup(callback) {
    return callback().catch((error) => this.logService.logError('cleanUpFiles', error));
  }

  async assertFreeSpace(requiredBytes) {
    const availableBytes = await this.fileSystem.getAvailableBytes();
    if (availableBytes < requiredBytes + RESERVED_BYTES) {
      throw new AppError(
        'storageFull',
        `requiredBytes ${requiredBytes} does not fit in availableBytes ${availableBytes}`,
      );
    }
  }

  /** Checks the size and free space, copies `sourceUri`, and verifies that the copy is complete. */
  async copyExternalFile(sourceUri, destinationUri, maxBytes = Infinity) {
    // Some Android providers report 0 for a size that they do not know.
    const sourceBytes = await this.fileSystem.getFileSize(sourceUri);
    assertSizeLimit(sourceBytes, maxBytes);
    await this.assertFreeSpace(sourceBytes);
    try {
      await this.fileSystem.copyFile(sourceUri, destinationUri);
    } catch (error) {
      // The native error has no code for a full disk.
      await this.assertFreeSpace(0);
      throw error;
    }
    const copiedBytes = await this.fileSystem.getFileSize(destinationUri);
    if (copiedBytes < sourceBytes) {
      throw new AppError(
        'unreadable',
        `copiedBytes ${copiedBytes} is less than sourceBytes ${sourceBytes}`,
      );
    }
  }

  /**
   * Measures the file at `uri` and resolves to `{ sizeBytes, mimeType }`. Rejects with an AppError
   * whose code is 'unreadable', 'tooLarge' or 'unsupportedType'.
   */
  async inspectDocumentFile(uri) {
    const sizeBytes = await this.fileSystem.getFileSize(uri);
    if (sizeBytes === 0) throw new AppError('unreadable', 'File is missing or empty');
    assertSizeLimit(sizeBytes, MAX_DOCUMENT_BYTES);
    const mimeType = detectMimeType(await this.fileSystem.readFileHeader(uri, HEADER_BYTE_COUNT));
    if (!mimeType) throw new AppError('unsupportedType', 'File header matches no accepted type');
    return { sizeBytes, mimeType };
  }

  async moveIntoDocuments(sourceUri, localUri) {
    await this.fileSystem.createDirectory(this.getDocumentsDirectoryUri());
    await this.fileSystem.excludeFromBackup(this.getDocumentsDirectoryUri());
    await this.fileSystem.moveFile(sourceUri, this.getDocumentUri(localUri));
  }

  listDocumentFiles() {
    return this.fileSystem.listFileNames(this.getDocumentsDirectoryUri());
  }

  /**
   * Resolves to a new cache URI whose file name is a safe form of `name`. The file must outlive the
   * share sheet, which closes before the receiver reads it, so a later cleanup removes it.
   */
  async createShareUri(name, extension) {
    const directoryUri = `${this.getShareDirectoryUri()}${uuid.v4()}/`;
    await this.fileSystem.createDirectory(directoryUri);
    return `${directoryUri}${encodeURIComponent(buildSafeFileName(name, extension))}`;
  }

  async deleteDocumentFiles(localUris) {
    for (const localUri of localUris) {
      await this.runCleanup(() => this.fileSystem.deleteFile(this.getDocumentUri(localUri)));
    }
  }

  deleteShareFiles() {
    return this.runCleanup(() => this.fileSystem.deleteDirectory(this.getShareDirectoryUri()));
  }

  /** Deletes the copies that a picker made in the app's sandbox, and never the user's original. */
  async releasePickedFiles(pickedFiles) {
    for (const { uri, isTemporaryCopy } of pickedFiles) {
      if (isTemporaryCopy) await this.runCleanup(() => this.fileSystem.deleteFile(uri));
    }
  }

  async deleteTemporaryFiles() {
    const directoryUris = [
      this.getShareDirectoryUri(),
      this.getStagingDirectoryUri(),
      ...(await this.fileSystem.listLibraryCacheUris()),
    ];
    for (const directoryUri of directoryUris) await this.fileSystem.deleteDirectory(directoryUri);
  }
}

export default FileStorageService;
