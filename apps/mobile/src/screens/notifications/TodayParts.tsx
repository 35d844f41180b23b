import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { IconButton } from '../../components/ui/IconButton';
import { useInbox } from '../../features/notifications/inbox';
import {
    findEnablingStep,
    useNotificationPermission,
} from '../../features/notifications/permission';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const MAX_BADGE_COUNT = 99;

const useStyles = createThemedStyles(({ tones }) => ({
    badge: {
        position: 'absolute',
        top: -6,
        end: -6,
        minWidth: 20,
        height: 20,
        paddingHorizontal: 5,
        borderRadius: RADIUS.pill,
        justifyContent: 'center',
        backgroundColor: tones.danger.color,
    },
}));

export function InboxButton(): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const unreadCount = useInbox().data?.pages[0]?.unreadCount ?? 0;
    return (
        <IconButton
            icon='notifications-outline'
            label={
                unreadCount > 0
                    ? t('notifications.titleWithUnread', { total: unreadCount })
                    : t('notifications.title')
            }
            onPress={() => openScreen('Inbox')}
        >
            {unreadCount > 0 && (
                <View style={styles.badge}>
                    <AppText
                        variant='small'
                        color='onFill'
                        maxFontScale={1}
                        isCentered
                    >
                        {Math.min(unreadCount, MAX_BADGE_COUNT)}
                    </AppText>
                </View>
            )}
        </IconButton>
    );
}

export function RemindersOffBanner(): ReactNode {
    const { t } = useFormatter();
    const permission = useNotificationPermission();
    if (!permission || permission === 'granted') return null;
    const enableNotifications = findEnablingStep(permission);
    return (
        <Banner
            tone='warning'
            icon='notifications-off-outline'
            text={t('notifications.remindersOff')}
            action={
                enableNotifications
                    ? {
                          label: t('notifications.turnOn'),
                          onPress: enableNotifications,
                      }
                    : {
                          label: t('notifications.details'),
                          onPress: () => openScreen('NotificationSettings'),
                      }
            }
        />
    );
}
