import { isEarly } from '@marva/domain/medications/daily-doses';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { useConfirmAction } from '../../stores/feedback-store';

/** The returned function asks only if `dose` is more than two hours away. A mark or a move of `dose` cancels the question. */
export function useConfirmEarlyMark(
    dose: Dose | undefined,
): () => Promise<boolean> {
    const { t, formatTime } = useFormatter();
    const confirmAction = useConfirmAction(
        [dose?.id, dose?.scheduledAt, dose?.doseText, dose?.actedAt].join(),
    );
    return async () =>
        dose !== undefined &&
        (!isEarly(dose, getNow()) ||
            confirmAction({
                title: t('medications.dose.earlyTitle'),
                message: t('medications.dose.earlyMessage', {
                    name: dose.name,
                    time: formatTime(dose.scheduledAt),
                }),
                confirmLabel: t('medications.dose.earlyConfirm'),
            }));
}
