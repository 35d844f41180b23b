import { putRecord, type RecordWrite } from '../sync/mutation';
import { listRecords, type RecordReader } from '../sync/reads';

/** Clears `userId` on the caregiver records that link to it. The caller writes the member record. */
export function* unlinkCaregiverAccount(
    userId: string,
): RecordReader<RecordWrite[]> {
    const caregivers = yield* listRecords('caregiver', { where: { userId } });
    return caregivers.map((caregiver) =>
        putRecord('caregiver', { ...caregiver, userId: null }),
    );
}
