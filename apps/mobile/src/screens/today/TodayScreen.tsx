import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useFormatter } from '../../i18n/use-formatter';
import { useAreas } from '../../navigation/area';
import { StatusCard } from './StatusCard';

export function TodayScreen(): ReactNode {
    const { t, today, formatDateWithWeekday } = useFormatter();
    const parts = useAreas().flatMap((area) => area.todayParts ?? []);
    const renderSlot = (slot: (typeof parts)[number]['slot']): ReactNode =>
        parts
            .filter((part) => part.slot === slot)
            .map(({ component: Part }, index) => (
                <Part key={index} date={today} />
            ));
    return (
        <Screen
            title={t('common.today')}
            subtitle={formatDateWithWeekday(today)}
            actions={renderSlot('action')}
        >
            {renderSlot('banner')}
            <StatusCard />
            {renderSlot('section')}
        </Screen>
    );
}
