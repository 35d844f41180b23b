import { createContext, use } from 'react';
import type { Formatter } from './formatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns `t` and the formatting functions for the current language and the active circle's timezone. */
export function useFormatter(): Formatter {
    const formatter = use(FormatterContext);
    if (!formatter)
        throw new Error('useFormatter must be called inside AppProviders');
    return formatter;
}
