import {
    listNextOccurrences,
    type Occurrence,
} from '@marva/domain/calendar/occurrences';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { formatTimeOnDate } from '../../features/calendar/format';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import { AssigneeStatus } from './AssigneeStatus';
import { OccurrencePendingPill } from './OccurrencePendingPill';

const NEXT_TURN_COUNT = 4;

/** The occurrences of the series after `occurrence`, so that members can take turns. */
export function NextTurnsSection({
    occurrence: { event, end, key },
}: {
    occurrence: Occurrence;
}): ReactNode {
    const formatter = useFormatter();
    const now = useNow();
    const turns = listNextOccurrences(
        [event],
        { instant: end > now ? end : now, count: NEXT_TURN_COUNT },
        formatter.timezone,
    ).filter((turn) => turn.key !== key);
    if (turns.length === 0) return null;
    return (
        <Section title={formatter.t('calendar.nextTurns')}>
            <ListCard>
                {turns.map((turn) => (
                    <ListRow
                        key={turn.key}
                        testID='turn-row'
                        title={formatter.formatDateWithWeekday(turn.firstDate)}
                        subtitle={formatTimeOnDate(
                            formatter,
                            turn,
                            turn.firstDate,
                        )}
                        trailing={<AssigneeStatus occurrence={turn} />}
                        onPress={() =>
                            openScreen('Event', {
                                id: event.id,
                                date: turn.date,
                            })
                        }
                    >
                        <OccurrencePendingPill occurrence={turn} />
                    </ListRow>
                ))}
            </ListCard>
        </Section>
    );
}
