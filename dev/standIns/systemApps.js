import ObservableValue from '../../src/utils/ObservableValue';
import { phoneState, updatePhoneState } from '../phoneState';
import { LIBRARY_CACHE_URI, readBlob, writeBlob } from './fileSystem';

// Stand-ins for the screens that the operating system or another app would show.

/** The open `{ title, message, buttonLabels, onClose }`, or null. SystemOverlay draws it. */
export const systemPrompt = new ObservableValue(null);

/** Resolves to the label of the button that the user pressed. */
const showSystemPrompt = (title, message, buttonLabels = ['OK']) =>
  new Promise((resolve) => {
    const onClose = (label) => {
      systemPrompt.setValue(null);
      resolve(label);
    };
    systemPrompt.setValue({ title, message, buttonLabels, onClose });
  });

export const authenticator = {
  isEnrolled: async () => phoneState.getValue().passcode === 'set',
  async authenticateUser(promptMessage) {
    const label = await showSystemPrompt(
      promptMessage,
      'A phone asks for its passcode, face or fingerprint here.',
      ['Cancel', 'Pass'],
    );
    return label === 'Pass' ? 'success' : 'cancelled';
  },
};

export const deviceCalendar = {
  async openEventEditor({ title, location, startsAt }) {
    const summary = [title, new Date(startsAt).toString(), location].filter(Boolean).join('\n');
    return {
      isCancelled:
        (await showSystemPrompt('New calendar event', summary, ['Cancel', 'Add'])) === 'Cancel',
    };
  },
};

export const createLinking = (appState) => ({
  openUrl: (url) => showSystemPrompt('A phone opens this link', url),
  openDirections: (destination) => showSystemPrompt('A phone opens its maps app', destination),
  async openSettings() {
    appState.setValue('background');
    const label = await showSystemPrompt(
      'Phone settings',
      'Notifications, camera and photos for Duly',
      ['Refuse', 'Allow'],
    );
    const permission = label === 'Allow' ? 'granted' : 'denied';
    updatePhoneState({ notificationPermission: permission, cameraPermission: permission });
    appState.setValue('active');
  },
});

export const sharing = {
  async shareFile(uri) {
    const blob = await readBlob(uri);
    const fileName = decodeURIComponent(uri.split('/').at(-1));
    const download = blob.type === 'text/html' ? fileName.replace(/\.pdf$/, '.html') : fileName;
    Object.assign(document.createElement('a'), {
      href: URL.createObjectURL(blob),
      download,
    }).click();
  },
  shareText: async (message) => ({
    isCancelled: (await showSystemPrompt('Share', message, ['Cancel', 'Send'])) === 'Cancel',
  }),
};

/** A page cannot write a PDF itself, so the pack stays HTML and the print dialog converts it. */
export const printer = {
  async renderPdf(html) {
    const uri = `${LIBRARY_CACHE_URI}${crypto.randomUUID()}`;
    await writeBlob(uri, new Blob([html], { type: 'text/html' }));
    return uri;
  },
  async printPdf(uri) {
    const frame = Object.assign(document.createElement('iframe'), {
      hidden: true,
      srcdoc: await (await readBlob(uri)).text(),
    });
    frame.addEventListener('load', () => {
      frame.contentWindow.addEventListener('afterprint', () => frame.remove());
      frame.contentWindow.print();
    });
    document.body.append(frame);
  },
};
