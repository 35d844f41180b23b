import { addDays, type LocalDate } from '@marva/domain/time/local-date';
import { buildPeriod, type Period } from '@marva/domain/time/period';
import {
    DEFAULT_PERIOD_DAY_COUNT,
    type PeriodDayCount,
} from '@marva/domain/vitals/periods';
import { useMemo, useState } from 'react';
import { useFormatter } from '../../i18n/use-formatter';

export interface PeriodSelection {
    period: Period;
    dayCount: PeriodDayCount;
    setDayCount(dayCount: PeriodDayCount): void;
    setLastDate(date: LocalDate): void;
    /** Moves by whole periods; -1 is the previous one. */
    stepPeriod(offset: number): void;
}

/** Holds a period that never ends after today. One that ends today advances at midnight. */
export function usePeriodSelection(
    initialDayCount: PeriodDayCount = DEFAULT_PERIOD_DAY_COUNT,
    initialLastDate?: LocalDate,
): PeriodSelection {
    const { today } = useFormatter();
    const [dayCount, setDayCount] = useState(initialDayCount);
    const [pastDate, setPastDate] = useState(initialLastDate);
    const lastDate = pastDate && pastDate < today ? pastDate : today;
    const setLastDate = (date: LocalDate): void =>
        setPastDate(date < today ? date : undefined);
    return {
        period: useMemo(
            () => buildPeriod(lastDate, dayCount),
            [lastDate, dayCount],
        ),
        dayCount,
        setDayCount,
        setLastDate,
        stepPeriod: (offset) =>
            setLastDate(addDays(lastDate, offset * dayCount)),
    };
}
