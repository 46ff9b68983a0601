import { openSettings, openURL } from 'expo-linking';
import { Platform } from 'react-native';

const DIRECTIONS_URL_PREFIX = Platform.OS === 'ios' ? 'maps://?daddr=' : 'geo:0,0?q=';

/** Each method rejects when no app can handle it. */
const linking = {
  openUrl: (url) => openURL(url),
  openDirections: (destination) =>
    openURL(`${DIRECTIONS_URL_PREFIX}${encodeURIComponent(destination)}`),
  openSettings: () => openSettings(),
};

export default linking;
