import { useEffect, useRef, type RefObject } from 'react';
import type { LayoutChangeEvent, ScrollView, View } from 'react-native';
import { useFontScale } from '../../lib/font-scale';
import { useMotionStore } from '../../stores/motion-store';

interface DayListScroll {
    scrollRef: RefObject<ScrollView | null>;
    contentRef: RefObject<View | null>;
    listRef: RefObject<View | null>;
    onViewportLayout(event: LayoutChangeEvent): void;
    /** Takes effect after the next render, when the grid may show another month. */
    requestScroll(): void;
}

/** The day's heading and one event, at the default text size. */
const FIRST_EVENT_HEIGHT = 100;
const NEXT_EVENT_HEIGHT = 72;
const ADD_BUTTON_CLEARANCE = 72;

/**
 * Scrolls the selected day's list into view if the viewport cannot show its first event under the grid. It scrolls by
 * whole weeks of `weekHeight`, and leaves the last `minWeekCount` weeks visible.
 */
export function useDayListScroll(
    weekHeight: number,
    minWeekCount: number,
    gridBottomInset: number,
): DayListScroll {
    const scrollRef = useRef<ScrollView>(null);
    const contentRef = useRef<View>(null);
    const listRef = useRef<View>(null);
    const viewportHeightRef = useRef(0);
    const isRequestedRef = useRef(false);
    const minListHeight =
        FIRST_EVENT_HEIGHT * useFontScale() + ADD_BUTTON_CLEARANCE;

    useEffect(() => {
        if (!isRequestedRef.current || !contentRef.current) return;
        isRequestedRef.current = false;
        listRef.current?.measureLayout(contentRef.current, (_left, listTop) => {
            const maxListTop = viewportHeightRef.current - minListHeight;
            if (listTop <= maxListTop) return;
            const weekCount = Math.max(
                minWeekCount,
                Math.floor((maxListTop - NEXT_EVENT_HEIGHT) / weekHeight),
            );
            scrollRef.current?.scrollTo({
                y: Math.max(
                    0,
                    listTop - gridBottomInset - weekCount * weekHeight,
                ),
                animated: !useMotionStore.getState().isReduced,
            });
        });
    });

    return {
        scrollRef,
        contentRef,
        listRef,
        onViewportLayout({ nativeEvent }) {
            viewportHeightRef.current = nativeEvent.layout.height;
        },
        requestScroll() {
            isRequestedRef.current = true;
        },
    };
}
