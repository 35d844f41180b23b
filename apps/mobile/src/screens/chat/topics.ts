import type { ChatTopic } from '@marva/domain/chat/chat-session';
import type { Appearance } from '../../components/ui/Icon';

export const TOPIC_APPEARANCES: Record<ChatTopic, Appearance> = {
    medical: { icon: 'medkit-outline', tone: 'blue' },
    nursing: { icon: 'bandage-outline', tone: 'rose' },
    legal: { icon: 'scale-balance', tone: 'violet' },
    labor: { icon: 'briefcase-outline', tone: 'warning' },
};
