import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Fails if the source map of a production bundle lists a module from dev/ or a test helper,
// or if a phone bundle holds the expert console.
const DEV_SOURCE_PATTERN = /(^|\/)(dev|testing|e2e)\//;
const FORBIDDEN_SOURCES: Record<string, RegExp[]> = {
    'apps/server/dist': [DEV_SOURCE_PATTERN],
    'apps/mobile/dist/web': [DEV_SOURCE_PATTERN],
    'apps/mobile/dist/native': [DEV_SOURCE_PATTERN, /\/console\//],
};

for (const [directory, patterns] of Object.entries(FORBIDDEN_SOURCES)) {
    const sources = readdirSync(directory, {
        recursive: true,
        encoding: 'utf8',
    })
        .filter((fileName) => fileName.endsWith('.map'))
        .flatMap(
            (fileName) =>
                (
                    JSON.parse(
                        readFileSync(path.join(directory, fileName), 'utf8'),
                    ) as { sources: string[] }
                ).sources,
        )
        .filter((source) => !/node_modules\/(?!@marva)/.test(source));
    assert.ok(
        sources.some((source) => source.includes('packages/domain/')),
        `${directory} has no source map of the project`,
    );
    assert.deepEqual(
        sources.filter((source) =>
            patterns.some((pattern) => pattern.test(source)),
        ),
        [],
        `${directory} holds forbidden modules`,
    );
    console.log(
        `${directory}: ${sources.length} project modules, none forbidden`,
    );
}
