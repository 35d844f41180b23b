import { isAwaitingApproval } from '@marva/domain/payroll/work-time';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { usePermission } from '../../features/circles/queries';
import {
    useCaregiverProfile,
    useCaregiverProfiles,
} from '../../features/payroll/queries';
import { useRecords } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useMonthParameter } from '../../navigation/parameters';
import { HoursList } from './HoursList';
import { LeaveTab } from './LeaveTab';

/** A caregiver's own tabs. An admin has them on the caregiver's screen. */
const TABS = ['shifts', 'leave'] as const;

export function HoursMoreEntry(): ReactNode {
    const { t } = useFormatter();
    const count = useRecords('shift').filter(isAwaitingApproval).length;
    return (
        <ListRow
            icon='time-outline'
            tone='blue'
            title={t('payroll.tabs.hours')}
            subtitle={
                count > 0
                    ? t('payroll.hours.awaiting', { count })
                    : t('payroll.hours.entryHint')
            }
            onPress={() => openScreen('Hours')}
        />
    );
}

export function HoursScreen({ params }: ScreenProps<'Hours'>): ReactNode {
    const { t } = useFormatter();
    const month = useMonthParameter(params);
    const isAdmin = usePermission('payroll.manage');
    const profiles = useCaregiverProfiles();
    const profile = useCaregiverProfile(params?.caregiverId) ?? profiles[0];
    if (!profile) {
        return (
            <Screen title={t('payroll.tabs.hours')} hasTimes>
                <MessageCard
                    icon='time-outline'
                    title={t(
                        isAdmin
                            ? 'payroll.caregivers.emptyTitle'
                            : 'payroll.hours.unlinkedTitle',
                    )}
                    message={t(
                        isAdmin
                            ? 'payroll.caregivers.emptyMessage'
                            : 'payroll.hours.unlinkedMessage',
                    )}
                    actions={[
                        isAdmin && {
                            label: t('payroll.caregivers.add'),
                            onPress: () => openScreen('NewCaregiver'),
                        },
                    ]}
                />
            </Screen>
        );
    }

    const tab = !isAdmin && params?.tab === 'leave' ? 'leave' : 'shifts';
    const choices = profiles
        .filter((item) => item.active || item === profile)
        .map(({ id, name }) => ({ value: id, label: name }));
    return (
        <Screen
            title={t('payroll.tabs.hours')}
            hasTimes
            subtitle={profile.name}
            toolbar={
                !isAdmin && (
                    <SegmentedControl
                        choices={TABS.map((value) => ({
                            value,
                            label: t(`payroll.tabs.${value}`),
                        }))}
                        value={tab}
                        onChange={(value) =>
                            openScreen('Hours', { ...params, tab: value })
                        }
                    />
                )
            }
            hasOwnScroll={tab === 'shifts'}
        >
            {tab === 'leave' ? (
                <LeaveTab profile={profile} />
            ) : (
                <HoursList
                    profile={profile}
                    header={
                        choices.length > 1 && (
                            <ChoiceGroup
                                label={t('payroll.caregivers.title')}
                                choices={choices}
                                selectedValues={[profile.id]}
                                onSelect={(caregiverId) =>
                                    openScreen('Hours', {
                                        ...params,
                                        caregiverId,
                                    })
                                }
                            />
                        )
                    }
                    month={month}
                    onMonthChange={(value) =>
                        openScreen('Hours', { ...params, month: value })
                    }
                />
            )}
        </Screen>
    );
}
