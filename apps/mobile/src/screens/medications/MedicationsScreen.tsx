import { groupBy } from '@marva/domain/collections';
import { getMedicationStatus } from '@marva/domain/medications/schedule';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { PendingPill } from '../../components/ui/Pill';
import { Section } from '../../components/ui/Section';
import { useSession } from '../../features/auth/queries';
import {
    useCircle,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import {
    formatInactiveStatus,
    formatSchedule,
} from '../../features/medications/format';
import {
    useMedications,
    type Medication,
} from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { getMedicationTone } from './dose-appearances';
import { StatusButton } from './StatusButton';

function MedicationRow({ medication }: { medication: Medication }): ReactNode {
    const formatter = useFormatter();
    const { weekStart } = useSession().user;
    const inactiveStatus = formatInactiveStatus(
        formatter,
        medication,
        useMemberNames(),
    );
    return (
        <ListRow
            testID='medication-row'
            icon='pill'
            tone={getMedicationTone(medication, formatter.today)}
            title={medication.name}
            subtitle={formatter.joinParts(medication.doseText)}
            onPress={() => openScreen('Medication', { id: medication.id })}
        >
            <AppText variant='caption'>
                {inactiveStatus ??
                    formatSchedule(formatter, medication, weekStart)}
            </AppText>
            {medication.isPending && <PendingPill />}
        </ListRow>
    );
}

export function MedicationsScreen(): ReactNode {
    const { t, today } = useFormatter();
    const canEdit = usePermission('routines.edit');
    const medications = useMedications();
    const groups = groupBy(medications, (medication) => {
        const status = getMedicationStatus(medication, today);
        return status === 'active' || status === 'paused' ? status : 'past';
    });
    const addAction = canEdit && {
        label: t('medications.add'),
        onPress: () => openScreen('NewMedication'),
    };
    return (
        <Screen
            title={t('medications.title')}
            hasTimes
            subtitle={useCircle().patientName}
            addAction={medications.length > 0 && addAction}
        >
            {medications.length === 0 && (
                <MessageCard
                    icon='pill'
                    tone='warning'
                    title={t('medications.emptyTitle')}
                    message={t(
                        canEdit
                            ? 'medications.emptyMessage'
                            : 'medications.emptyReadOnly',
                    )}
                    actions={[addAction]}
                />
            )}
            {(['active', 'paused', 'past'] as const).map((name) => {
                const group = groups.get(name);
                return (
                    group && (
                        <Section
                            key={name}
                            title={t(`medications.groups.${name}`)}
                            testID={`${name}-medications`}
                        >
                            <ListCard>
                                {group.map((medication) => (
                                    <MedicationRow
                                        key={medication.id}
                                        medication={medication}
                                    />
                                ))}
                            </ListCard>
                            {canEdit && name !== 'past' && group.length > 1 && (
                                <StatusButton
                                    medications={group}
                                    status={
                                        name === 'active' ? 'paused' : 'active'
                                    }
                                    label={t(
                                        name === 'active'
                                            ? 'medications.pauseAll'
                                            : 'medications.resumeAll',
                                    )}
                                />
                            )}
                        </Section>
                    )
                );
            })}
        </Screen>
    );
}

export function MedicationsMoreEntry(): ReactNode {
    const { t, today } = useFormatter();
    const count = useMedications().filter(
        (medication) => getMedicationStatus(medication, today) === 'active',
    ).length;
    return (
        <ListRow
            icon='pill'
            tone='warning'
            title={t('medications.title')}
            subtitle={
                count > 0
                    ? t('medications.activeCount', { count })
                    : t('medications.noneActive')
            }
            onPress={() => openScreen('Medications')}
        />
    );
}
