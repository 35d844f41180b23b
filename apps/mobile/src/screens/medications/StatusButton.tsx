import type { MedicationStatus } from '@marva/domain/medications/records';
import type { ReactNode } from 'react';
import { Button } from '../../components/ui/Button';
import type { IconName } from '../../components/ui/Icon';
import { saveMedicationStatus } from '../../features/medications/mutations';
import type { Medication } from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useConfirmAction } from '../../stores/feedback-store';

const STATUS_ICONS: Record<MedicationStatus, IconName> = {
    active: 'play-circle-outline',
    paused: 'pause-circle-outline',
    stopped: 'stop-circle-outline',
};

/** Pauses, stops or resumes `medications` after a confirmation that names them. */
export function StatusButton({
    medications,
    status,
    label,
}: {
    medications: Medication[];
    status: MedicationStatus;
    label?: string;
}): ReactNode {
    const { t, joinParts } = useFormatter();
    const actionLabel = t(`medications.setStatus.${status}.action`);
    const confirmAction = useConfirmAction(
        [status, ...medications.map(({ id }) => id)].join(),
    );
    const changeStatus = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t(`medications.setStatus.${status}.title`),
            message: `${joinParts(...medications.map(({ name }) => name))}\n\n${t(`medications.setStatus.${status}.message`)}`,
            confirmLabel: actionLabel,
            isDestructive: status === 'stopped',
        });
        if (!isConfirmed) return;
        for (const medication of medications)
            await saveMedicationStatus(medication, status);
    };
    return (
        <Button
            label={label ?? actionLabel}
            icon={STATUS_ICONS[status]}
            variant='outline'
            tone={status === 'stopped' ? 'danger' : 'text'}
            isCompact
            style={{ flexGrow: 1, minWidth: '48%' }}
            onPress={changeStatus}
        />
    );
}
