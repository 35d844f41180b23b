import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useEditedRecord } from '../components/form/use-edited-record';

/** Calls `onLeave`, which must be stable, once `record` has been deleted and the screen is focused. */
export function useLeaveOnDeletion(
    record: object | undefined,
    onLeave: () => void,
): void {
    const isDeleted = useEditedRecord(record) !== undefined && !record;
    useFocusEffect(
        useCallback(() => {
            if (isDeleted) onLeave();
        }, [isDeleted, onLeave]),
    );
}
