// Files are Blobs in the browser's Cache Storage, keyed by URI. A directory is a key prefix.

const CACHE_NAME = 'files';

const toCacheKey = (uri) => `/files?${new URLSearchParams({ uri })}`;

const findBlob = async (uri) => (await caches.match(toCacheKey(uri)))?.blob();

export const readBlob = async (uri) => {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No file at ${uri}`);
  return blob;
};

export const writeBlob = async (uri, blob) =>
  (await caches.open(CACHE_NAME)).put(toCacheKey(uri), new Response(blob));

const deleteFile = async (uri) => (await caches.open(CACHE_NAME)).delete(toCacheKey(uri));

const copyFile = async (sourceUri, destinationUri) =>
  writeBlob(destinationUri, await readBlob(sourceUri));

const listUris = async (directoryUri) => {
  const requests = await (await caches.open(CACHE_NAME)).keys();
  return requests
    .map(({ url }) => new URL(url).searchParams.get('uri'))
    .filter((uri) => uri.startsWith(directoryUri));
};

export const LIBRARY_CACHE_URI = 'file:///cache/library/';

const fileSystem = {
  getDataDirectoryUri: () => 'file:///data/',
  getCacheDirectoryUri: () => 'file:///cache/',
  async getAvailableBytes() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
  },
  getFileSize: async (uri) => (await findBlob(uri))?.size ?? 0,
  readFileHeader: async (uri, byteCount) =>
    new Uint8Array(await (await readBlob(uri)).slice(0, byteCount).arrayBuffer()),
  readTextFile: async (uri) => (await readBlob(uri)).text(),
  writeTextFile: (uri, text) => writeBlob(uri, new Blob([text])),
  copyFile,
  async moveFile(sourceUri, destinationUri) {
    await copyFile(sourceUri, destinationUri);
    await deleteFile(sourceUri);
  },
  deleteFile,
  async createDirectory() {},
  listFileNames: async (directoryUri) =>
    (await listUris(directoryUri)).map((uri) => decodeURIComponent(uri.slice(directoryUri.length))),
  deleteDirectory: async (directoryUri) =>
    Promise.all((await listUris(directoryUri)).map(deleteFile)),
  listLibraryCacheUris: async () => [LIBRARY_CACHE_URI],
  async excludeFromBackup() {},
};

export default fileSystem;
