import type { MedicationLabel } from '@marva/domain/medications/records';
import type { ReactNode } from 'react';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill } from '../../components/ui/Pill';
import type { Dose } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { DosePill, MarkLines, openDose } from './DoseParts';

/** A dose in the history of one medication. It repeats the name and the dose text only where they differ from `currentLabel`. */
export function DoseHistoryRow({
    dose,
    currentLabel,
}: {
    dose: Dose;
    currentLabel: MedicationLabel;
}): ReactNode {
    const { joinParts, formatDateTime } = useFormatter();
    return (
        <ListRow
            testID='dose-history-row'
            title={formatDateTime(dose.scheduledAt)}
            subtitle={joinParts(
                dose.name !== currentLabel.name && dose.name,
                dose.doseText !== currentLabel.doseText && dose.doseText,
            )}
            trailing={<DosePill dose={dose} />}
            onPress={() => openDose(dose)}
        >
            <MarkLines dose={dose} />
            {dose.isPending && <PendingPill />}
        </ListRow>
    );
}
