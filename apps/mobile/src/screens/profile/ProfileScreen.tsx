import type { ReactNode } from 'react';
import { Screen } from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Card, ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { useCircle, usePermission } from '../../features/circles/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';
import { ContactsSection } from './ContactsSection';

/** Empty `text` reads as unknown, never as "none". */
function ProfileText({ text }: { text: string }): ReactNode {
    const { t } = useFormatter();
    return (
        <AppText color={text ? 'text' : 'caption'} selectable isUserText>
            {text || t('profile.notEntered')}
        </AppText>
    );
}

export function ProfileScreen(): ReactNode {
    const { t, formatTimezone } = useFormatter();
    const { id, patientName, birthYear, allergies, conditions, timezone } =
        useCircle();
    const isPending = useRecord('circle', id)?.isPending;
    const canEdit = usePermission('circle.manage');
    const now = useNow();
    return (
        <Screen
            title={t('profile.title')}
            actions={
                canEdit && (
                    <IconButton
                        icon='create-outline'
                        label={t('profile.edit')}
                        onPress={() => openScreen('EditProfile')}
                    />
                )
            }
        >
            <Card>
                <Row gap={12}>
                    <Avatar name={patientName} size={48} tone='brand' />
                    <Column
                        gap={0}
                        isFlexible
                        style={{ alignItems: 'flex-start' }}
                    >
                        <AppText variant='headline' isUserText>
                            {patientName}
                        </AppText>
                        {birthYear !== null && (
                            <AppText variant='caption'>
                                {t('profile.born', { year: birthYear })}
                            </AppText>
                        )}
                        {isPending && <PendingPill />}
                    </Column>
                </Row>
            </Card>
            <ListCard>
                <ListRow
                    icon='warning-outline'
                    tone={allergies ? 'danger' : 'neutral'}
                    title={t('profile.allergies')}
                >
                    <ProfileText text={allergies} />
                </ListRow>
                <ListRow
                    icon='medkit-outline'
                    tone='blue'
                    title={t('circles.conditions')}
                >
                    <ProfileText text={conditions} />
                </ListRow>
                <ListRow
                    icon='globe-outline'
                    tone='info'
                    title={t('circles.timezone')}
                >
                    <ProfileText text={formatTimezone(timezone, now)} />
                </ListRow>
            </ListCard>
            <ContactsSection />
        </Screen>
    );
}

export function ProfileMoreEntry(): ReactNode {
    const { t } = useFormatter();
    const { patientName } = useCircle();
    return (
        <ListRow
            leading={<Avatar name={patientName} size={40} tone='brand' />}
            title={patientName}
            subtitle={t('profile.entryHint')}
            onPress={() => openScreen('Profile')}
        />
    );
}
