import type { ReactNode } from 'react';
import { MessageCard } from '../../components/ui/MessageCard';
import { usePermission } from '../../features/circles/queries';
import { useRecords } from '../../features/sync/queries';
import { useHasTasks } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';

/** The empty state of a circle that has no medication and no task. */
export function FirstStepsCard(): ReactNode {
    const { t } = useFormatter();
    const canEdit = usePermission('routines.edit');
    const hasMedications = useRecords('medication').length > 0;
    const hasTasks = useHasTasks();
    if (hasMedications || hasTasks) return null;
    return (
        <MessageCard
            icon='sunny-outline'
            title={t(canEdit ? 'today.emptyTitle' : 'today.emptyReadOnlyTitle')}
            message={t(
                canEdit ? 'today.emptyMessage' : 'today.emptyReadOnlyMessage',
            )}
            actions={[
                canEdit && {
                    label: t('medications.add'),
                    onPress: () => openScreen('NewMedication'),
                },
                canEdit && {
                    label: t('today.addTask'),
                    onPress: () => openScreen('NewRoutine'),
                },
            ]}
        />
    );
}
