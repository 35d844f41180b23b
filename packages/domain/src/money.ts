import type { MixedSchema } from 'yup';
import { createNumberField } from './validation/fields';

/** A decimal with at most two fraction digits, as records and JSON carry it: `481.6`. */
export type Amount = number;
/** An integer count of hundredths: `48160`. All arithmetic uses these. */
type MinorUnits = number;

export const DEFAULT_CURRENCY = 'ILS';
export const MIN_AMOUNT = 0.01;
export const MAX_AMOUNT = 1_000_000;

export function toMinorUnits(amount: Amount): MinorUnits {
    return Math.round(amount * 100);
}

export function fromMinorUnits(minorUnits: MinorUnits): Amount {
    return minorUnits / 100;
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
    return fromMinorUnits(
        amounts.reduce((total, amount) => total + toMinorUnits(amount), 0),
    );
}

/** Returns `amount` × `numerator` ÷ `denominator`, rounded once, half away from zero. Both factors are non-negative integers. */
export function scaleAmount(
    amount: Amount,
    numerator: number,
    denominator: number,
): Amount {
    const dividend =
        2 * Math.abs(toMinorUnits(amount)) * numerator + denominator;
    const divisor = 2 * denominator;
    const magnitude = (dividend - (dividend % divisor)) / divisor;
    return fromMinorUnits(amount < 0 && magnitude > 0 ? -magnitude : magnitude);
}

/** `percent` is `10` for 10% and has at most two fraction digits. */
export function applyPercent(amount: Amount, percent: number): Amount {
    return scaleAmount(amount, Math.round(percent * 100), 10_000);
}

/** By default, above 0 and at most `MAX_AMOUNT`. */
export function createAmountField({
    min = MIN_AMOUNT,
    max = MAX_AMOUNT,
}: { min?: Amount; max?: Amount } = {}): MixedSchema<Amount> {
    return createNumberField({ min, max, decimalCount: 2 });
}
