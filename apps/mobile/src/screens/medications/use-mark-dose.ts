import { isEarly } from '@marva/domain/medications/daily-doses';
import {
    saveDoseMark,
    undoMark,
    type MarkDetails,
} from '../../features/medications/mutations';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { confirmAction, showToast } from '../../stores/feedback-store';

interface MarkActions {
    /** Asks only if the dose is more than two hours away. */
    confirmEarlyMark(): Promise<boolean>;
    /** Saves the mark and offers Undo. */
    submitMark(details: MarkDetails): Promise<void>;
}

export function useMarkDose(dose: Dose): MarkActions {
    const { t, formatTime, joinParts } = useFormatter();
    return {
        confirmEarlyMark: async () =>
            !isEarly(dose, getNow()) ||
            confirmAction({
                title: t('medications.dose.earlyTitle'),
                message: t('medications.dose.earlyMessage', {
                    name: dose.name,
                    time: formatTime(dose.scheduledAt),
                }),
                confirmLabel: t('medications.dose.earlyConfirm'),
            }),
        async submitMark(details) {
            const mark = await saveDoseMark(dose, details);
            showToast(
                joinParts(dose.name, t(`medications.states.${details.state}`)),
                mark && {
                    label: t('common.undo'),
                    async onPress() {
                        await undoMark(dose, mark);
                        showToast(
                            joinParts(dose.name, t('medications.dose.undone')),
                        );
                    },
                },
            );
        },
    };
}
