import { addMonths, type LocalMonth } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import type { ColorName } from '../../styles/theme';
import { PeriodStepper } from './PeriodStepper';

interface MonthStepperProps {
    month: LocalMonth;
    lastMonth?: LocalMonth;
    /** Follows the month's name. */
    suffix?: string;
    color?: ColorName;
    onChange(month: LocalMonth): void;
}

export function MonthStepper({
    month,
    lastMonth,
    suffix,
    color,
    onChange,
}: MonthStepperProps): ReactNode {
    const { t, joinParts, formatMonth } = useFormatter();
    return (
        <PeriodStepper
            title={joinParts(formatMonth(month), suffix)}
            color={color}
            previousLabel={t('common.previousMonth')}
            nextLabel={t('common.nextMonth')}
            onPrevious={() => onChange(addMonths(month, -1))}
            onNext={
                lastMonth && month >= lastMonth
                    ? undefined
                    : () => onChange(addMonths(month, 1))
            }
        />
    );
}
