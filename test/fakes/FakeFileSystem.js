import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const temporaryDirectories = [];

export const createTemporaryDirectory = () => {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'duly-'));
  temporaryDirectories.push(directory);
  return directory;
};

export const deleteTemporaryDirectories = () => {
  for (const directory of temporaryDirectories.splice(0)) {
    fs.rmSync(directory, { recursive: true, force: true });
  }
};

export const toPath = (uri) => decodeURIComponent(uri.replace('file://', ''));

export const toUri = (filePath) =>
  `file://${filePath.split(path.sep).map(encodeURIComponent).join('/')}`;

/** Real files in a temporary directory. Like expo-file-system, it refuses to overwrite a file. */
class FakeFileSystem {
  sandboxDirectory = createTemporaryDirectory();
  availableBytes = 2 ** 33;

  getDataDirectoryUri() {
    return `${toUri(this.sandboxDirectory)}/data/`;
  }

  getCacheDirectoryUri() {
    return `${toUri(this.sandboxDirectory)}/cache/`;
  }

  async getAvailableBytes() {
    return this.availableBytes;
  }

  async getFileSize(uri) {
    return fs.statSync(toPath(uri), { throwIfNoEntry: false })?.size ?? 0;
  }

  async readFileHeader(uri, byteCount) {
    return new Uint8Array(fs.readFileSync(toPath(uri)).subarray(0, byteCount));
  }

  async readTextFile(uri) {
    return fs.readFileSync(toPath(uri), 'utf8');
  }

  async writeTextFile(uri, text) {
    fs.writeFileSync(toPath(uri), text);
  }

  async copyFile(sourceUri, destinationUri) {
    fs.copyFileSync(toPath(sourceUri), toPath(destinationUri), fs.constants.COPYFILE_EXCL);
  }

  async moveFile(sourceUri, destinationUri) {
    fs.linkSync(toPath(sourceUri), toPath(destinationUri));
    fs.unlinkSync(toPath(sourceUri));
  }

  async deleteFile(uri) {
    fs.rmSync(toPath(uri), { force: true });
  }

  async createDirectory(uri) {
    fs.mkdirSync(toPath(uri), { recursive: true });
  }

  async listFileNames(uri) {
    return fs.existsSync(toPath(uri)) ? [...fs.readdirSync(toPath(uri))] : [];
  }

  async deleteDirectory(uri) {
    fs.rmSync(toPath(uri), { recursive: true, force: true });
  }

  async listLibraryCacheUris() {
    return [`${this.getCacheDirectoryUri()}library/`];
  }

  async excludeFromBackup(uri) {
    fs.accessSync(toPath(uri));
  }

  // The methods below are for tests. They are not part of the adapter interface.

  /** Writes `contents` to `relativePath` in the sandbox and returns its URI. */
  writeSandboxFile(relativePath, contents) {
    const filePath = path.join(this.sandboxDirectory, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, contents);
    return toUri(filePath);
  }

  readSandboxFile(relativePath) {
    return fs.readFileSync(path.join(this.sandboxDirectory, relativePath));
  }

  listSandboxFiles() {
    return [...fs.readdirSync(this.sandboxDirectory, { recursive: true })]
      .filter((relativePath) =>
        fs.statSync(path.join(this.sandboxDirectory, relativePath)).isFile(),
      )
      .map((relativePath) => relativePath.replaceAll(path.sep, '/'))
      .sort();
  }

  /** Simulates an iOS app update, which changes the container path. */
  relocateSandbox() {
    const newDirectory = path.join(createTemporaryDirectory(), 'container');
    fs.renameSync(this.sandboxDirectory, newDirectory);
    this.sandboxDirectory = newDirectory;
  }
}

export default FakeFileSystem;
