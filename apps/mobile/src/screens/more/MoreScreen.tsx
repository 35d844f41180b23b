import { hasPermission } from '@marva/domain/permissions';
import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { Section } from '../../components/ui/Section';
import { useCurrentMember } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useAreas, type MoreGroup } from '../../navigation/area';

export function MoreScreen(): ReactNode {
    const { t, joinParts } = useFormatter();
    const { displayName, role } = useCurrentMember();
    const entries = useAreas()
        .flatMap((area) => area.moreEntries ?? [])
        .filter((entry) => hasPermission(role, entry.permission));
    const renderGroup = (group: MoreGroup): ReactNode[] =>
        entries
            .filter((entry) => entry.group === group)
            .map(({ component: Entry }, index) => <Entry key={index} />);
    return (
        <Screen
            title={t('common.more')}
            subtitle={joinParts(displayName, t(`circles.roles.${role}`))}
            actions={
                <IconButton
                    icon='settings-outline'
                    label={t('common.settings')}
                    onPress={() => openScreen('Settings')}
                />
            }
        >
            <ListCard>{renderGroup('circle')}</ListCard>
            {(['care', 'money'] as const).map(
                (group) =>
                    entries.some((entry) => entry.group === group) && (
                        <Section
                            key={group}
                            title={t(`common.moreGroups.${group}`)}
                        >
                            <ListCard>{renderGroup(group)}</ListCard>
                        </Section>
                    ),
            )}
            {renderGroup('help')}
        </Screen>
    );
}
