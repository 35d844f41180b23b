const SAMPLE_INTERVAL_MS = 250;
/** A tap within this time after a shift may have been aimed at the previous layout. */
export const SHIFT_GUARD_MS = 1_000;
/** Half the height of a button. */
const SHIFT_TOLERANCE = 22;

/** The layout properties that DOM elements and React Native's host elements share. */
export interface LayoutElement {
    offsetParent: LayoutElement | null;
    offsetTop: number;
    offsetHeight: number;
    scrollTop: number;
}

interface Position {
    /** Independent of scrolling. */
    layoutTop: number;
    windowTop: number;
    contentHeight: number;
}

export interface ShiftTarget {
    element: LayoutElement | null;
    /** What a tap on `element` acts on. A new key counts as a shift. */
    subjectKeys: string[];
}

interface Sample extends Position {
    subjectKeys: string[];
    shiftedAt: number;
}

const ORIGIN: Position = { layoutTop: 0, windowTop: 0, contentHeight: 0 };

const targets = new Set<ShiftTarget>();
/** Undefined until the first sample after `startShiftMonitor`, which is the baseline. */
let samples: Map<ShiftTarget, Sample> | undefined;
let tappedAt = -Infinity;

function measurePosition(
    element: LayoutElement | null,
    cache: Map<LayoutElement, Position>,
): Position {
    if (!element) return ORIGIN;
    let position = cache.get(element);
    if (!position) {
        const { offsetParent, offsetTop, offsetHeight, scrollTop } = element;
        const parent = measurePosition(offsetParent, cache);
        position = {
            layoutTop: parent.layoutTop + offsetTop,
            windowTop: parent.windowTop + offsetTop - scrollTop,
            contentHeight: Math.max(parent.contentHeight, offsetHeight),
        };
        cache.set(element, position);
    }
    return position;
}

/**
 * Returns the part of a move in the window that a layout change explains. It is 0 for the user's scrolling and for a change
 * that scroll anchoring compensates. Shrinking content counts, because it can clamp the scroll offset.
 */
function getShiftDistance(previous: Position, next: Position): number {
    return Math.min(
        Math.abs(next.windowTop - previous.windowTop),
        Math.max(
            Math.abs(next.layoutTop - previous.layoutTop),
            previous.contentHeight - next.contentHeight,
        ),
    );
}

function sampleTargets(): Map<ShiftTarget, Sample> {
    const cache = new Map<LayoutElement, Position>();
    const nextSamples = new Map<ShiftTarget, Sample>();
    const isAfterTap = performance.now() - tappedAt < SHIFT_GUARD_MS;
    for (const target of targets) {
        const { element, subjectKeys } = target;
        if (!element) continue;
        const position = measurePosition(element, cache);
        const previous = samples?.get(target);
        // The user's own mark rewraps lines of text, and another dose's button is further away than the height of `element`.
        const tolerance = isAfterTap ? element.offsetHeight : SHIFT_TOLERANCE;
        const hasShifted = previous
            ? getShiftDistance(previous, position) > tolerance ||
              subjectKeys.some((key) => !previous.subjectKeys.includes(key))
            : samples !== undefined;
        nextSamples.set(target, {
            ...position,
            subjectKeys,
            shiftedAt: hasShifted
                ? performance.now()
                : (previous?.shiftedAt ?? -Infinity),
        });
    }
    samples = nextSamples;
    return nextSamples;
}

/** Polls, because `onLayout` does not report the move of an ancestor. Returns the function that stops the monitor. */
export function startShiftMonitor(): () => void {
    samples = undefined;
    tappedAt = -Infinity;
    const timer = setInterval(sampleTargets, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
}

/** Returns the function that removes `target`. */
export function addShiftTarget(target: ShiftTarget): () => void {
    targets.add(target);
    return () => void targets.delete(target);
}

/** Records a tap on `target`. Returns true if, within `SHIFT_GUARD_MS`, it appeared, gained a subject or moved without being scrolled. */
export function isTapAfterShift(target: ShiftTarget): boolean {
    const shiftedAt = sampleTargets().get(target)?.shiftedAt ?? -Infinity;
    tappedAt = performance.now();
    return tappedAt - shiftedAt < SHIFT_GUARD_MS;
}
