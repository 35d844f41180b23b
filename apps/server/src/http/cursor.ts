import { createValidationError } from '@marva/domain/errors';
import type { ListPage } from '@marva/domain/sync/records';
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

/** Returns the first `pageSize` of `items`. If there are more, `nextCursor` encodes `getPosition` of the page's last item. */
export function buildListPage<Item>(
    items: Item[],
    pageSize: number,
    getPosition: (item: Item) => object,
): ListPage<Item> {
    const lastItem = items.length > pageSize ? items[pageSize - 1] : undefined;
    return {
        items: items.slice(0, pageSize),
        nextCursor: lastItem ? encodeCursor(getPosition(lastItem)) : null,
    };
}
