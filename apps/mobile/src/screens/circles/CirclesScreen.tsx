import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { Pill } from '../../components/ui/Pill';
import { useSession } from '../../features/auth/queries';
import { selectCircle } from '../../features/circles/mutations';
import { useCircleListRefresh } from '../../features/circles/queries';
import { goBack, openScreen } from '../../navigation/actions';
import { ChatMoreEntry } from '../chat/ChatMoreEntry';

export function CirclesScreen(): ReactNode {
    const { t } = useTranslation();
    const { user, circles, activeCircleId } = useSession();
    const { error, refetch } = useCircleListRefresh();
    return (
        <Screen
            title={t('circles.title')}
            subtitle={user.displayName}
            actions={
                !activeCircleId && (
                    <IconButton
                        icon='settings-outline'
                        label={t('common.settings')}
                        onPress={() => openScreen('Settings')}
                    />
                )
            }
        >
            {!circles &&
                (error ? (
                    <ErrorCard error={error} onRetry={refetch} />
                ) : (
                    <LoadingCard />
                ))}
            {circles?.length === 0 && (
                <MessageCard
                    icon='people-outline'
                    title={t('circles.emptyTitle')}
                    message={t('circles.emptyMessage')}
                />
            )}
            {circles && circles.length > 0 && (
                <ListCard>
                    {circles.map(({ id, patientName, role }) => (
                        <ListRow
                            key={id}
                            leading={
                                <Avatar
                                    name={patientName}
                                    size={44}
                                    tone='brand'
                                />
                            }
                            title={patientName}
                            subtitle={t('circles.ownRole', {
                                role: t(`circles.roles.${role}`),
                            })}
                            trailing={
                                id === activeCircleId ? (
                                    <Pill
                                        tone='brand'
                                        icon='checkmark'
                                        label={t('circles.current')}
                                    />
                                ) : undefined
                            }
                            onPress={() =>
                                id === activeCircleId
                                    ? goBack()
                                    : selectCircle(id)
                            }
                        />
                    ))}
                </ListCard>
            )}
            <Button
                variant={circles?.length ? 'outline' : 'filled'}
                icon='add'
                label={t('circles.create')}
                onPress={() => openScreen('CircleForm')}
            />
            <Button
                variant='outline'
                icon='key-outline'
                label={t('circles.joinWithCode')}
                onPress={() => openScreen('JoinCircle')}
            />
            {circles?.length === 0 && <ChatMoreEntry isHiddenWhenEmpty />}
        </Screen>
    );
}
