import { groupBy, sortBy } from '../collections';
import type { MedicationChange } from '../medications/change-notification';
import type { MarkedDose } from '../medications/daily-doses';
import { listHistoryItems, type HistoryItem } from '../medications/history';
import { listActiveMarks } from '../medications/marks';
import type { DoseEvent, MarkState, Medication } from '../medications/records';
import type { TaskInstance } from '../tasks/records';
import { countMinutesBetween, type Instant } from '../time/zoned-time';
import type { VitalReading } from '../vitals/records';
import type { Note } from './records';

/** Doses that one member marks alike, or medications that one member changes alike, within this time form one entry. */
const GROUP_MINUTES = 5;

export type ActivityEntry = {
    key: string;
    occurredAt: Instant;
    byUser: string;
} & (
    | { kind: 'note'; note: Note }
    | { kind: 'task'; task: TaskInstance }
    | { kind: 'vital'; reading: VitalReading }
    | { kind: 'doses'; state: MarkState; doses: MarkedDose[] }
    | { kind: 'medications'; change: MedicationChange; items: HistoryItem[] }
);

interface ActivitySources {
    notes: readonly Note[];
    tasks?: readonly TaskInstance[];
    readings?: readonly VitalReading[];
    doses?: readonly DoseEvent[];
    /** Including deleted ones. */
    medications?: readonly Medication[];
}

/** Splits `items` into groups, in time order, that share `getKey` and span at most `GROUP_MINUTES`. */
function groupByProximity<Item>(
    items: Item[],
    getKey: (item: Item) => string,
    getInstant: (item: Item) => Instant,
): [Item, ...Item[]][] {
    return [...groupBy(sortBy(items, getInstant), getKey).values()].flatMap(
        (keyItems) => {
            const groups: [Item, ...Item[]][] = [];
            for (const item of keyItems) {
                const group = groups.at(-1);
                if (
                    group &&
                    countMinutesBetween(
                        getInstant(group[0]),
                        getInstant(item),
                    ) <= GROUP_MINUTES
                )
                    group.push(item);
                else groups.push([item]);
            }
            return groups;
        },
    );
}

function listDoseEntries(doses: readonly DoseEvent[]): ActivityEntry[] {
    return groupByProximity(
        doses.flatMap((dose) =>
            listActiveMarks(dose).map((mark) => ({ dose, mark })),
        ),
        ({ mark }) => mark.actedBy + mark.state,
        ({ mark }) => mark.actedAt,
    ).map((group) => {
        const [{ dose, mark }] = group;
        return {
            key: `${dose.id}/${mark.id}`,
            kind: 'doses',
            occurredAt: mark.actedAt,
            byUser: mark.actedBy,
            state: mark.state,
            doses: group,
        };
    });
}

function listMedicationEntries(
    medications: readonly Medication[],
): ActivityEntry[] {
    return groupByProximity(
        medications.flatMap(listHistoryItems),
        ({ byUser, change }) => byUser + change,
        ({ occurredAt }) => occurredAt,
    ).map((items) => {
        const [{ medication, change, occurredAt, byUser }] = items;
        return {
            key: `${medication.id}/${change}/${byUser}/${occurredAt}`,
            kind: 'medications',
            occurredAt,
            byUser,
            change,
            items,
        };
    });
}

/** Merges what members recorded from `start` on into one list, newest first. */
export function buildActivity(
    {
        notes,
        tasks = [],
        readings = [],
        doses = [],
        medications = [],
    }: ActivitySources,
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
        ...listMedicationEntries(medications),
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
