const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSION_NAME = 'android.permission.SCHEDULE_EXACT_ALARM';

/** Declares SCHEDULE_EXACT_ALARM for Android 12 only. USE_EXACT_ALARM covers later versions. */
const withLegacyExactAlarm = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    manifest['uses-permission'] = [
      ...manifest['uses-permission'].filter((entry) => entry.$['android:name'] !== PERMISSION_NAME),
      { $: { 'android:name': PERMISSION_NAME, 'android:maxSdkVersion': '32' } },
    ];
    return manifestConfig;
  });

module.exports = withLegacyExactAlarm;
