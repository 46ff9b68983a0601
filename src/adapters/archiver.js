import {
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';
import AppError from '../domain/AppError';

/** The library removes the file:// prefix but does not decode percent escapes. */
const toPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

const runWithProgress = async (onProgress, operation) => {
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await operation();
  } finally {
    subscription.remove();
  }
};

/** A truncated archive is ERR_FILE_NOT_FOUND on iOS, and ERR_CORRUPT_ARCHIVE or ERR_UNZIP on Android. */
const throwReadError = (error) => {
  throw new AppError(
    error.code === 'ERR_WRONG_PASSWORD' ? 'wrongPassword' : 'truncated',
    `Reading the archive failed with ${error.code}`,
  );
};

const archiver = {
  /** Stores each of `fileUris` under its file name. */
  createArchive({ fileUris, archiveUri, password, onProgress }) {
    const paths = [fileUris.map(toPath), toPath(archiveUri)];
    // Without encryptionMethod the library uses the weak ZipCrypto.
    return runWithProgress(onProgress, () =>
      password
        ? zipWithPassword(...paths, password, { encryptionMethod: 'AES-256' })
        : zip(...paths),
    );
  },

  async listEntries(archiveUri) {
    const entries = await listContents(toPath(archiveUri)).catch(throwReadError);
    return entries.map(({ path, size, isEncrypted }) => ({
      name: path,
      sizeBytes: size,
      isEncrypted,
    }));
  },

  extractEntries({ archiveUri, entryNames, directoryUri, password, onProgress }) {
    const paths = [toPath(archiveUri), toPath(directoryUri)];
    const options = { entries: entryNames };
    return runWithProgress(onProgress, () =>
      password ? unzipWithPassword(...paths, password, options) : unzip(...paths, options),
    ).catch(throwReadError);
  },
};

export default archiver;
