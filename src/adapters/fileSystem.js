import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';

const LIBRARY_CACHE_NAMES = ['ImagePicker', 'Print'];

const listEntries = (directory) => (directory.exists ? directory.list() : []);

const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

/** The iOS document picker copies each file to tmp/<bundle identifier>-Inbox. */
const listPickerInboxes = () =>
  Platform.OS === 'ios'
    ? listEntries(new Directory(Paths.document.parentDirectory, 'tmp')).filter(({ name }) =>
        name.endsWith('-Inbox'),
      )
    : [];

const fileSystem = {
  getDataDirectoryUri: () => Paths.document.uri,
  getCacheDirectoryUri: () => Paths.cache.uri,
  getAvailableBytes: async () => Paths.availableDiskSpace,

  /** Resolves to 0 for a missing file. */
  getFileSize: async (uri) => new File(uri).size ?? 0,

  async readFileHeader(uri, byteCount) {
    const handle = new File(uri).open(FileMode.ReadOnly);
    try {
      return handle.readBytes(byteCount);
    } finally {
      handle.close();
    }
  },

  readTextFile: (uri) => new File(uri).text(),
  writeTextFile: async (uri, text) => new File(uri).write(text),
  copyFile: async (sourceUri, destinationUri) => new File(sourceUri).copy(new File(destinationUri)),
  moveFile: async (sourceUri, destinationUri) => new File(sourceUri).move(new File(destinationUri)),
  deleteFile: async (uri) => deleteIfPresent(new File(uri)),

  createDirectory: async (uri) =>
    new Directory(uri).create({ intermediates: true, idempotent: true }),
  listFileNames: async (uri) => listEntries(new Directory(uri)).map((entry) => entry.name),
  deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),

  /** Lists the directories where the pickers and the printer leave their copies. */
  listLibraryCacheUris: async () =>
    [
      ...LIBRARY_CACHE_NAMES.map((name) => new Directory(Paths.cache, name)),
      ...listPickerInboxes(),
    ].map((directory) => directory.uri),

  /** Android needs no call, because the manifest sets allowBackup to false. */
  async excludeFromBackup(uri) {
    if (Platform.OS === 'ios') {
      await ReactNativeBlobUtil.ios.excludeFromBackupKey(uri.replace('file://', ''));
    }
  },
};

export default fileSystem;
