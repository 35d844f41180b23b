import type { Occurrence } from '@marva/domain/calendar/occurrences';
import type { ReactNode } from 'react';
import { PendingPill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { useIsOccurrencePending } from '../../features/calendar/queries';

export function OccurrencePendingPill({
    occurrence,
}: {
    occurrence: Occurrence;
}): ReactNode {
    return (
        useIsOccurrencePending(occurrence) && (
            <Row style={{ paddingTop: 4, maxWidth: '100%' }}>
                <PendingPill />
            </Row>
        )
    );
}
