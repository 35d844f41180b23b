/** Returns a `buildInput` that runs the case `routeKey` and addresses its record, with `fields` added. */
export function onRecordOf(routeKey, fields = {}) {
    return async ({ runCase }) => ({
        id: (await runCase(routeKey)).id,
        ...fields,
    });
}

/** The cases of `DELETE {path}/:id` and its restore route. */
export function buildDeletionCases(path, access) {
    return {
        [`DELETE ${path}/:id`]: {
            ...access,
            buildInput: onRecordOf(`POST ${path}`),
        },
        [`POST ${path}/:id/restore`]: {
            ...access,
            buildInput: onRecordOf(`DELETE ${path}/:id`),
        },
    };
}

/** The case of a route that lists what the case `routeKey` creates. */
export function buildListCase(routeKey, allowed) {
    return {
        allowed,
        buildInput: ({ runCase }) => runCase(routeKey).then(() => ({})),
    };
}
