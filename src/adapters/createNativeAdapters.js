import AsyncStorage from '@react-native-async-storage/async-storage';
import createAccessibility from './accessibility';
import appState from './appState';
import archiver from './archiver';
import authenticator from './authenticator';
import clock from './clock';
import DateTimePicker from './DateTimePicker';
import deviceCalendar from './deviceCalendar';
import filePicker from './filePicker';
import fileSystem from './fileSystem';
import haptics from './haptics';
import ImageView from './ImageView';
import keepAwake from './keepAwake';
import linking from './linking';
import openDatabase from './openDatabase';
import PdfView from './PdfView';
import printer from './printer';
import createScheduler from './scheduler';
import screenCapture from './screenCapture';
import sharing from './sharing';
import createSplashScreen from './splashScreen';

const createNativeAdapters = () => ({
  accessibility: createAccessibility(),
  appState,
  archiver,
  authenticator,
  clock,
  deviceCalendar,
  filePicker,
  fileSystem,
  haptics,
  keepAwake,
  keyValueStore: AsyncStorage,
  linking,
  openDatabase,
  printer,
  scheduler: createScheduler(),
  screenCapture,
  sharing,
  splashScreen: createSplashScreen(),
  DateTimePicker,
  ImageView,
  PdfView,
});

export default createNativeAdapters;
