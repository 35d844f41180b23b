const path = require('node:path');
const { generateSW } = require('workbox-build');

const WEB_DIRECTORY = path.join(__dirname, 'dist/web');

// Caches the exported app, and no API response, so that a browser can open Marva without a connection.
void generateSW({
    globDirectory: WEB_DIRECTORY,
    globPatterns: ['**/*.{html,js,css,ttf,png,ico}'],
    // The default ignores the fonts, whose exported paths contain `node_modules`.
    globIgnores: [],
    dontCacheBustURLsMatching: /[0-9a-f]{32}/,
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    swDest: path.join(WEB_DIRECTORY, 'service-worker.js'),
    inlineWorkboxRuntime: true,
    sourcemap: false,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/(v1\/|health$|ready$)/, /^[^?]*\./],
    skipWaiting: true,
});
