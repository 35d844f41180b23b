import type { CircleSummary } from '@marva/domain/circles/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useSession } from '../../features/auth/queries';
import { selectCircle } from '../../features/circles/mutations';
import { useLastAdminCircles } from '../../features/members/queries';
import { deleteAccount } from '../../features/settings/mutations';
import { useUnsentCount } from '../../features/settings/unsent-items';
import { openScreen } from '../../navigation/actions';
import { confirmAction, showToast } from '../../stores/feedback-store';

function LastAdminCard({
    circle: { id, patientName },
}: {
    circle: CircleSummary;
}): ReactNode {
    const { t } = useTranslation();
    const { activeCircleId } = useSession();
    return (
        <Card>
            <AppText variant='title' isUserText>
                {patientName}
            </AppText>
            <Banner tone='warning' text={t('settings.lastAdmin')} />
            <Button
                isCompact
                label={t('settings.chooseAdmin')}
                onPress={() =>
                    id === activeCircleId
                        ? openScreen('Members')
                        : selectCircle(id).then(() =>
                              showToast(t('members.errors.last_admin'), {
                                  label: t('members.title'),
                                  onPress: () => openScreen('Members'),
                              }),
                          )
                }
            />
            <Button
                isCompact
                variant='outline'
                tone='danger'
                label={t('members.deleteCircle')}
                onPress={() => openScreen('DeleteCircle', { circleId: id })}
            />
        </Card>
    );
}

export function DeleteAccountScreen(): ReactNode {
    const { t } = useTranslation();
    const blockingCircles = useLastAdminCircles();
    const unsentCount = useUnsentCount();
    const confirmDeletion = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t('settings.deleteTitle'),
            message: t('settings.deleteMessage'),
            confirmLabel: t('settings.deletePermanently'),
            isDestructive: true,
        });
        if (!isConfirmed) return;
        await deleteAccount();
        showToast(t('settings.accountDeleted'));
    };
    return (
        <Screen
            title={t('settings.deleteAccount')}
            subtitle={useSession().user.displayName}
            footer={
                <Button
                    tone='danger'
                    label={t('settings.deleteMyAccount')}
                    disabled={blockingCircles.length > 0}
                    onPress={confirmDeletion}
                />
            }
        >
            {blockingCircles.map((circle) => (
                <LastAdminCard key={circle.id} circle={circle} />
            ))}
            <ListCard>
                <ListRow
                    icon='trash-outline'
                    tone='danger'
                    title={t('settings.deletedTitle')}
                    subtitle={t('settings.deletedItems')}
                />
                <ListRow
                    icon='document-text-outline'
                    tone='neutral'
                    title={t('settings.retainedTitle')}
                    subtitle={t('settings.retainedItems')}
                />
            </ListCard>
            {unsentCount > 0 && (
                <Banner
                    tone='warning'
                    icon='cloud-upload-outline'
                    text={`${t('settings.unsentCount', { count: unsentCount })}. ${t('settings.unsentLost')}`}
                />
            )}
        </Screen>
    );
}
