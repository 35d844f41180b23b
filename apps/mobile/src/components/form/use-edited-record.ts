import { useState } from 'react';

/**
 * Returns `record` as it was when it first became available. A form compares against this snapshot,
 * so it sends only what its user changed, and it keeps its input if the record is deleted meanwhile.
 */
export function useEditedRecord<Value>(
    record: Value | undefined,
): Value | undefined {
    const [snapshot, setSnapshot] = useState(record);
    if (snapshot === undefined && record !== undefined) setSnapshot(record);
    return snapshot ?? record;
}
