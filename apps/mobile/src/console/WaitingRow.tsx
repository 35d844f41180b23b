import type { WaitingChat } from '@marva/domain/chat/chat-session';
import { countMinutesBetween } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { Button } from '../components/ui/Button';
import { ListRow } from '../components/ui/ListRow';
import { Pill } from '../components/ui/Pill';
import { LANGUAGE_NAMES } from '../i18n/translator';
import { useFormatter } from '../i18n/use-formatter';
import { TOPIC_APPEARANCES } from '../screens/chat/topics';
import { useNow } from '../stores/clock-store';

export function WaitingRow({
    chat,
    onClaim,
}: {
    chat: WaitingChat;
    onClaim(): Promise<void>;
}): ReactNode {
    const { t, joinParts } = useFormatter();
    const minuteCount = Math.max(
        0,
        Math.floor(countMinutesBetween(chat.openedAt, useNow())),
    );
    const hours = Math.floor(minuteCount / 60);
    const waitingKey =
        hours > 0 ? 'hours' : minuteCount > 0 ? 'minutes' : 'new';
    return (
        <ListRow
            {...TOPIC_APPEARANCES[chat.topic]}
            testID='waiting-row'
            title={t(`chat.topics.${chat.topic}`)}
            subtitle={joinParts(
                LANGUAGE_NAMES[chat.locale],
                chat.messageCount > 0
                    ? t('chat.console.messageCount', {
                          count: chat.messageCount,
                      })
                    : t('chat.console.noMessages'),
            )}
            trailing={
                <Button
                    isCompact
                    label={t('chat.console.claim')}
                    onPress={onClaim}
                />
            }
        >
            <Pill
                icon='time-outline'
                tone={hours > 0 ? 'warning' : 'neutral'}
                label={t(`chat.console.waiting.${waitingKey}`, {
                    hours,
                    minutes: minuteCount % 60,
                })}
            />
        </ListRow>
    );
}
