import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { copyText } from '../../components/ui/copy-text';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import {
    createSubscription,
    revokeSubscription,
    useSubscription,
} from '../../features/calendar/subscription';
import { useCircle } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { confirmAction } from '../../stores/feedback-store';

function LinkCard({ url }: { url: string }): ReactNode {
    const { t } = useFormatter();
    return (
        <Card>
            <AppText
                variant='caption'
                color='text'
                selectable
                isUserText
                testID='subscription-url'
            >
                {url}
            </AppText>
            <AppText variant='caption'>
                {t('calendar.subscription.instructions')}
            </AppText>
        </Card>
    );
}

function LinkActions({ url }: { url: string }): ReactNode {
    const { t } = useFormatter();
    return (
        <>
            <Button
                icon='copy-outline'
                label={t('calendar.subscription.copy')}
                onPress={() => copyText(t, url)}
            />
            {/* Android has no handler for webcal: links. */}
            {Platform.OS !== 'android' && (
                <Button
                    variant='outline'
                    icon='open-outline'
                    label={t('calendar.subscription.open')}
                    onPress={() =>
                        Linking.openURL(url.replace(/^https?:/, 'webcal:'))
                    }
                />
            )}
        </>
    );
}

export function SubscriptionSheet(): ReactNode {
    const { t } = useFormatter();
    const { id: circleId, patientName } = useCircle();
    const { data: subscription, error, refetch } = useSubscription(circleId);

    const revokeLink = async (): Promise<void> => {
        const isConfirmed = await confirmAction({
            title: t('calendar.subscription.revokeTitle'),
            message: t('calendar.subscription.revokeMessage'),
            confirmLabel: t('calendar.subscription.revoke'),
            isDestructive: true,
        });
        if (isConfirmed) await revokeSubscription(circleId);
    };

    return (
        <Sheet
            title={t('calendar.subscription.title')}
            subtitle={patientName}
            footer={
                subscription &&
                (subscription.url ? (
                    <LinkActions url={subscription.url} />
                ) : (
                    <Button
                        label={t('calendar.subscription.create')}
                        onPress={() => createSubscription(circleId)}
                    />
                ))
            }
        >
            <AppText color='secondary'>
                {t('calendar.subscription.message')}
            </AppText>
            <Banner
                tone='warning'
                icon='eye-outline'
                text={t('calendar.subscription.privacy')}
            />
            {!subscription &&
                (error ? (
                    <ErrorCard error={error} onRetry={refetch} />
                ) : (
                    <LoadingCard />
                ))}
            {subscription?.url ? (
                <>
                    <LinkCard url={subscription.url} />
                    <Button
                        variant='text'
                        tone='danger'
                        label={t('calendar.subscription.revoke')}
                        onPress={revokeLink}
                    />
                </>
            ) : null}
        </Sheet>
    );
}
