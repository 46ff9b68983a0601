import { getDocumentAsync } from 'expo-document-picker';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import AppError from '../domain/AppError';

const CAMERA_QUALITY = 0.8;

/** A photo's own file name, such as IMG_0412, would mean nothing to the user. */
const listPickedPhotos = (result) =>
  (result?.assets ?? []).map(({ uri }) => ({ uri, name: null, isTemporaryCopy: true }));

/** Each method resolves to a list of `{ uri, name, isTemporaryCopy }`, empty when cancelled. */
const filePicker = {
  async pickFiles({ mimeTypes, isMultiple }) {
    const { assets } = await getDocumentAsync({
      type: mimeTypes,
      multiple: isMultiple,
      copyToCacheDirectory: false,
    });
    // iOS always returns a copy in the app's sandbox. Android returns the user's original.
    return (assets ?? []).map(({ uri, name }) => ({
      uri,
      name,
      isTemporaryCopy: Platform.OS === 'ios',
    }));
  },

  /** The system photo picker needs no permission. */
  pickPhotos: async () =>
    listPickedPhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: true,
      }),
    ),

  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) throw new AppError('permissionDenied', 'Camera permission is not granted');
    try {
      return listPickedPhotos(
        await ImagePicker.launchCameraAsync({ mediaTypes: ['images'], quality: CAMERA_QUALITY }),
      );
    } catch (error) {
      // Android 7 to 9 also asks for storage permission here.
      throw error.code === 'ERR_USER_REJECTED_PERMISSIONS'
        ? new AppError('permissionDenied', error.message)
        : error;
    }
  },

  getPendingPhotos: async () => listPickedPhotos(await ImagePicker.getPendingResultAsync()),
};

export default filePicker;
