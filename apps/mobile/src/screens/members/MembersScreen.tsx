import { isLastAdmin } from '@marva/domain/members/rules';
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
import { leaveCircle } from '../../features/members/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { confirmAction } from '../../stores/feedback-store';

export function MembersMoreEntry(): ReactNode {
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

function LeaveCircleRow(): ReactNode {
    const { t } = useFormatter();
    const { id: circleId, patientName } = useCircle();
    const userId = useCurrentMember().id;
    const isBlocked = isLastAdmin(useMembers(), userId);
    const confirmLeaving = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t('members.leaveTitle', { name: patientName }),
            message: t('members.leaveMessage'),
            confirmLabel: t('members.leave'),
            isDestructive: true,
        });
        if (isConfirmed) await leaveCircle(circleId, userId);
    };
    return (
        <ListRow
            icon='exit-outline'
            tone='neutral'
            title={t('members.leave')}
            {...(isBlocked
                ? {
                      titleColor: 'caption',
                      subtitle: t('members.errors.last_admin'),
                  }
                : { onPress: confirmLeaving })}
        />
    );
}

export function MembersScreen(): ReactNode {
    const { t, joinParts } = useFormatter();
    const currentMember = useCurrentMember();
    const canManage = usePermission('circle.manage');
    return (
        <Screen
            title={t('members.title')}
            subtitle={useCircle().patientName}
            footer={
                canManage && (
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
                        onPress={
                            canManage
                                ? () => openScreen('Member', { userId: id })
                                : undefined
                        }
                    />
                ))}
            </ListCard>
            <ListCard>
                <LeaveCircleRow />
                {canManage && (
                    <ListRow
                        icon='trash-outline'
                        tone='danger'
                        title={t('members.deleteCircle')}
                        titleColor='danger'
                        onPress={() =>
                            openScreen('DeleteCircle', {
                                circleId: currentMember.circleId,
                            })
                        }
                    />
                )}
            </ListCard>
        </Screen>
    );
}
