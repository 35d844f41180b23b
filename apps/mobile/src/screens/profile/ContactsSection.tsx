import { MAX_CONTACT_COUNT, toDialUrl } from '@marva/domain/profile/contacts';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconButton } from '../../components/ui/IconButton';
import { IconTile } from '../../components/ui/IconTile';
import { ListRow } from '../../components/ui/ListRow';
import { MessageCard } from '../../components/ui/MessageCard';
import { Section } from '../../components/ui/Section';
import { useCircle, usePermission } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { showToast } from '../../stores/feedback-store';
import { useIsStackedLayout } from '../../styles/use-layout';

export function ContactsSection(): ReactNode {
    const { t, isolateLtr, joinParts } = useFormatter();
    const { contacts } = useCircle();
    const canEdit = usePermission('circle.manage');
    const isStacked = useIsStackedLayout();
    const addAction =
        canEdit && contacts.length < MAX_CONTACT_COUNT
            ? {
                  label: t('profile.addContact'),
                  onPress: () => openScreen('NewContact'),
              }
            : undefined;
    if (contacts.length === 0) {
        return (
            <MessageCard
                icon='call-outline'
                title={t('profile.noContacts')}
                message={t('profile.noContactsMessage')}
                actions={[addAction]}
            />
        );
    }
    return (
        <Section title={t('profile.contacts')} action={addAction}>
            <ListCard>
                {contacts.map(({ id, name, relation, phone }) => (
                    <ListRow
                        key={id}
                        testID='contact-row'
                        leading={
                            <View role='img' aria-label={t('profile.call')}>
                                {isStacked ? (
                                    <Icon name='call' size={16} color='brand' />
                                ) : (
                                    <IconTile icon='call' />
                                )}
                            </View>
                        }
                        title={name}
                        subtitle={joinParts(relation)}
                        onPress={() =>
                            Linking.openURL(toDialUrl(phone)).catch(() =>
                                showToast(
                                    t('profile.cannotCall', {
                                        phone: isolateLtr(phone),
                                    }),
                                ),
                            )
                        }
                        trailing={
                            canEdit && (
                                <IconButton
                                    isPlain
                                    icon='create-outline'
                                    label={t('profile.editNamedContact', {
                                        name,
                                    })}
                                    onPress={() =>
                                        openScreen('EditContact', { id })
                                    }
                                />
                            )
                        }
                    >
                        <AppText
                            variant={isStacked ? 'pill' : 'label'}
                            color='brand'
                        >
                            {isolateLtr(phone)}
                        </AppText>
                    </ListRow>
                ))}
            </ListCard>
        </Section>
    );
}
