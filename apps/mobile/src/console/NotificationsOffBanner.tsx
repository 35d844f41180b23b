import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../components/ui/Banner';
import { useNotificationPermission } from '../features/notifications/permission';
import { openScreen } from '../navigation/actions';

export function NotificationsOffBanner(): ReactNode {
    const { t } = useTranslation();
    const permission = useNotificationPermission();
    if (!permission || permission === 'granted') return null;
    return (
        <Banner
            tone='warning'
            icon='notifications-off-outline'
            text={t('notifications.deviceOff')}
            action={{
                label: t('common.settings'),
                onPress: () => openScreen('NotificationSettings'),
            }}
        />
    );
}
