import { listRelevantCategories } from '@marva/domain/notifications/preferences';
import { hasDoseReminders } from '@marva/domain/reminders/planner';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card, CARD_PADDING, ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { useSession } from '../../features/auth/queries';
import { useCircleListRefresh } from '../../features/circles/queries';
import {
    findEnablingStep,
    useNotificationPermission,
} from '../../features/notifications/permission';
import { useMutedCategories } from '../../features/notifications/preferences';
import {
    scheduleTestReminder,
    setDoseReminders,
    useDoseReminderChoices,
} from '../../features/notifications/reminders';
import { showToast } from '../../stores/feedback-store';

const DEVICE_KIND = Platform.OS === 'web' ? 'browser' : 'phone';

const styles = StyleSheet.create({
    permissionCard: { padding: 0, paddingVertical: 4, gap: 2 },
    permissionButton: { marginHorizontal: CARD_PADDING, marginBottom: 10 },
    switchRow: {
        minHeight: 60,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 10,
    },
});

function PermissionCard(): ReactNode {
    const { t } = useTranslation();
    const permission = useNotificationPermission();
    if (!permission) return null;
    const isGranted = permission === 'granted';
    const enableNotifications = findEnablingStep(permission);
    const sendTestReminder = async (): Promise<void> => {
        await scheduleTestReminder(
            t('notifications.test.title'),
            t('notifications.test.body'),
        );
        showToast(t('notifications.test.scheduled'));
    };
    return (
        <Card style={styles.permissionCard}>
            <ListRow
                icon={
                    isGranted
                        ? 'notifications-outline'
                        : 'notifications-off-outline'
                }
                tone={isGranted ? 'success' : 'warning'}
                title={t(
                    isGranted
                        ? 'notifications.deviceOn'
                        : 'notifications.deviceOff',
                )}
                subtitle={
                    isGranted || permission === 'blocked'
                        ? t(
                              `notifications.permission.${permission}.${DEVICE_KIND}`,
                          )
                        : t(`notifications.permission.${permission}`)
                }
            />
            {(isGranted || enableNotifications) && (
                <Button
                    isCompact
                    variant={isGranted ? 'outline' : 'filled'}
                    label={t(
                        isGranted
                            ? 'notifications.test.send'
                            : 'notifications.turnOn',
                    )}
                    style={styles.permissionButton}
                    onPress={enableNotifications ?? sendTestReminder}
                />
            )}
        </Card>
    );
}

function DoseReminderSection(): ReactNode {
    const { t } = useTranslation();
    const { user, circles } = useSession();
    const choices = useDoseReminderChoices(user.id);
    if (!choices || !circles?.length) return null;
    return (
        <Section title={t('notifications.doseReminders')}>
            <ListCard>
                {circles.map(({ id, patientName, role }) => (
                    <SwitchRow
                        key={id}
                        label={patientName}
                        hint={t('notifications.doseRemindersHint')}
                        value={hasDoseReminders(choices, id, role)}
                        onChange={(isEnabled) =>
                            setDoseReminders(user.id, id, isEnabled)
                        }
                        style={styles.switchRow}
                    />
                ))}
            </ListCard>
        </Section>
    );
}

export function NotificationSettingsScreen(): ReactNode {
    const { t } = useTranslation();
    useCircleListRefresh();
    const roles = useSession().circles?.map((circle) => circle.role) ?? [];
    const { mutedCategories, setCategoryEnabled } = useMutedCategories();
    return (
        <Screen title={t('notifications.settings')} syncBanners='none'>
            <PermissionCard />
            <DoseReminderSection />
            <Section title={t('notifications.tellMe')}>
                <ListCard>
                    {listRelevantCategories(roles).map((category) => (
                        <SwitchRow
                            key={category}
                            label={t(`notifications.categories.${category}`)}
                            hint={
                                category === 'missedDose'
                                    ? t('notifications.lateAlert')
                                    : undefined
                            }
                            value={!mutedCategories.includes(category)}
                            onChange={(isEnabled) =>
                                setCategoryEnabled(category, isEnabled)
                            }
                            style={styles.switchRow}
                        />
                    ))}
                </ListCard>
                <AppText variant='caption'>
                    {t('notifications.privacy')}
                </AppText>
            </Section>
        </Screen>
    );
}
