import isDeepEqual from 'fast-deep-equal';

/** Groups `items` by `getKey`, preserving order. Hermes and Node 20 lack `Map.groupBy`. */
export function groupBy<Item, Key>(
    items: Iterable<Item>,
    getKey: (item: Item) => Key,
): Map<Key, Item[]> {
    const groups = new Map<Key, Item[]>();
    for (const item of items) {
        const key = getKey(item);
        const group = groups.get(key);
        if (group) group.push(item);
        else groups.set(key, [item]);
    }
    return groups;
}

/** Returns a sorted copy of `items`. Strings compare by code unit, which orders ISO dates and instants. */
export function sortBy<Item>(
    items: Iterable<Item>,
    getKey: (item: Item) => string | number,
    order: 'asc' | 'desc' = 'asc',
): Item[] {
    const sign = order === 'asc' ? 1 : -1;
    return Array.from(items, (item) => ({ item, key: getKey(item) }))
        .sort((left, right) =>
            left.key === right.key ? 0 : left.key < right.key ? -sign : sign,
        )
        .map(({ item }) => item);
}

/** Returns `record` with the members of `patch` that are not undefined. */
export function applyPatch<Value extends object>(
    record: Value,
    patch: NoInfer<Partial<Value>>,
): Value {
    const entries = Object.entries(patch).filter(
        ([, value]) => value !== undefined,
    );
    return { ...record, ...Object.fromEntries(entries) };
}

/** Returns the members of `next` that differ from `previous`. A change to one field of a `coupledFields` group includes the whole group. */
export function pickChangedFields<Value extends object>(
    previous: NoInfer<{ [Field in keyof Value]?: unknown }>,
    next: Value,
    coupledFields: readonly (readonly NoInfer<keyof Value>[])[] = [],
): Partial<Value> {
    const isChanged = (field: keyof Value): boolean =>
        !isDeepEqual(previous[field] ?? null, next[field] ?? null);
    const fields = (Object.keys(next) as (keyof Value)[]).filter((field) =>
        (coupledFields.find((group) => group.includes(field)) ?? [field]).some(
            isChanged,
        ),
    );
    return Object.fromEntries(
        fields.map((field) => [field, next[field]]),
    ) as Partial<Value>;
}

export function toggleValue<Value>(values: Value[], value: Value): Value[] {
    return values.includes(value)
        ? values.filter((other) => other !== value)
        : [...values, value];
}
