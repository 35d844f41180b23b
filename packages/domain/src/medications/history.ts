import type { Instant } from '../time/zoned-time';
import type { MedicationChange } from './change-notification';
import type {
    DeletedMedication,
    Medication,
    MedicationVersion,
} from './records';
import { getLabel } from './schedule';

export interface HistoryItem {
    medication: Medication;
    change: MedicationChange;
    occurredAt: Instant;
    byUser: string;
    version: MedicationVersion;
    /** Present if `change` is `changed`. */
    previousVersion?: MedicationVersion;
    /** The item comes from the last write of `medication`. */
    isLatest: boolean;
}

function getVersion(
    medication: Medication,
    instant: Instant,
): MedicationVersion {
    return {
        ...(medication.previousVersions.find(({ until }) => instant < until) ??
            medication),
        ...getLabel(medication, instant),
    };
}

/** Lists, unordered, who added, changed, paused, resumed, stopped and deleted `medication`. */
export function listHistoryItems(
    medication: Medication | DeletedMedication,
): HistoryItem[] {
    const { previousVersions, interruptions, createdAt, createdBy } =
        medication;
    const isDeleted = 'deletedAt' in medication;
    const writtenAt = isDeleted ? medication.deletedAt : medication.changedAt;
    const buildItem = (
        change: MedicationChange,
        occurredAt: Instant,
        byUser: string,
        version = getVersion(medication, occurredAt),
    ): HistoryItem => ({
        medication,
        change,
        occurredAt,
        byUser,
        version,
        isLatest: occurredAt === writtenAt,
    });
    return [
        buildItem('added', createdAt, createdBy, previousVersions[0]),
        ...previousVersions.map((previousVersion, index) => ({
            ...buildItem(
                'changed',
                previousVersion.until,
                previousVersion.replacedBy,
                previousVersions[index + 1] ?? medication,
            ),
            previousVersion,
        })),
        ...interruptions.flatMap(
            ({ status, from, byUser, until, resumedBy }) => [
                buildItem(status, from, byUser),
                ...(until && resumedBy
                    ? [buildItem('resumed', until, resumedBy)]
                    : []),
            ],
        ),
        ...(isDeleted
            ? [buildItem('deleted', writtenAt, medication.deletedBy)]
            : []),
    ];
}
