import { Directory, File } from 'expo-file-system';
import { Platform } from 'react-native';
import ReactNativeBlobUtil from 'react-native-blob-util';
import fileSystem from '../../src/adapters/fileSystem';
import openDatabase from '../../src/adapters/openDatabase';

jest.mock('react-native-blob-util', () => ({ ios: { excludeFromBackupKey: jest.fn() } }));
jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/My App/SQLite',
  openDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Directory: jest.fn(),
  File: jest.fn(),
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'cache', document: { parentDirectory: 'container' } },
}));

const IS_IOS = Platform.OS === 'ios';

test('opening the database excludes its directory from iCloud backup', async () => {
  await openDatabase();

  expect(ReactNativeBlobUtil.ios.excludeFromBackupKey.mock.calls).toEqual(
    IS_IOS ? [['/My%20App/SQLite']] : [],
  );
});

test('readFileHeader reads only byteCount bytes and closes the handle', async () => {
  const handle = { readBytes: jest.fn(), close: jest.fn() };
  File.mockImplementation(() => ({ open: () => handle }));

  await fileSystem.readFileHeader('file:///a.pdf', 1024);

  expect(handle.readBytes.mock.calls).toEqual([[1024]]);
  expect(handle.close).toHaveBeenCalledTimes(1);
});

test('getFileSize is 0 for the null that a missing file has', async () => {
  File.mockImplementation(() => ({ size: null }));

  expect(await fileSystem.getFileSize('file:///a.pdf')).toBe(0);
});

test('deleteFile skips a missing file, which the library would throw for', async () => {
  const file = { exists: false, delete: jest.fn() };
  File.mockImplementation(() => file);

  await fileSystem.deleteFile('file:///a.pdf');

  expect(file.delete).not.toHaveBeenCalled();
});

test.each([
  ['copyFile', 'copy'],
  ['moveFile', 'move'],
])('%s awaits the asynchronous %s', async (methodName, nativeName) => {
  File.mockImplementation((uri) => ({
    uri,
    [nativeName]: (destination) => Promise.reject(new Error(`${uri} to ${destination.uri}`)),
  }));

  await expect(fileSystem[methodName]('source', 'destination')).rejects.toThrow(
    'source to destination',
  );
});

test("the library caches include the document picker's inbox on iOS", async () => {
  const entries = ['app.duly-Inbox', 'other'].map((name) => ({ name, uri: name }));
  Directory.mockImplementation((...segments) => ({
    uri: segments.join('/'),
    exists: true,
    list: () => entries,
  }));

  expect(await fileSystem.listLibraryCacheUris()).toEqual([
    'cache/ImagePicker',
    'cache/Print',
    ...(IS_IOS ? ['app.duly-Inbox'] : []),
  ]);
});
