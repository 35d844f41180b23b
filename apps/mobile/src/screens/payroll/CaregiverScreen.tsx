import type { ReactNode } from 'react';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Screen } from '../../components/layout/Screen';
import { IconButton } from '../../components/ui/IconButton';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { formatBaseRate } from '../../features/payroll/format';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useMonthParameter } from '../../navigation/parameters';
import { useLeaveOnDeletion } from '../../navigation/use-leave-on-deletion';
import { DocumentBanners } from './CaregiverBanners';
import { HoursList } from './HoursList';
import { LeaveTab } from './LeaveTab';
import { openCaregivers } from './navigation';
import { PayslipsTab } from './PayslipsTab';

const TABS = ['hours', 'leave', 'payslips'] as const;

export function CaregiverScreen({
    params,
}: ScreenProps<'Caregiver'>): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const month = useMonthParameter(params);
    const caregiver = useRecord('caregiver', params.id);
    useLeaveOnDeletion(caregiver, openCaregivers);
    if (!caregiver)
        return <MissingRecord title={t('payroll.caregivers.title')} />;

    const tab = TABS.find((value) => value === params.tab) ?? 'hours';
    return (
        <Screen
            title={caregiver.name}
            hasTimes
            subtitle={formatBaseRate(formatter, caregiver)}
            actions={
                <IconButton
                    icon='create-outline'
                    label={t('payroll.caregivers.edit')}
                    onPress={() =>
                        openScreen('EditCaregiver', { id: caregiver.id })
                    }
                />
            }
            toolbar={
                <SegmentedControl
                    choices={TABS.map((value) => ({
                        value,
                        label: t(`payroll.tabs.${value}`),
                    }))}
                    value={tab}
                    onChange={(value) =>
                        openScreen('Caregiver', { ...params, tab: value })
                    }
                />
            }
            hasOwnScroll={tab === 'hours'}
        >
            {tab === 'hours' && (
                <HoursList
                    profile={caregiver}
                    header={<DocumentBanners caregiver={caregiver} />}
                    month={month}
                    onMonthChange={(value) =>
                        openScreen('Caregiver', { ...params, month: value })
                    }
                />
            )}
            {tab === 'leave' && (
                <LeaveTab profile={caregiver} caregiver={caregiver} />
            )}
            {tab === 'payslips' && <PayslipsTab caregiver={caregiver} />}
        </Screen>
    );
}
