const path = require('node:path');

const nativeTexts = require('./native-texts.json');

const BRAND_COLOR = '#0F6E56';
const APPLICATION_ID = process.env.APPLICATION_ID || 'care.marva.app';

/** The app's name and permission texts as the operating system shows them, by language. */
function getLocalizedTexts() {
    return Object.fromEntries(
        Object.entries(nativeTexts).map(([locale, texts]) => [
            locale,
            {
                android: { app_name: texts.appName },
                ios: {
                    CFBundleDisplayName: texts.appName,
                    NSCameraUsageDescription: texts.camera,
                    NSPhotoLibraryUsageDescription: texts.photos,
                    NSCalendarsUsageDescription: texts.calendar,
                    NSCalendarsWriteOnlyAccessUsageDescription: texts.calendar,
                },
            },
        ]),
    );
}

/** Google's iOS SDK returns to the app through its client id, reversed. */
function getGooglePlugins() {
    const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
    return clientId
        ? [
              [
                  '@react-native-google-signin/google-signin',
                  { iosUrlScheme: clientId.split('.').reverse().join('.') },
              ],
          ]
        : [];
}

/**
 * @param {import('expo/config').ConfigContext} context
 * @returns {import('expo/config').ExpoConfig}
 */
module.exports = ({ projectRoot }) => {
    const getAssetPath = (name) =>
        `./${path.relative(projectRoot, path.join(__dirname, 'assets', name))}`;
    return {
        name: 'Marva',
        slug: 'marva',
        scheme: 'marva',
        description: 'Care at home, together.',
        version: require('./package.json').version,
        userInterfaceStyle: 'automatic',
        icon: getAssetPath('icon.png'),
        locales: getLocalizedTexts(),
        ios: {
            config: { usesNonExemptEncryption: false },
            infoPlist: { CFBundleAllowMixedLocalizations: true },
            bundleIdentifier: APPLICATION_ID,
            supportsTablet: true,
            usesAppleSignIn: true,
        },
        android: {
            package: APPLICATION_ID,
            allowBackup: false,
            // Without it, Android 12 and later may delay a dose reminder.
            permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
            // The system's own forms pick a photo and add an event, so neither needs a permission.
            blockedPermissions: [
                'SYSTEM_ALERT_WINDOW',
                'READ_CALENDAR',
                'WRITE_CALENDAR',
                'USE_BIOMETRIC',
                'USE_FINGERPRINT',
            ].map((name) => `android.permission.${name}`),
            adaptiveIcon: {
                foregroundImage: getAssetPath('adaptive-icon.png'),
                backgroundColor: BRAND_COLOR,
            },
        },
        web: {
            output: 'single',
            favicon: getAssetPath('favicon.png'),
            themeColor: BRAND_COLOR,
        },
        plugins: [
            'expo-apple-authentication',
            'expo-background-task',
            [
                'expo-calendar',
                {
                    writeOnlyAccess: true,
                    calendarPermission: nativeTexts.en.calendar,
                    writeOnlyCalendarPermission: nativeTexts.en.calendar,
                    remindersPermission: false,
                },
            ],
            [
                'expo-image-picker',
                {
                    cameraPermission: nativeTexts.en.camera,
                    photosPermission: nativeTexts.en.photos,
                    microphonePermission: false,
                },
            ],
            [
                'expo-notifications',
                {
                    icon: getAssetPath('notification-icon.png'),
                    color: BRAND_COLOR,
                },
            ],
            ['expo-secure-store', { faceIDPermission: false }],
            [
                'expo-splash-screen',
                {
                    image: getAssetPath('splash-icon.png'),
                    imageWidth: 120,
                    backgroundColor: '#F8FAFC',
                    dark: { backgroundColor: '#0B1215' },
                },
            ],
            ...getGooglePlugins(),
        ],
    };
};
