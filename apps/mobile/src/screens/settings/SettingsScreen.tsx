import { useState, type ReactNode } from 'react';
import { version } from '../../../package.json';
import { Field } from '../../components/form/Field';
import { Screen } from '../../components/layout/Screen';
import { Avatar } from '../../components/ui/Avatar';
import { Card, ListCard } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { LanguagePicker } from '../../components/ui/LanguagePicker';
import { ListRow } from '../../components/ui/ListRow';
import { updateUser } from '../../features/auth/account';
import { useSession } from '../../features/auth/queries';
import { useUnsentCount } from '../../features/settings/unsent-items';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { changeLocale } from '../../stores/locale-store';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { SignOutDialog } from './SignOutDialog';

/** Saturday, Sunday and Monday. */
const WEEK_STARTS = [6, 0, 1];

function WeekStartField(): ReactNode {
    const { t, formatWeekday } = useFormatter();
    const { user } = useSession();
    const [unconfirmedValue, setUnconfirmedValue] = useState<number>();
    const isNarrow = useIsNarrowLayout();
    const label = t('settings.weekStart');
    return (
        <Field label={label}>
            <ChoiceGroup
                label={label}
                columnCount={3}
                choices={WEEK_STARTS.map((value) => ({
                    value,
                    label: formatWeekday(value, isNarrow ? 'short' : 'long'),
                    accessibilityLabel: formatWeekday(value),
                }))}
                selectedValues={[unconfirmedValue ?? user.weekStart]}
                onSelect={(weekStart) => {
                    setUnconfirmedValue(weekStart);
                    return updateUser({ weekStart }).finally(() =>
                        setUnconfirmedValue(undefined),
                    );
                }}
            />
        </Field>
    );
}

export function SettingsScreen(): ReactNode {
    const { t, locale } = useFormatter();
    const { displayName } = useSession().user;
    const unsentCount = useUnsentCount();
    const [isSigningOut, setIsSigningOut] = useState(false);
    return (
        <Screen title={t('common.settings')}>
            <ListCard>
                <ListRow
                    leading={<Avatar name={displayName} size={40} />}
                    title={displayName}
                    subtitle={t('settings.changeName')}
                    onPress={() => openScreen('DisplayName')}
                />
            </ListCard>
            <Card>
                <Field label={t('common.language')}>
                    <LanguagePicker value={locale} onChange={changeLocale} />
                </Field>
                <WeekStartField />
            </Card>
            <ListCard>
                <ListRow
                    icon='notifications-outline'
                    tone='warning'
                    title={t('settings.notifications')}
                    subtitle={t('settings.notificationsHint')}
                    onPress={() => openScreen('NotificationSettings')}
                />
                <ListRow
                    icon='sync-outline'
                    tone='info'
                    title={t('sync.title')}
                    subtitle={
                        unsentCount > 0
                            ? t('settings.unsentCount', { count: unsentCount })
                            : t('sync.allSaved')
                    }
                    onPress={() => openScreen('SyncStatus')}
                />
                <ListRow
                    icon='leaf-outline'
                    title={t('settings.about')}
                    subtitle={t('settings.version', { version })}
                    onPress={() => openScreen('About')}
                />
            </ListCard>
            <ListCard>
                <ListRow
                    icon='log-out-outline'
                    tone='neutral'
                    title={t('settings.signOut')}
                    onPress={() => setIsSigningOut(true)}
                />
                <ListRow
                    icon='trash-outline'
                    tone='danger'
                    title={t('settings.deleteAccount')}
                    titleColor='danger'
                    onPress={() => openScreen('DeleteAccount')}
                />
            </ListCard>
            {isSigningOut && (
                <SignOutDialog onDismiss={() => setIsSigningOut(false)} />
            )}
        </Screen>
    );
}
