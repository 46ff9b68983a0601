import AppError from '../../src/domain/AppError';
import { phoneState } from '../phoneState';
import { LIBRARY_CACHE_URI, writeBlob } from './fileSystem';

const storeFile = async (file) => {
  const uri = `${LIBRARY_CACHE_URI}${crypto.randomUUID()}`;
  await writeBlob(uri, file);
  return { uri, name: file.name, isTemporaryCopy: true };
};

const openFileDialog = async (inputProperties) => {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...inputProperties,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all([...input.files].map(storeFile));
};

const pickImages = async (inputProperties) => {
  if (phoneState.getValue().cameraPermission !== 'granted') {
    throw new AppError('permissionDenied', 'cameraPermission is not granted');
  }
  const files = await openFileDialog({ accept: 'image/*', ...inputProperties });
  return files.map((file) => ({ ...file, name: null }));
};

const filePicker = {
  pickFiles: ({ isMultiple }) => openFileDialog({ multiple: isMultiple }),
  pickPhotos: () => pickImages({ multiple: true }),
  takePhoto: () => pickImages({ capture: 'environment' }),
  getPendingPhotos: async () => [],
};

export default filePicker;
