/** Caches the results of the pure function `calculate`. The cache is emptied when it reaches `maxEntryCount`. */
export function memoizeByKey<
    Key extends string | number,
    Value extends string | number,
>(calculate: (key: Key) => Value, maxEntryCount = 10_000): (key: Key) => Value {
    const values = new Map<Key, Value>();
    return (key) => {
        let value = values.get(key);
        if (value === undefined) {
            if (values.size >= maxEntryCount) values.clear();
            value = calculate(key);
            values.set(key, value);
        }
        return value;
    };
}
