import { NativeModules } from 'react-native';
import archiver from '../../src/adapters/archiver';

const nativeModule = {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  listContents: jest.fn(),
  unzipWithPassword: jest.fn(),
  zipFiles: jest.fn(),
  zipFilesWithPassword: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

const ARCHIVE = {
  archiveUri: 'file:///My%20App/a.zip',
  fileUris: ['file:///data.json'],
  directoryUri: 'file:///staging/',
  entryNames: ['data.json'],
};

test('encrypts with AES-256 and passes decoded paths', async () => {
  await archiver.createArchive({ ...ARCHIVE, password: 'secret' });

  expect(nativeModule.zipFilesWithPassword).toHaveBeenCalledWith(
    ['/data.json'],
    '/My App/a.zip',
    'secret',
    'AES-256',
    -1,
  );
});

test('writes a plain archive when password is null', async () => {
  await archiver.createArchive({ ...ARCHIVE, password: null });

  expect(nativeModule.zipFiles).toHaveBeenCalledWith(['/data.json'], '/My App/a.zip', -1);
});

test('extracts only the named entries', async () => {
  await archiver.extractEntries({ ...ARCHIVE, password: 'secret' });

  expect(nativeModule.unzipWithPassword).toHaveBeenCalledWith(
    '/My App/a.zip',
    '/staging/',
    'secret',
    ['data.json'],
  );
});

test('maps ERR_WRONG_PASSWORD to wrongPassword', async () => {
  nativeModule.unzipWithPassword.mockRejectedValueOnce({ code: 'ERR_WRONG_PASSWORD' });

  await expect(archiver.extractEntries({ ...ARCHIVE, password: 'secret' })).rejects.toMatchObject({
    code: 'wrongPassword',
  });
});

test('lists the name, size and encryption of each entry', async () => {
  nativeModule.listContents.mockResolvedValueOnce([
    { path: 'data.json', size: 9, compressedSize: 4, isEncrypted: true },
  ]);

  expect(await archiver.listEntries(ARCHIVE.archiveUri)).toEqual([
    { name: 'data.json', sizeBytes: 9, isEncrypted: true },
  ]);
});

test.each(['ERR_FILE_NOT_FOUND', 'ERR_CORRUPT_ARCHIVE', 'ERR_UNZIP'])(
  'maps %s to truncated',
  async (code) => {
    nativeModule.listContents.mockRejectedValueOnce({ code });

    await expect(archiver.listEntries(ARCHIVE.archiveUri)).rejects.toMatchObject({
      code: 'truncated',
    });
  },
);
