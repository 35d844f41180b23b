import { useFocusEffect } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { useCircle } from '../../features/circles/queries';
import { useRecords } from '../../features/sync/queries';
import { startShiftMonitor } from '../../features/today/shift-monitor';
import { useFormatter } from '../../i18n/use-formatter';
import { useAreas, type ScreenProps } from '../../navigation/area';
import { OutdatedDosesBanner } from '../medications/OutdatedDosesBanner';
import { DaySwitcher } from './DaySwitcher';
import { FirstStepsCard } from './FirstStepsCard';
import { StatusCard } from './StatusCard';
import { useShownDate } from './use-shown-date';

export function TodayScreen({ params }: ScreenProps<'Today'>): ReactNode {
    const { t, today, formatDay, formatDateWithWeekday, joinParts } =
        useFormatter();
    const { patientName } = useCircle();
    const [date, setDate] = useShownDate(params?.date);
    const [isSwitcherRequested, setIsSwitcherRequested] = useState(false);
    const isSwitcherOpen = isSwitcherRequested || date !== today;
    const hasMedications = useRecords('medication').length > 0;
    useFocusEffect(startShiftMonitor);
    const parts = useAreas().flatMap((area) => area.todayParts ?? []);
    const renderSlot = (slot: (typeof parts)[number]['slot']): ReactNode =>
        parts
            .filter((part) => part.slot === slot)
            .map(({ component: Part }, index) => (
                <Part key={index} date={date} />
            ));
    const showDate = (nextDate: string, hasSwitcher: boolean): void => {
        setIsSwitcherRequested(hasSwitcher);
        setDate(nextDate);
    };

    return (
        <Screen
            // Resets the scroll position when the date changes.
            key={today}
            title={formatDay(date)}
            subtitle={joinParts(
                date !== today && patientName,
                formatDateWithWeekday(date),
            )}
            hasTimes
            syncBanners={hasMedications ? 'refused' : 'all'}
            actions={
                <>
                    <IconButton
                        icon='calendar-number-outline'
                        color={isSwitcherOpen ? 'brand' : undefined}
                        label={t('today.chooseDay')}
                        aria-expanded={isSwitcherOpen}
                        onPress={() => showDate(today, !isSwitcherOpen)}
                    />
                    {renderSlot('action')}
                </>
            }
            toolbar={
                <>
                    {hasMedications && <OutdatedDosesBanner />}
                    {isSwitcherOpen && (
                        <DaySwitcher
                            date={date}
                            onChange={(nextDate) => showDate(nextDate, true)}
                        />
                    )}
                </>
            }
        >
            {renderSlot('banner')}
            {date === today ? (
                <StatusCard />
            ) : (
                <Banner
                    text={t(
                        date > today
                            ? 'today.tomorrowNote'
                            : 'today.earlierDayNote',
                    )}
                    action={{
                        label: t('today.backToToday'),
                        onPress: () => showDate(today, false),
                    }}
                />
            )}
            <FirstStepsCard />
            {renderSlot('section')}
        </Screen>
    );
}
