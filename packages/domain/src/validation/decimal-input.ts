import type { Locale } from '../locales';
import { normalizeTypedText } from './typed-text';

type DecimalInputResult =
    | { value: number }
    | { errorCode: 'required' | 'not_a_number' | 'ambiguous_number' };

const UNGROUPED_PATTERN = /^(\d*)(?:[.,٫](\d*))?$/;
const GROUPED_PATTERN =
    /^([1-9]\d{0,2}([ ,.٬'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,٫](\d*))?$/;
const SINGLE_GROUP_PATTERN = /^[1-9]\d{0,2}([.,])\d{3}$/;

/**
 * Parses a number as people type it: either decimal separator, digit grouping, Arabic digits and a currency or percent sign.
 * `6.500` in any locale, and `1,250` in Russian, can be a fraction or a group of thousands, and are refused.
 */
export function parseDecimalInput(
    text: string,
    locale: Locale,
): DecimalInputResult {
    const normalized = normalizeTypedText(text);
    if (normalized === '') return { errorCode: 'required' };

    const signed = normalized
        .replace(/^(-?)[₪$€£₽] ?| ?[₪$€£₽%٪]$/, '$1')
        .replace(/ ?(ש["״]?ח|שקלים|شيكل|шек\.?|nis|ils)$/i, '')
        .replace(/،/g, ',');
    const digits = signed.replace(/^[-+]/, '');

    const separator = SINGLE_GROUP_PATTERN.exec(digits)?.[1];
    if (separator === '.' || (separator === ',' && locale === 'ru')) {
        return { errorCode: 'ambiguous_number' };
    }

    const match =
        GROUPED_PATTERN.exec(digits) ?? UNGROUPED_PATTERN.exec(digits);
    if (!match || !/\d/.test(digits)) return { errorCode: 'not_a_number' };

    const integerDigits = (match[1] ?? '').replace(/\D/g, '');
    const magnitude = Number(`0${integerDigits}.${match.at(-1) ?? ''}0`);
    if (!Number.isFinite(magnitude)) return { errorCode: 'not_a_number' };
    return {
        value: signed.startsWith('-') && magnitude > 0 ? -magnitude : magnitude,
    };
}
