// The app's native settings. docs/phone-builds.md describes the environment variables that it reads.
const { colors } = require('@route-manager/core/tokens');
const { version } = require('./package.json');

const { APP_ID = 'org.routemanager.driver', EXPO_PUBLIC_API_URL, IOS_SCENES, WEB_BASE_URL } = process.env;
const serverUrl = EXPO_PUBLIC_API_URL ? new URL(EXPO_PUBLIC_API_URL) : null;

// The stores refuse a build whose number is not above the last one's. Minutes since 2025 rise with nothing to remember.
const buildNumber = Math.floor((Date.now() - Date.UTC(2025, 0)) / 60_000);

const LOCATION = 'While your route is under way, your position gives customers and your dispatcher a live ETA.';
const MICROPHONE = 'The microphone records voice notes as proof of delivery.';

module.exports = {
  name: 'Route Manager',
  slug: 'route-manager-driver',
  version,
  orientation: 'portrait',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber),
    userInterfaceStyle: 'light',
    // A passkey belongs to one domain, which the app must name when it is built.
    associatedDomains: serverUrl?.protocol === 'https:' ? [`webcredentials:${serverUrl.hostname}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    // A restored backup would bring back work that has since been sent, and customers' addresses with it.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: colors.brand,
    },
    // Without the first, Android crashes when it schedules a background fix. The second shows that tracking is on.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS'],
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE', 'SYSTEM_ALERT_WINDOW'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  web: { favicon: './assets/icon.png', themeColor: colors.brand },
  experiments: { baseUrl: WEB_BASE_URL },
  plugins: [
    // Built with Xcode 27 or later, an app without the scene life cycle crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: IOS_SCENES !== 'false' } }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: colors.brand }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: `${LOCATION} "Always" keeps it going while you use a navigation app.`,
        locationAlwaysPermission: false,
        // The library links the motion API regardless, and App Store Connect refuses such a build with no text for it.
        motionUsagePermission: 'Route Manager does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        androidForegroundServiceIcon: './assets/mark.png',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera scans parcels and takes photos as proof of delivery.',
        microphonePermission: MICROPHONE,
      },
    ],
    ['expo-audio', { microphonePermission: MICROPHONE, enableBackgroundPlayback: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    '@rnmapbox/maps',
    './plugins/withLargeOutbox',
    './plugins/withoutBackgroundFetch',
  ],
};
