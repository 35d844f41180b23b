import { countUnreadMessages } from '@marva/domain/chat/chat-session';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { BrandCard } from '../../components/ui/BrandCard';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useOutboxEntries, useOwnChats } from '../../features/chat/queries';
import { openScreen } from '../../navigation/actions';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ palette }) => ({
    tile: {
        width: 40,
        height: 40,
        borderRadius: RADIUS.control,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: `${palette.onGradient}26`,
    },
}));

/** The "Ask an expert" card. With `isHiddenWhenEmpty`, it appears only for a user who has conversations. */
export function ChatMoreEntry({
    isHiddenWhenEmpty,
}: {
    isHiddenWhenEmpty?: boolean;
}): ReactNode {
    const { t } = useTranslation();
    const styles = useStyles();
    const chats = useOwnChats().data ?? [];
    const hasRefusedMessage = useOutboxEntries().some(
        ({ request, error }) => request.message && error,
    );
    const unreadCount = countUnreadMessages(chats);
    if (isHiddenWhenEmpty && chats.length === 0) return null;
    const statusText = hasRefusedMessage
        ? t('chat.messageNotSent')
        : unreadCount > 0 && t('chat.unreadCount', { count: unreadCount });
    return (
        <Touchable onPress={() => openScreen('Chat')}>
            <BrandCard>
                <Row gap={12}>
                    <View style={styles.tile}>
                        <Icon
                            name={
                                statusText
                                    ? 'chatbubbles'
                                    : 'chatbubbles-outline'
                            }
                            color='onGradient'
                        />
                    </View>
                    <Column gap={1} isFlexible>
                        <AppText variant='row' color='onGradient'>
                            {t('chat.title')}
                        </AppText>
                        <AppText
                            variant={statusText ? 'pill' : 'caption'}
                            color='onGradient'
                        >
                            {statusText || t('chat.entryHint')}
                        </AppText>
                    </Column>
                    <Icon name='chevron-forward' size={18} color='onGradient' />
                </Row>
            </BrandCard>
        </Touchable>
    );
}
