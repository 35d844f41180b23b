import type { LocalDate } from '@marva/domain/time/local-date';
import { useLayoutEffect, useRef, type Ref } from 'react';
import { Platform, type View } from 'react-native';
import {
    getKeyTargetDate,
    type GridKey,
} from '../../features/calendar/grid-keys';
import { useIsRtl } from '../../stores/locale-store';

export interface CellFocusProps {
    ref?: Ref<View>;
    tabIndex?: -1;
}

interface GridKeyboard {
    gridProps: { onKeyDown(event: GridKey & { preventDefault(): void }): void };
    getCellProps(date: LocalDate): CellFocusProps;
}

/** A phone sends no key events and moves the focus itself, so every cell stays focusable there. */
const UNSELECTED_CELL_PROPS: CellFocusProps =
    Platform.OS === 'web' ? { tabIndex: -1 } : {};

/** Makes the selected day the grid's only Tab stop; a key moves the selection and the focus together. */
export function useGridKeyboard(
    selectedDate: LocalDate,
    weekStart: number,
    onSelect: (date: LocalDate) => void,
): GridKeyboard {
    const isRtl = useIsRtl();
    const selectedCellRef = useRef<View>(null);
    const isFocusPendingRef = useRef(false);
    useLayoutEffect(() => {
        if (isFocusPendingRef.current) selectedCellRef.current?.focus();
        isFocusPendingRef.current = false;
    }, [selectedDate]);

    return {
        gridProps: {
            onKeyDown(event) {
                const date = getKeyTargetDate(event, selectedDate, {
                    weekStart,
                    isRtl,
                });
                if (!date) return;
                event.preventDefault();
                isFocusPendingRef.current = date !== selectedDate;
                onSelect(date);
            },
        },
        getCellProps: (date) =>
            date === selectedDate
                ? { ref: selectedCellRef }
                : UNSELECTED_CELL_PROPS,
    };
}
