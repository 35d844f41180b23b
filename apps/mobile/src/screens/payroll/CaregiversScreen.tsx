import { sortBy } from '@marva/domain/collections';
import { isAwaitingApproval } from '@marva/domain/payroll/work-time';
import { getMonth } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { CARD_PADDING, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Column } from '../../components/ui/Stack';
import { useCircle } from '../../features/circles/queries';
import { formatBaseRate } from '../../features/payroll/format';
import {
    useCaregivers,
    useMonthToPay,
    useShifts,
} from '../../features/payroll/queries';
import type { ViewRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { DocumentBanners, UnlinkedAccountBanner } from './CaregiverBanners';

function CaregiverCard({
    caregiver,
}: {
    caregiver: ViewRecord<'caregiver'>;
}): ReactNode {
    const formatter = useFormatter();
    const { t, timezone, joinParts } = formatter;
    const { id, name, active } = caregiver;
    const shifts = useShifts(id);
    const awaitingShifts = sortBy(
        shifts.filter(isAwaitingApproval),
        (shift) => shift.start,
    );
    const reviewMonth =
        awaitingShifts[0] &&
        getMonth(toLocalDate(awaitingShifts[0].start, timezone));
    const month = useMonthToPay(caregiver);
    return (
        <ListCard testID='caregiver-card'>
            <ListRow
                leading={
                    <Avatar
                        name={name}
                        size={44}
                        tone={active ? undefined : 'neutral'}
                    />
                }
                title={name}
                subtitle={joinParts(
                    t(`payroll.origins.${caregiver.origin}`),
                    formatBaseRate(formatter, caregiver),
                )}
                onPress={() => openScreen('Caregiver', { id })}
            >
                {!active && (
                    <Pill
                        icon='archive-outline'
                        label={t('payroll.caregivers.inactive')}
                    />
                )}
                {shifts.some((shift) => !shift.end) && (
                    <Pill
                        icon='play'
                        tone='brand'
                        label={t('payroll.states.running')}
                    />
                )}
                {caregiver.isPending && <PendingPill />}
            </ListRow>
            {active && (
                <Column
                    gap={8}
                    style={{ padding: CARD_PADDING, paddingBottom: 6 }}
                >
                    <UnlinkedAccountBanner caregiver={caregiver} />
                    <DocumentBanners caregiver={caregiver} />
                    {reviewMonth && (
                        <Banner
                            icon='time-outline'
                            text={t('payroll.hours.awaiting', {
                                count: awaitingShifts.length,
                            })}
                            action={{
                                label: t('payroll.hours.review'),
                                onPress: () =>
                                    openScreen('Caregiver', {
                                        id,
                                        month: reviewMonth,
                                    }),
                            }}
                        />
                    )}
                    <Button
                        isCompact
                        icon='calculator-outline'
                        label={joinParts(
                            t('payroll.payslip.title'),
                            formatter.formatMonthName(month),
                        )}
                        onPress={() => openScreen('Payroll', { id, month })}
                    />
                    <Button
                        variant='text'
                        icon='list-outline'
                        label={t('payroll.checklist.title')}
                        onPress={() => openScreen('EmployerChecklist', { id })}
                    />
                </Column>
            )}
        </ListCard>
    );
}

export function CaregiversScreen(): ReactNode {
    const { t } = useFormatter();
    const caregivers = useCaregivers();
    const addAction = {
        label: t('payroll.caregivers.add'),
        onPress: () => openScreen('NewCaregiver'),
    };
    return (
        <Screen
            title={t('payroll.caregivers.title')}
            subtitle={useCircle().patientName}
            actions={
                caregivers.length > 0 && (
                    <IconButton icon='person-add-outline' {...addAction} />
                )
            }
        >
            {caregivers.length === 0 && (
                <MessageCard
                    icon='people-outline'
                    title={t('payroll.caregivers.emptyTitle')}
                    message={t('payroll.caregivers.emptyMessage')}
                    actions={[addAction]}
                />
            )}
            {caregivers.map((caregiver) => (
                <CaregiverCard key={caregiver.id} caregiver={caregiver} />
            ))}
        </Screen>
    );
}
