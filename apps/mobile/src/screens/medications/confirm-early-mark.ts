import { isEarly } from '@marva/domain/medications/daily-doses';
import type { Dose } from '../../features/medications/queries';
import type { Formatter } from '../../i18n/formatter';
import { getNow } from '../../lib/clock';
import { confirmAction } from '../../stores/feedback-store';

/** Asks only if `dose` is more than two hours away. */
export async function confirmEarlyMark(
    { t, formatTime }: Formatter,
    dose: Dose,
): Promise<boolean> {
    return (
        !isEarly(dose, getNow()) ||
        confirmAction({
            title: t('medications.dose.earlyTitle'),
            message: t('medications.dose.earlyMessage', {
                name: dose.name,
                time: formatTime(dose.scheduledAt),
            }),
            confirmLabel: t('medications.dose.earlyConfirm'),
        })
    );
}
