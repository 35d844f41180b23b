import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import {
    useCircle,
    useCurrentMember,
    useMembers,
    usePermission,
} from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';

export function MembersEntry(): ReactNode {
    const { t } = useFormatter();
    return (
        <ListRow
            icon='people-outline'
            tone='violet'
            title={t('members.title')}
            subtitle={t('members.count', { count: useMembers().length })}
            onPress={() => openScreen('Members')}
        />
    );
}

export function MembersScreen(): ReactNode {
    const { t, joinParts } = useFormatter();
    const currentMember = useCurrentMember();
    const canInvite = usePermission('circle.manage');
    return (
        <Screen
            title={t('members.title')}
            subtitle={useCircle().patientName}
            footer={
                canInvite && (
                    <Button
                        icon='person-add-outline'
                        label={t('members.invite')}
                        onPress={() => openScreen('Invite')}
                    />
                )
            }
        >
            <ListCard>
                {useMembers().map(({ id, displayName, role }) => (
                    <ListRow
                        key={id}
                        leading={<Avatar name={displayName} size={40} />}
                        title={displayName}
                        subtitle={joinParts(
                            t(`circles.roles.${role}`),
                            id === currentMember.id && t('members.you'),
                        )}
                    />
                ))}
            </ListCard>
        </Screen>
    );
}
