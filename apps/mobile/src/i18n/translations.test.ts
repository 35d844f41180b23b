import { LOCALES } from '@marva/domain/locales';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { detectDirection } from './bidi';
import { TRANSLATIONS } from './translations';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const SCRIPT_PATTERNS = {
    he: /\p{Script=Hebrew}/u,
    ar: /\p{Script=Arabic}/u,
    ru: /\p{Script=Cyrillic}/u,
};
const ROOT_DIRECTORY = path.resolve(__dirname, '../../../..');

function flattenTexts(node, prefix = '') {
    return Object.entries(node).flatMap(([name, value]) =>
        typeof value === 'string'
            ? [[prefix + name, value]]
            : flattenTexts(value, `${prefix}${name}.`),
    );
}

function listPlaceholders(text) {
    return [
        ...new Set(
            Array.from(text.matchAll(/\{\{-? ?(\w+)/g), (match) => match[1]),
        ),
    ]
        .filter((name) => name !== 'count')
        .sort();
}

function readSources(directory) {
    return readdirSync(path.join(ROOT_DIRECTORY, directory), {
        recursive: true,
    })
        .filter(
            (fileName) =>
                /\.tsx?$/.test(fileName) && !/\.test\.|testing/.test(fileName),
        )
        .map((fileName) =>
            readFileSync(
                path.join(ROOT_DIRECTORY, directory, fileName),
                'utf8',
            ),
        )
        .join('\n');
}

const englishTexts = new Map(flattenTexts(TRANSLATIONS.en));

describe.each(LOCALES)('%s', (locale) => {
    const texts = flattenTexts(TRANSLATIONS[locale]);

    test('has every key, with exactly the plural forms of its language', () => {
        const { pluralCategories } = new Intl.PluralRules(
            locale,
        ).resolvedOptions();
        const expectedKeys = new Set(
            [...englishTexts.keys()].flatMap((key) =>
                pluralCategories.map((category) =>
                    key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`),
                ),
            ),
        );
        const keys = new Set(texts.map(([key]) => key));
        expect({
            missing: [...expectedKeys].filter((key) => !keys.has(key)),
            extra: [...keys].filter((key) => !expectedKeys.has(key)),
        }).toEqual({ missing: [], extra: [] });
    });

    test('uses the placeholders of the English text', () => {
        const mismatches = texts.filter(
            ([key, text]) =>
                listPlaceholders(text).join() !==
                listPlaceholders(
                    englishTexts.get(key) ??
                        englishTexts.get(
                            key.replace(PLURAL_SUFFIX_PATTERN, '_other'),
                        ) ??
                        '',
                ).join(),
        );
        expect(mismatches).toEqual([]);
    });

    test('has no empty text and none in the script of another language', () => {
        const otherScripts = Object.entries(SCRIPT_PATTERNS).filter(
            ([name]) => name !== locale,
        );
        expect(
            texts.filter(
                ([, text]) =>
                    text === '' ||
                    otherScripts.some(([, pattern]) => pattern.test(text)),
            ),
        ).toEqual([]);
    });
});

// Android ignores `writingDirection` and takes a paragraph's direction from its first letter.
test.each(['he', 'ar'])(
    'no text in %s starts with a Latin letter',
    (locale) => {
        expect(
            flattenTexts(TRANSLATIONS[locale]).filter(
                ([, text]) =>
                    SCRIPT_PATTERNS[locale].test(text) &&
                    detectDirection(text.replace(/\{\{.*?\}\}/g, '')) === 'ltr',
            ),
        ).toEqual([]);
    },
);

test('every error and validation code in the domain and the server has a translation', () => {
    const source =
        readSources('packages/domain/src') + readSources('apps/server/src');
    const codePattern =
        /(?:\bcode: |createConflictError\(\s*|createRule(?:<[^(]*>)?\(\s*|new DomainError\(\s*\d+,\s*)'(\w+)'/g;
    // In order: handled by the sync engine, shown through its issues, printed by the operator CLI.
    const internalCodes = [
        'cursor_expired',
        'validation_failed',
        'circle_member',
    ];
    const codes = new Set(
        Array.from(source.matchAll(codePattern), (match) => match[1]),
    );
    const keys = [...englishTexts.keys()];
    expect(codes).toContain('invite_expired');
    expect(
        [...codes].filter(
            (code) =>
                !internalCodes.includes(code) &&
                !keys.some((key) =>
                    new RegExp(`\\.(errors|validation)\\.${code}(_|$)`).test(
                        key,
                    ),
                ),
        ),
    ).toEqual([]);
});

test('no full stop or comma follows a dose text, since right-to-left layout shows "5 mg." as ".5 mg"', () => {
    expect(
        flattenTexts([TRANSLATIONS.he, TRANSLATIONS.ar]).filter(([, text]) =>
            /doseText\}\}[.,،]/i.test(text),
        ),
    ).toEqual([]);
});
