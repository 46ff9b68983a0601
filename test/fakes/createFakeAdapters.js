import fs from 'node:fs';
import { Platform } from 'react-native';
import ObservableValue from '../../src/utils/ObservableValue';
import FakeClock from './FakeClock';
import FakeConnection from './FakeConnection';
import FakeFileSystem, { toPath } from './FakeFileSystem';
import FakeKeyValueStore from './FakeKeyValueStore';
import FakeScheduler from './FakeScheduler';
import { FakeDateTimePicker, FakeImageView, FakePdfView } from './fakeViews';
import { NOW, SYDNEY } from './records';
import ZipJsArchiver from './ZipJsArchiver';

/** Resolves to the adapters of one simulated phone. `connection` is exposed for assertions. */
const createFakeAdapters = async ({ now = NOW, timeZone = SYDNEY, databaseBytes } = {}) => {
  const clock = new FakeClock({ now, timeZone });
  const connection = await FakeConnection.openConnection(databaseBytes);
  const fileSystem = new FakeFileSystem();

  return {
    accessibility: {
      isMotionReduced: new ObservableValue(true),
      getFontScale: () => 1,
      announceMessage: jest.fn(),
      moveFocus: jest.fn(),
    },
    appState: new ObservableValue('active'),
    archiver: new ZipJsArchiver({
      readBytes: async (uri) => new Uint8Array(fs.readFileSync(toPath(uri))),
      writeBytes: async (uri, bytes) => fs.writeFileSync(toPath(uri), bytes),
    }),
    authenticator: {
      isEnrolled: jest.fn(async () => true),
      authenticateUser: jest.fn(async () => 'success'),
    },
    clock,
    connection,
    deviceCalendar: { openEventEditor: jest.fn(async () => ({ isCancelled: false })) },
    filePicker: {
      pickFiles: jest.fn(async () => []),
      pickPhotos: jest.fn(async () => []),
      takePhoto: jest.fn(async () => []),
      getPendingPhotos: jest.fn(async () => []),
    },
    fileSystem,
    haptics: { playLightImpact: jest.fn() },
    keepAwake: { acquireWakeLock: jest.fn(() => jest.fn()) },
    keyValueStore: new FakeKeyValueStore(),
    linking: {
      openUrl: jest.fn(async () => {}),
      openDirections: jest.fn(async () => {}),
      openSettings: jest.fn(async () => {}),
    },
    openDatabase: async () => connection,
    printer: {
      renderPdf: jest.fn(async (html) =>
        fileSystem.writeSandboxFile('cache/library/print.pdf', html),
      ),
      printPdf: jest.fn(async () => {}),
    },
    scheduler: new FakeScheduler({ clock, platform: Platform.OS }),
    screenCapture: { setCaptureBlocked: jest.fn(async () => {}) },
    sharing: {
      shareFile: jest.fn(async () => {}),
      shareText: jest.fn(async () => ({ isCancelled: false })),
    },
    splashScreen: { hideSplash: jest.fn() },
    DateTimePicker: FakeDateTimePicker,
    ImageView: FakeImageView,
    PdfView: FakePdfView,
  };
};

export default createFakeAdapters;
