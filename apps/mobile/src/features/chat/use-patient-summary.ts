import {
    buildPatientSummary,
    type PatientSummary,
    type SummarySection,
} from '@marva/domain/chat/summary';
import { useNow } from '../../stores/clock-store';
import { useCircle } from '../circles/queries';
import { useRecords } from '../sync/queries';

/** The `sections` of the active circle's summary, from the records on this device. */
export function usePatientSummary(
    sections: readonly SummarySection[],
): PatientSummary {
    return buildPatientSummary(
        {
            circle: useCircle(),
            medications: useRecords('medication'),
            readings: useRecords('vital'),
            now: useNow(),
        },
        sections,
    );
}
