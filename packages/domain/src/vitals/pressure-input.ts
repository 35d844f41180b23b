import { normalizeTypedText } from '../validation/typed-text';
import { VITAL_RANGES } from './rules';

/** Two numbers, the second possibly not typed yet, and an optional unit. */
const SLASH_PAIR_PATTERN = /^(\d+) ?[/\\] ?(\d*)[\p{L} .״"]*$/u;
const SPOKEN_PAIR_PATTERN =
    /^(\d+)(?: ?- ?| (?:over|на|על|على) | )(\d+)[\p{L} .״"]*$/iu;

/** True when `text` is a systolic value that no further digit could keep in range. */
export function isSystolicComplete(text: string): boolean {
    const digits = normalizeTypedText(text);
    const { min, max } = VITAL_RANGES.bp;
    return (
        /^\d+$/.test(digits) && Number(digits) >= min && Number(digits) <= max
    );
}

/** Splits `120/80`, `120 80` or `120 на 80`. Returns null for any other `text`, including `12 5`. */
export function splitPressureInput(
    text: string,
): { systolic: string; diastolic: string } | null {
    const normalized = normalizeTypedText(text);
    const slashMatch = SLASH_PAIR_PATTERN.exec(normalized);
    const [, systolic = '', diastolic = ''] =
        slashMatch ?? SPOKEN_PAIR_PATTERN.exec(normalized) ?? [];
    return slashMatch || isSystolicComplete(systolic)
        ? { systolic, diastolic }
        : null;
}

/** Removes the separator of `120/80` from diastolic `text`, where it lands after the focus has advanced. */
export function stripPressureSeparator(text: string): string {
    return text.replace(/^[\s/\\／-]+/, '');
}
