import { groupBy, sortBy } from '../collections';
import type { MarkedDose } from '../medications/daily-doses';
import { listActiveMarks } from '../medications/marks';
import type { DoseEvent, MarkState } from '../medications/records';
import type { TaskInstance } from '../tasks/records';
import { countMinutesBetween, type Instant } from '../time/zoned-time';
import type { VitalReading } from '../vitals/records';
import type { Note } from './records';

/** Doses that one member marks alike within this time form one entry. */
const DOSE_GROUP_MINUTES = 5;

export type ActivityEntry = {
    key: string;
    occurredAt: Instant;
    byUser: string;
} & (
    | { kind: 'note'; note: Note }
    | { kind: 'task'; task: TaskInstance }
    | { kind: 'vital'; reading: VitalReading }
    | { kind: 'doses'; state: MarkState; doses: MarkedDose[] }
);

interface ActivitySources {
    notes: readonly Note[];
    tasks?: readonly TaskInstance[];
    readings?: readonly VitalReading[];
    doses?: readonly DoseEvent[];
}

function listDoseEntries(doses: readonly DoseEvent[]): ActivityEntry[] {
    const markedDoses = sortBy(
        doses.flatMap((dose) =>
            listActiveMarks(dose).map((mark) => ({ dose, mark })),
        ),
        ({ mark }) => mark.actedAt,
    );
    return [
        ...groupBy(
            markedDoses,
            ({ mark }) => mark.actedBy + mark.state,
        ).values(),
    ].flatMap((group) => {
        const entries: Extract<ActivityEntry, { kind: 'doses' }>[] = [];
        for (const item of group) {
            const { id, actedAt, actedBy, state } = item.mark;
            const previous = entries.at(-1);
            if (
                previous &&
                countMinutesBetween(previous.occurredAt, actedAt) <=
                    DOSE_GROUP_MINUTES
            )
                previous.doses.push(item);
            else
                entries.push({
                    key: `${item.dose.id}/${id}`,
                    kind: 'doses',
                    occurredAt: actedAt,
                    byUser: actedBy,
                    state,
                    doses: [item],
                });
        }
        return entries;
    });
}

/** Merges what members recorded from `start` on into one list, newest first. */
export function buildActivity(
    { notes, tasks = [], readings = [], doses = [] }: ActivitySources,
    start: Instant,
): ActivityEntry[] {
    const entries = [
        ...notes.map((note): ActivityEntry => ({
            key: `note/${note.id}`,
            kind: 'note',
            occurredAt: note.writtenAt,
            byUser: note.byUser,
            note,
        })),
        ...tasks.flatMap((task): ActivityEntry[] =>
            task.doneAt && task.doneBy
                ? [
                      {
                          key: `task/${task.id}`,
                          kind: 'task',
                          occurredAt: task.doneAt,
                          byUser: task.doneBy,
                          task,
                      },
                  ]
                : [],
        ),
        ...readings.map((reading): ActivityEntry => ({
            key: `vital/${reading.id}`,
            kind: 'vital',
            occurredAt: reading.takenAt,
            byUser: reading.byUser,
            reading,
        })),
        ...listDoseEntries(doses),
    ];
    return sortBy(
        entries.filter((entry) => entry.occurredAt >= start),
        (entry) => entry.occurredAt,
        'desc',
    );
}

/** True for what another member recorded after `userId` last looked, at `seenAt`. */
export function isUnseen(
    entry: ActivityEntry,
    userId: string,
    seenAt: Instant | null,
): boolean {
    return (
        seenAt !== null && entry.occurredAt > seenAt && entry.byUser !== userId
    );
}
