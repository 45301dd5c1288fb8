const path = require('node:path');

const BRAND_NAVY = '#0B1444';
const APPLICATION_ID = process.env.CONCLAVE_APPLICATION_ID ?? 'org.conclave.app';
const CAMERA_PERMISSION = 'Conclave uses the camera to scan badges and event codes, and for calls.';
const MICROPHONE_PERMISSION = 'Conclave uses the microphone when you speak in a virtual session.';

// Absolute, so that dev/app.config.js can re-export this configuration.
const getAssetPath = (fileName) => path.join(__dirname, 'assets', fileName);

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Conclave',
  slug: 'conclave',
  scheme: 'conclave',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the offline cache, badge included, out of the reach of a sign-out.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: BRAND_NAVY,
    },
    // Without it Android may deliver a session reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Added by the Expo template and by libraries, for features that the app does not use.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: getAssetPath('splash-icon.png'), imageWidth: 160, backgroundColor: BRAND_NAVY },
    ],
    // `false` for either permission would remove it from the whole Android app.
    [
      'expo-image-picker',
      {
        photosPermission: 'Conclave uses the photos you choose for your profile and your events.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: MICROPHONE_PERMISSION,
      },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: BRAND_NAVY }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    'expo-localization',
    'expo-web-browser',
    require.resolve('./plugins/withLargerAsyncStorage'),
  ],
};
