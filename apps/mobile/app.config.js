const path = require('node:path');

const BRAND_COLOR = '#0F6E56';
const APPLICATION_ID = process.env.APPLICATION_ID || 'care.marva.app';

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
        ios: {
            bundleIdentifier: APPLICATION_ID,
            supportsTablet: true,
            usesAppleSignIn: true,
        },
        android: {
            package: APPLICATION_ID,
            allowBackup: false,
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
