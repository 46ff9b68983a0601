const { version } = require('./package.json');
const { listBlockedPermissions } = require('./plugins/blockedPermissions');

// The default is the release variant, which cannot reach a network on Android.
const IS_DEVELOPMENT = process.env.APP_VARIANT === 'development';
const APPLICATION_ID = IS_DEVELOPMENT ? 'app.duly.dev' : 'app.duly';
const NAVY = '#1A2634';

module.exports = {
  name: 'Duly',
  slug: 'duly',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  backgroundColor: NAVY,
  primaryColor: NAVY,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundImage: './assets/adaptive-icon-background.png',
    },
    permissions: ['android.permission.USE_EXACT_ALARM'],
    blockedPermissions: listBlockedPermissions(IS_DEVELOPMENT),
  },
  plugins: [
    './plugins/withoutPushEntitlement',
    ...(IS_DEVELOPMENT ? [] : ['./plugins/withoutLocalNetwork']),
    './plugins/withLegacyExactAlarm',
    ['expo-dev-client', { addGeneratedScheme: IS_DEVELOPMENT }],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: NAVY },
    ],
    ['expo-local-authentication', { faceIDPermission: 'Duly uses Face ID to unlock the app.' }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: NAVY }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Duly uses the camera to photograph your papers. The photos stay on this phone.',
        photosPermission: 'Duly saves the photos you choose with your other papers on this phone.',
        microphonePermission: false,
      },
    ],
    [
      'expo-calendar',
      {
        calendarPermission: 'Duly adds a date to your calendar when you ask it to.',
        remindersPermission: false,
      },
    ],
  ],
};
