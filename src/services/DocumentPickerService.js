import { FILE_EXTENSIONS, suggestDocumentName } from '../domain/documents';
import { getDeviceDate } from '../domain/timeZones';

/** Includes the generic type, which a provider reports for a file with no extension. */
const PICKER_MIME_TYPES = [
  ...Object.keys(FILE_EXTENSIONS),
  'image/heif',
  'application/octet-stream',
];

class DocumentPickerService {
  constructor({ filePicker, documentService, settingsService, logService, clock }) {
    this.filePicker = filePicker;
    this.documentService = documentService;
    this.settingsService = settingsService;
    this.logService = logService;
    this.clock = clock;
  }

  /** Resolves to the files picked from `source`, 'camera', 'photos' or 'files'. */
  async pickDocuments(source, matterId) {
    if (source === 'files') {
      return this.filePicker.pickFiles({ mimeTypes: PICKER_MIME_TYPES, isMultiple: true });
    }
    if (source === 'photos') return this.filePicker.pickPhotos();

    // Android may end the process while the camera is open. recoverPendingPhoto needs the matter.
    await this.savePendingMatterId(matterId);
    try {
      return await this.filePicker.takePhoto();
    } finally {
      await this.savePendingMatterId(null);
    }
  }

  savePendingMatterId(pendingPhotoMatterId) {
    return this.settingsService
      .updateSettings({ pendingPhotoMatterId })
      .catch((error) => this.logService.logError('savePendingMatterId', error));
  }

  /** Imports a photo taken just before the process ended. Resolves to whether there was one. */
  async recoverPendingPhoto() {
    const matterId = this.settingsService.getSettings().pendingPhotoMatterId;
    if (!matterId) return false;
    await this.savePendingMatterId(null);

    const [pickedFile] = await this.filePicker.getPendingPhotos();
    if (!pickedFile) return false;
    const name = suggestDocumentName(
      null,
      getDeviceDate(this.clock.getNow(), this.clock.getTimeZone()),
    );
    await this.documentService.importDocument(pickedFile, { matterId, name, category: 'other' });
    return true;
  }
}

export default DocumentPickerService;
