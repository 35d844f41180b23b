import { useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import type { Dose } from '../../features/medications/queries';
import {
    addShiftTarget,
    isTapAfterShift,
    type LayoutElement,
    type ShiftTarget,
} from '../../features/today/shift-monitor';
import { useFormatter } from '../../i18n/use-formatter';
import { useConfirmAction } from '../../stores/feedback-store';

/** Resolves to true if `action` may be applied to `doses`. */
export type ConfirmTap = (
    action: 'give' | 'undo',
    doses: Dose[],
) => Promise<boolean>;

/**
 * Guards the controls in the view of `ref`, which mark `markableDoses`. The returned function asks, naming the doses, only if
 * the view has just shifted. A change of `markableDoses` cancels the question.
 */
export function useShiftGuard(
    ref: RefObject<View | null>,
    markableDoses: Dose[],
): ConfirmTap {
    const { t, joinParts, formatTimestamp } = useFormatter();
    const targetRef = useRef<ShiftTarget>({ element: null, subjectKeys: [] });
    const subjectKeys = markableDoses.map(({ id, scheduledAt, doseText }) =>
        [id, scheduledAt, doseText].join(),
    );
    const confirmAction = useConfirmAction(
        [subjectKeys, markableDoses.map(({ actedBy }) => actedBy)].join(),
    );
    useLayoutEffect(() => addShiftTarget(targetRef.current), []);
    useLayoutEffect(() => {
        // The type of `View` omits the layout properties of its host element.
        targetRef.current.element = ref.current as LayoutElement | null;
        targetRef.current.subjectKeys = subjectKeys;
    });
    return async (action, doses) =>
        !isTapAfterShift(targetRef.current) ||
        confirmAction({
            title: t('medications.shifted.title'),
            message: [
                ...new Set(
                    doses.map((dose) => formatTimestamp(dose.scheduledAt)),
                ),
                ...doses.map(({ name, doseText }) => joinParts(name, doseText)),
                '',
                t('medications.shifted.message'),
            ].join('\n'),
            confirmLabel: t('medications.mark.given.submit'),
            ...(action === 'undo' && {
                confirmLabel: t(
                    doses.length > 1
                        ? 'medications.batch.undo'
                        : 'medications.dose.undoMark',
                ),
                cancelLabel: t('medications.dose.keepMark'),
                isDestructive: true,
            }),
        });
}
