import {
    PERIOD_DAY_COUNTS,
    type PeriodDayCount,
} from '@marva/domain/vitals/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '../../components/ui/SegmentedControl';

export function PeriodTabs(props: {
    value: PeriodDayCount;
    onChange(dayCount: PeriodDayCount): void;
}): ReactNode {
    const { t } = useTranslation();
    return (
        <SegmentedControl
            {...props}
            choices={PERIOD_DAY_COUNTS.map((value) => ({
                value,
                label: t(`vitals.periods.${value}`),
            }))}
        />
    );
}
