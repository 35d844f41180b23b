import type { LocalDate } from '@marva/domain/time/local-date';
import { getDayStart } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { useNextOccurrences } from '../../features/calendar/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import { EventRow } from './EventRow';

const NEXT_EVENT_COUNT = 3;

export function NextEventsSection({ date }: { date: LocalDate }): ReactNode {
    const { t, today, timezone } = useFormatter();
    const now = useNow();
    const occurrences = useNextOccurrences(
        date === today ? now : getDayStart(date, timezone),
        NEXT_EVENT_COUNT,
    );
    if (occurrences.length === 0) return null;
    return (
        <Section
            testID='next-events'
            title={t('calendar.nextEvents')}
            action={{
                label: t('calendar.allEvents'),
                onPress: () => openScreen('Calendar', { date }),
            }}
        >
            <Column gap={8}>
                {occurrences.map((occurrence) => (
                    <EventRow
                        key={occurrence.key}
                        occurrence={occurrence}
                        date={
                            occurrence.firstDate > date
                                ? occurrence.firstDate
                                : date
                        }
                        hasDate
                    />
                ))}
            </Column>
        </Section>
    );
}
