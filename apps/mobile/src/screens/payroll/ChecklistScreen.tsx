import type { CaregiverOrigin } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Screen } from '../../components/layout/Screen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { openLaborExpert } from './navigation';

const ITEM_TILES = {
    permit: { icon: 'document-text-outline', tone: 'blue' },
    medicalInsurance: { icon: 'shield-checkmark-outline', tone: 'success' },
    housing: { icon: 'home-outline', tone: 'rose' },
    deposit: { icon: 'wallet-outline', tone: 'brand' },
    terms: { icon: 'document-text-outline', tone: 'blue' },
    travel: { icon: 'bus-outline', tone: 'rose' },
    pension: { icon: 'wallet-outline', tone: 'brand' },
    liabilityInsurance: { icon: 'shield-checkmark-outline', tone: 'success' },
    restDay: { icon: 'moon-outline', tone: 'violet' },
    holidays: { icon: 'star-outline', tone: 'warning' },
    leave: { icon: 'sunny-outline', tone: 'info' },
    sickDays: { icon: 'thermometer-outline', tone: 'danger' },
    recuperation: { icon: 'gift-outline', tone: 'rose' },
    nationalInsurance: { icon: 'business-outline', tone: 'blue' },
} as const;

type ChecklistItem = keyof typeof ITEM_TILES;

const ITEMS_BY_GROUP: Record<CaregiverOrigin | 'everyone', ChecklistItem[]> = {
    foreign: ['permit', 'medicalInsurance', 'housing', 'deposit'],
    local: ['terms', 'travel', 'pension', 'liabilityInsurance'],
    everyone: [
        'restDay',
        'holidays',
        'leave',
        'sickDays',
        'recuperation',
        'nationalInsurance',
    ],
};

export function ChecklistScreen({
    params,
}: ScreenProps<'EmployerChecklist'>): ReactNode {
    const { t } = useFormatter();
    const caregiver = useRecord('caregiver', params.id);
    const title = t('payroll.checklist.title');
    if (!caregiver) return <MissingRecord title={title} />;
    return (
        <Screen
            title={title}
            subtitle={caregiver.name}
            footer={
                <Button
                    icon='chatbubbles-outline'
                    label={t('payroll.checklist.askExpert')}
                    onPress={openLaborExpert}
                />
            }
        >
            <Banner text={t('payroll.checklist.introduction')} />
            {([caregiver.origin, 'everyone'] as const).map((group) => (
                <Section
                    key={group}
                    title={t(`payroll.checklist.groups.${group}`)}
                >
                    <ListCard>
                        {ITEMS_BY_GROUP[group].map((item) => (
                            <ListRow
                                key={item}
                                {...ITEM_TILES[item]}
                                title={t(`payroll.checklist.titles.${item}`)}
                                subtitle={t(`payroll.checklist.hints.${item}`)}
                            />
                        ))}
                    </ListCard>
                </Section>
            ))}
        </Screen>
    );
}
