import {
    array,
    mixed,
    object,
    type AnyObject,
    type ArraySchema,
    type ISchema,
    type MixedSchema,
    type ObjectSchema,
    type ObjectShape,
    type TestConfig,
    type TypeFromShape,
} from 'yup';
import type { MessageParameters } from '../errors';
import { isUuid } from '../ids';
import { isLocalDate, isLocalTime } from '../time/local-date';
import { fromEpochMs, isTimezone } from '../time/zoned-time';

// yup's string() and number() coerce ("12 5" becomes 125), so primitives are built on mixed(), which does not.
// Every field is required; chain `.optional()` or `.nullable()` to relax it.

export const MIN_DATE = '1900-01-01';
export const MAX_DATE = '2199-12-31';

const INSTANT_PATTERN =
    /^\d{4}-\d{2}-\d{2}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-]([01]\d|2[0-3]):[0-5]\d)$/;
/** NUL and lone surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_PATTERN = /[\0\uD800-\uDFFF]/u;

/** Builds a yup test that reports `code` with `params`; absent values pass. */
export function createRule<Value>(
    code: string,
    requirement: string,
    isValid: (value: Value) => boolean,
    params?: MessageParameters,
): TestConfig<Value | null | undefined> {
    return {
        name: code,
        params: { issueParams: params },
        message: ({ path, value }: { path: string; value: unknown }) =>
            `${path} must ${requirement}${typeof value === 'number' ? `, received ${value}` : ''}`,
        test: (value) =>
            value === null || value === undefined || isValid(value),
    };
}

function describeType(typeName: string): (params: { path: string }) => string {
    return ({ path }) => `${path} must be ${typeName}`;
}

export function createStringField(
    normalizeText: (text: string) => string | null = (text) => text,
): MixedSchema<string> {
    return mixed((value): value is string => typeof value === 'string')
        .transform((value: unknown) =>
            typeof value === 'string' ? normalizeText(value) : value,
        )
        .typeError(describeType('a string'))
        .required()
        .test(
            createRule<string>(
                'invalid_characters',
                'not contain NUL or a lone surrogate',
                (text) => !UNSTORABLE_PATTERN.test(text),
            ),
        );
}

/** Trimmed text of 1 to `maxLength` characters. Text with nothing visible counts as null. */
export function createTextField(maxLength: number): MixedSchema<string> {
    return createStringField((text) =>
        /[^\s\p{Cf}]/u.test(text) ? text.trim().replace(/\r\n?/g, '\n') : null,
    ).test(
        createRule<string>(
            'too_long',
            `be at most ${maxLength} characters`,
            (text) => text.length <= maxLength,
            { max: maxLength },
        ),
    );
}

export function createOptionalTextField(
    maxLength: number,
): MixedSchema<string | null | undefined> {
    return createTextField(maxLength).nullable().optional();
}

export function createNumberField({
    min,
    max,
    decimalCount = 0,
}: {
    min: number;
    max: number;
    decimalCount?: number;
}): MixedSchema<number> {
    return mixed((value): value is number => Number.isFinite(value))
        .typeError(describeType('a finite number'))
        .required()
        .test(
            createRule<number>(
                'out_of_range',
                `be between ${min} and ${max}`,
                (value) => value >= min && value <= max,
                { min, max },
            ),
        )
        .test(
            createRule<number>(
                decimalCount === 0 ? 'not_an_integer' : 'too_many_decimals',
                `have at most ${decimalCount} decimals`,
                (value) => Number(value.toFixed(decimalCount)) === value,
                { max: decimalCount },
            ),
        );
}

export function createBooleanField(): MixedSchema<boolean> {
    return mixed((value): value is boolean => typeof value === 'boolean')
        .typeError(describeType('a boolean'))
        .required();
}

export function createEnumField<const Value extends string | number>(
    values: readonly Value[],
): MixedSchema<Value> {
    return mixed((value): value is Value => values.includes(value))
        .typeError(describeType(`one of ${values.join(', ')}`))
        .required() as MixedSchema<Value>;
}

export function createIdField(): MixedSchema<string> {
    return createStringField((text) => text.toLowerCase()).test(
        createRule('invalid', 'be a UUID', isUuid),
    );
}

export function isSupportedDate(text: string): boolean {
    return isLocalDate(text) && text >= MIN_DATE && text <= MAX_DATE;
}

function isInstant(text: string): boolean {
    return INSTANT_PATTERN.test(text) && isSupportedDate(text.slice(0, 10));
}

export function createDateField(): MixedSchema<string> {
    return createStringField().test(
        createRule(
            'invalid_date',
            `be a YYYY-MM-DD date from ${MIN_DATE} to ${MAX_DATE}`,
            isSupportedDate,
        ),
    );
}

export function createMonthField(): MixedSchema<string> {
    return createStringField().test(
        createRule<string>('invalid_date', 'be a YYYY-MM month', (text) =>
            isSupportedDate(`${text}-01`),
        ),
    );
}

export function createTimeField(): MixedSchema<string> {
    return createStringField().test(
        createRule('invalid_time', 'be an HH:mm time', isLocalTime),
    );
}

/** An ISO 8601 instant with any offset, normalized to UTC. */
export function createInstantField(): MixedSchema<string> {
    return createStringField((text) =>
        isInstant(text) ? fromEpochMs(Date.parse(text)) : text,
    ).test(
        createRule(
            'invalid_date',
            'be an ISO 8601 instant with an offset',
            isInstant,
        ),
    );
}

export function createWeekdayField(): MixedSchema<number> {
    return createNumberField({ min: 0, max: 6 });
}

export function createTimezoneField(): MixedSchema<string> {
    return createTextField(64).test(
        createRule('invalid', 'be an IANA timezone name', isTimezone),
    );
}

export function createListField<Item>(
    item: ISchema<Item>,
    { min = 0, max }: { min?: number; max: number },
): ArraySchema<Item[], AnyObject> {
    return (
        array(item)
            // Truncation bounds the work spent on an oversized list, which the next rule refuses.
            .transform((value: unknown) =>
                Array.isArray(value) ? value.slice(0, max + 1) : value,
            )
            .typeError(describeType('an array'))
            .required()
            .test(
                createRule<Item[]>(
                    'too_many_items',
                    `have at most ${max} items`,
                    (items) => items.length <= max,
                    { max },
                ),
            )
            .test(
                createRule<Item[]>(
                    'too_few_items',
                    `have at least ${min} items`,
                    (items) => items.length >= min,
                    { min },
                ),
            )
    );
}

/** An object with the fields of `shape`; other members are dropped. */
export function createObjectSchema<Shape extends ObjectShape>(
    shape: Shape,
): ObjectSchema<TypeFromShape<Shape, AnyObject>> {
    const schema = object(shape)
        .transform((value: unknown) =>
            typeof value === 'object' && value !== null && !Array.isArray(value)
                ? Object.fromEntries(
                      Object.entries(value).filter(([name]) =>
                          Object.hasOwn(shape, name),
                      ),
                  )
                : value,
        )
        .typeError(describeType('an object'))
        .default(undefined)
        .required();
    return schema as unknown as ObjectSchema<TypeFromShape<Shape, AnyObject>>;
}

type OptionalShape<Shape> = {
    [Name in keyof Shape]: Shape[Name] extends ISchema<infer Value>
        ? ISchema<Value | undefined>
        : never;
};

/** Makes each field of `shape` optional, for edits that send only changed fields. */
export function makeOptional<
    Shape extends Record<string, { optional(): unknown }>,
>(shape: Shape): OptionalShape<Shape> {
    return Object.fromEntries(
        Object.entries(shape).map(([name, field]) => [name, field.optional()]),
    ) as OptionalShape<Shape>;
}

export const emptySchema = createObjectSchema({});
export const idSchema = createObjectSchema({ id: createIdField() });
