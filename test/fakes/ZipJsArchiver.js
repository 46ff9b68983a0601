import {
  ERR_INVALID_PASSWORD,
  Uint8ArrayReader,
  Uint8ArrayWriter,
  ZipReader,
  ZipWriter,
} from '@zip.js/zip.js';
import AppError from '../../src/domain/AppError';

const AES_256 = 3;

/** Reads and writes standard ZIP files through `readBytes(uri)` and `writeBytes(uri, bytes)`. */
class ZipJsArchiver {
  constructor({ readBytes, writeBytes }) {
    this.readBytes = readBytes;
    this.writeBytes = writeBytes;
  }

  async createArchive({ fileUris, archiveUri, password, onProgress }) {
    const options = {
      password: password ?? undefined,
      encryptionStrength: AES_256,
      useWebWorkers: false,
    };
    const writer = new ZipWriter(new Uint8ArrayWriter(), options);
    for (const [index, uri] of fileUris.entries()) {
      await writer.add(
        decodeURIComponent(uri.split('/').at(-1)),
        new Uint8ArrayReader(await this.readBytes(uri)),
      );
      onProgress?.((index + 1) / fileUris.length);
    }
    await this.writeBytes(archiveUri, await writer.close());
  }

  async listEntries(archiveUri) {
    const entries = await this.readEntries(archiveUri);
    return entries.map((entry) => ({
      name: entry.filename,
      sizeBytes: entry.uncompressedSize,
      isEncrypted: entry.encrypted,
    }));
  }

  async extractEntries({ archiveUri, entryNames, directoryUri, password, onProgress }) {
    const requestedNames = new Set(entryNames);
    const entries = (await this.readEntries(archiveUri)).filter((entry) =>
      requestedNames.has(entry.filename),
    );
    const options = { password: password ?? undefined, checkSignature: true, useWebWorkers: false };
    for (const [index, entry] of entries.entries()) {
      const bytes = await entry.getData(new Uint8ArrayWriter(), options).catch((error) => {
        throw new AppError(
          error.message === ERR_INVALID_PASSWORD ? 'wrongPassword' : 'truncated',
          error.message,
        );
      });
      await this.writeBytes(`${directoryUri}${entry.filename}`, bytes);
      onProgress?.((index + 1) / entries.length);
    }
  }

  async readEntries(archiveUri) {
    const reader = new ZipReader(new Uint8ArrayReader(await this.readBytes(archiveUri)));
    return reader.getEntries().catch((error) => {
      throw new AppError('truncated', error.message);
    });
  }
}

export default ZipJsArchiver;
