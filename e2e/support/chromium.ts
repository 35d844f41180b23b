import { config as loadDotenv } from 'dotenv';
import which from 'which';

const CANDIDATES = [
    'chromium',
    'chromium-browser',
    'google-chrome',
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export function getLaunchOptions() {
    loadDotenv({ quiet: true });
    const names = process.env.CHROMIUM_PATH
        ? [process.env.CHROMIUM_PATH]
        : CANDIDATES;
    const executablePath = names
        .map((name) => which.sync(name, { nothrow: true }))
        .find(Boolean);
    if (!executablePath) {
        console.error(
            'Chromium was not found. Install it (README, "What to have first") or set CHROMIUM_PATH to its executable.',
        );
        process.exit(1);
    }
    return { executablePath };
}
