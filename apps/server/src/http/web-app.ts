import compression from 'compression';
import { Router, static as serveStatic } from 'express';
import helmet from 'helmet';
import path from 'node:path';

const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';
const APPLE_SCRIPT_URL = 'https://appleid.cdn-apple.com/appleauth/';

/** Serves the exported web app from `webDirectory`; every path without a file extension is one of its screens. */
export function createWebAppRouter(webDirectory: string): Router {
    const router = Router();
    router.use(
        helmet({
            contentSecurityPolicy: {
                useDefaults: false,
                directives: {
                    defaultSrc: ["'self'"],
                    baseUri: ["'none'"],
                    objectSrc: ["'none'"],
                    frameAncestors: ["'none'"],
                    formAction: ["'self'"],
                    scriptSrc: ["'self'", GOOGLE_SIGN_IN_URL, APPLE_SCRIPT_URL],
                    // react-native-web creates its style sheets at run time.
                    styleSrc: ["'self'", "'unsafe-inline'", GOOGLE_SIGN_IN_URL],
                    imgSrc: ["'self'", 'data:', 'blob:'],
                    connectSrc: [
                        "'self'",
                        'data:',
                        'blob:',
                        GOOGLE_SIGN_IN_URL,
                    ],
                    frameSrc: ["'self'", GOOGLE_SIGN_IN_URL],
                },
            },
            // The providers' sign-in popups report back through `window.opener` and check the referrer's origin.
            crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
            referrerPolicy: { policy: 'strict-origin' },
        }),
        compression(),
        serveStatic(webDirectory, {
            index: false,
            redirect: false,
            setHeaders(response, filePath) {
                // Expo puts a content hash in the name of every file below the top directory.
                const isHashed =
                    path.dirname(filePath) !== path.resolve(webDirectory);
                response.setHeader(
                    'Cache-Control',
                    isHashed
                        ? 'public, max-age=31536000, immutable'
                        : 'no-cache',
                );
            },
        }),
    );
    router.get(/^\/(?!v1\/)[^.]*$/, (_request, response) => {
        response
            .set('Cache-Control', 'no-cache')
            .sendFile('index.html', { root: webDirectory });
    });
    return router;
}
