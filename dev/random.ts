interface SeededRandom {
    /** Returns an integer from `min` to `max`, inclusive. */
    pickInteger(min: number, max: number): number;
    pickItem<Item>(items: readonly Item[]): Item | undefined;
    /** True with `probability`, from 0 to 1. */
    pickBoolean(probability: number): boolean;
}

/** A linear congruential generator: the same `seed` gives the same sequence. */
export function createSeededRandom(seed: number): SeededRandom {
    let state = Math.imul(seed, 2654435761) >>> 0;
    const nextFraction = (): number => {
        state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
        return state / 2 ** 32;
    };
    const pickInteger = (min: number, max: number): number =>
        min + Math.floor(nextFraction() * (max - min + 1));
    return {
        pickInteger,
        pickItem: (items) => items[pickInteger(0, items.length - 1)],
        pickBoolean: (probability) => nextFraction() < probability,
    };
}
