import { setUpTestServer } from '@marva/server/testing/server-suite';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { reach } from 'yup';
import {
    ALWAYS_INVALID_VALUES,
    BOUNDARY_VALUES,
    IMPOSSIBLE_DATES,
    INVALID_URL_VALUES,
} from './input-values';
import { createRouteFixture } from './route-fixture';
import { ROUTE_CASES, ROUTES } from './route-table';

/** `FUZZ_SCALE=10` makes ten times as many requests. */
const FUZZ_SCALE = Number(process.env.FUZZ_SCALE || 1);
const MALFORMED_COUNT_PER_FIELD = 3 * FUZZ_SCALE;
const BOUNDARY_COUNT_PER_FIELD = 2 * FUZZ_SCALE;

const server = setUpTestServer();

/** Lists every field of a schema description, nested ones included, as `documents[0].kind`. */
function listFieldPaths({ fields = {}, innerType }, parentPath = '') {
    const children = innerType
        ? [[`${parentPath}[0]`, innerType]]
        : Object.entries(fields).map(([name, field]) => [
              parentPath ? `${parentPath}.${name}` : name,
              field,
          ]);
    return children.flatMap(([fieldPath, field]) => [
        fieldPath,
        ...listFieldPaths(field, fieldPath),
    ]);
}

function replaceField(input, fieldPath, value) {
    const replaceAt = (parent, [key, ...remainingKeys]) => {
        if (key === undefined) return value;
        const child = replaceAt(parent?.[key], remainingKeys);
        return key === '0' ? [child] : { ...parent, [key]: child };
    };
    return replaceAt(input, fieldPath.match(/\w+/g));
}

function listInvalidValues({ method, path, schema }, fieldPath) {
    const isInUrl =
        method === 'GET' || new RegExp(`:${fieldPath}\\b`).test(path);
    const isFreeText = reach(schema, fieldPath).isValidSync('123-456');
    return [
        ...(isInUrl ? INVALID_URL_VALUES : ALWAYS_INVALID_VALUES),
        ...(isFreeText ? [] : IMPOSSIBLE_DATES),
    ];
}

/** Includes the members of an enumeration, which its error message lists. */
function listWellFormedValues({ schema }, fieldPath) {
    const field = reach(schema, fieldPath);
    const values = BOUNDARY_VALUES.filter((value) => field.isValidSync(value));
    try {
        field.validateSync('free text');
    } catch (error) {
        values.push(
            ...(/must be one of (.+)/.exec(error.message)?.[1].split(', ') ??
                []),
        );
    }
    return values;
}

describe.each(
    Object.entries(ROUTES).filter(
        ([, { schema }]) => listFieldPaths(schema.describe()).length > 0,
    ),
)('%s', (routeKey, route) => {
    const fieldPaths = listFieldPaths(route.schema.describe());
    const seed = fc.hash(routeKey);

    /** Returns a function that sends the route's valid request with `[fieldPath, value]` pairs replaced. */
    async function createSender() {
        const fixture = await createRouteFixture(server);
        const [caller] = ROUTE_CASES[routeKey].allowed;
        let input = await fixture.buildInput(routeKey, caller);
        return async (replacements) => {
            const response = await fixture.sendAs(
                caller,
                routeKey,
                replacements.reduce(
                    (result, pair) => replaceField(result, ...pair),
                    input,
                ),
            );
            // A repeated id would make the next create a no-op.
            if (response.status < 300 && route.method === 'POST')
                input = await fixture.buildInput(routeKey, caller);
            return response;
        };
    }

    test('refuses each malformed field by name, and survives combinations of extreme values', async () => {
        const sendWith = await createSender();
        for (const [index, fieldPath] of fieldPaths.entries()) {
            const property = fc.asyncProperty(
                fc.constantFrom(...listInvalidValues(route, fieldPath)),
                async (value) => {
                    const { status, body } = await sendWith([
                        [fieldPath, value],
                    ]);
                    expect([404, 422], fieldPath).toContain(status);
                    const { details, message } = body.error;
                    const refusedPaths = details.issues?.map(
                        (issue) => issue.path,
                    ) ?? [message];
                    expect(
                        refusedPaths.map((refusedPath) =>
                            refusedPath.slice(0, fieldPath.length),
                        ),
                    ).toContain(fieldPath);
                },
            );
            await fc.assert(property, {
                seed: seed + index,
                numRuns: MALFORMED_COUNT_PER_FIELD,
                unbiased: true,
                endOnFailure: true,
            });
        }

        const pairs = fieldPaths
            .map((fieldPath) =>
                listWellFormedValues(route, fieldPath).map((value) => [
                    fieldPath,
                    value,
                ]),
            )
            .filter((fieldPairs) => fieldPairs.length > 0)
            .map((fieldPairs) => fc.constantFrom(...fieldPairs));
        if (pairs.length === 0) return;
        const property = fc.asyncProperty(
            fc.array(fc.oneof(...pairs), { minLength: 1, maxLength: 3 }),
            async (replacements) => {
                expect((await sendWith(replacements)).status).toBeLessThan(500);
            },
        );
        await fc.assert(property, {
            seed,
            numRuns: BOUNDARY_COUNT_PER_FIELD * fieldPaths.length,
            unbiased: true,
        });
        await server.runSweeps();
    });
});
