import { createValidationError } from '@marva/domain/errors';
import { createOptionalTextField } from '@marva/domain/validation/fields';
import {
    parseInput,
    type InputSchema,
} from '@marva/domain/validation/parse-input';

export const cursorField = createOptionalTextField(1024);

export function encodeCursor(value: object): string {
    return Buffer.from(JSON.stringify(value)).toString('base64url');
}

export function decodeCursor<Value>(
    schema: InputSchema<Value>,
    text: string,
): Value {
    try {
        return parseInput(
            schema,
            JSON.parse(Buffer.from(text, 'base64url').toString()),
        );
    } catch {
        throw createValidationError({
            path: 'cursor',
            code: 'invalid',
            message: 'cursor must be a value returned by this route',
        });
    }
}
