import {
    putRecord,
    type MutationContext,
    type RecordWrite,
} from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';
import { normalizeSchedule } from './schedule';
import { getNextDate } from './schedule-change';

/** Moves every schedule to `nextTimezone` from tomorrow. Today's doses keep their ids and instants. */
export function* applyTimezoneChange(
    nextTimezone: string,
    { now }: MutationContext,
): RecordReader<RecordWrite[]> {
    const medications = yield* listRecords('medication');
    return medications
        .filter(({ revisions }) => revisions.at(-1)?.timezone !== nextTimezone)
        .map((medication) =>
            putRecord('medication', {
                ...medication,
                revisions: [
                    ...medication.revisions,
                    {
                        ...normalizeSchedule(medication),
                        timezone: nextTimezone,
                        effectiveFrom: getNextDate(
                            medication,
                            now,
                            nextTimezone,
                        ),
                    },
                ],
            }),
        );
}
