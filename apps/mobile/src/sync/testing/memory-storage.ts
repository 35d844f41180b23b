/** AsyncStorage over `items`. `beforeOperation(name, key, value)` may throw or wait, to inject a fault. */
export function createMemoryStorage(items = new Map()) {
    const storage = {
        items,
        beforeOperation: (_name, _key?, _value?) => undefined,
        async getAllKeys() {
            await storage.beforeOperation('getAllKeys');
            return [...items.keys()];
        },
        async getItem(key) {
            await storage.beforeOperation('getItem', key);
            return items.get(key) ?? null;
        },
        async setItem(key, value) {
            await storage.beforeOperation('setItem', key, value);
            items.set(key, value);
        },
        async removeItem(key) {
            await storage.beforeOperation('removeItem', key);
            items.delete(key);
        },
    };
    return storage;
}
