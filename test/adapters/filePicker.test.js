import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import filePicker from '../../src/adapters/filePicker';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');

test('pickFiles asks for no cache copy', async () => {
  getDocumentAsync.mockResolvedValue({ assets: null });

  await filePicker.pickFiles({ mimeTypes: ['application/pdf'], isMultiple: true });

  expect(getDocumentAsync).toHaveBeenCalledWith({
    type: ['application/pdf'],
    multiple: true,
    copyToCacheDirectory: false,
  });
});

test('a picked file is a temporary copy only on iOS', async () => {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: 'uri', name: 'a.pdf', size: 1 }] });

  expect(await filePicker.pickFiles({})).toEqual([
    { uri: 'uri', name: 'a.pdf', isTemporaryCopy: Platform.OS === 'ios' },
  ]);
});

test('pickPhotos requests no permission', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'uri' }] });

  expect(await filePicker.pickPhotos()).toHaveLength(1);
  expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
});

test('takePhoto reports a refused camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(filePicker.takePhoto()).rejects.toMatchObject({ code: 'permissionDenied' });
});

test('takePhoto reports the storage permission that Android 7 to 9 refuses', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockRejectedValue({ code: 'ERR_USER_REJECTED_PERMISSIONS' });

  await expect(filePicker.takePhoto()).rejects.toMatchObject({ code: 'permissionDenied' });
});

test.each([null, { code: 'ERR_FAILED' }])('the pending result %j has no photos', async (result) => {
  ImagePicker.getPendingResultAsync.mockResolvedValue(result);

  expect(await filePicker.getPendingPhotos()).toEqual([]);
});
