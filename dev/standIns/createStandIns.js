import AsyncStorage from '@react-native-async-storage/async-storage';
import nativeAppState from '../../src/adapters/appState';
import ObservableValue from '../../src/utils/ObservableValue';
import ZipJsArchiver from '../../test/fakes/ZipJsArchiver';
import { phoneState } from '../phoneState';
import createAccessibility from './accessibility';
import DateTimePicker from './DateTimePicker';
import filePicker from './filePicker';
import fileSystem, { readBlob, writeBlob } from './fileSystem';
import ImageView from './ImageView';
import openDatabase from './openDatabase';
import PdfView from './PdfView';
import PreviewScheduler from './PreviewScheduler';
import { authenticator, createLinking, deviceCalendar, printer, sharing } from './systemApps';

const TICK_INTERVAL_MS = 5000;

const clock = {
  getNow: () => Date.now() + phoneState.getValue().clockOffsetMs,
  getTimeZone: () => phoneState.getValue().timeZone,
  addMinuteListener(listener) {
    const intervalId = setInterval(listener, TICK_INTERVAL_MS);
    const removeListener = phoneState.addListener(listener);
    return () => {
      clearInterval(intervalId);
      removeListener();
    };
  },
};

/** Follows the tab's visibility, and the panel also sets it. */
const appState = new ObservableValue('active');
nativeAppState.addListener(appState.setValue);

const createStandIns = ({ fontScale }) => ({
  accessibility: createAccessibility(fontScale),
  appState,
  archiver: new ZipJsArchiver({
    readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes])),
  }),
  authenticator,
  clock,
  deviceCalendar,
  filePicker,
  fileSystem,
  haptics: { playLightImpact() {} },
  keepAwake: { acquireWakeLock: () => () => {} },
  keyValueStore: AsyncStorage,
  linking: createLinking(appState),
  openDatabase,
  printer,
  scheduler: new PreviewScheduler(clock),
  screenCapture: { async setCaptureBlocked() {} },
  sharing,
  splashScreen: { hideSplash() {} },
  DateTimePicker,
  ImageView,
  PdfView,
});

export default createStandIns;
