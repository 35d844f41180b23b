import type { ChatTopic } from '@marva/domain/chat/chat-session';
import type { IconName } from '../../components/ui/Icon';
import type { Tone } from '../../styles/theme';

export const TOPIC_STYLES: Record<ChatTopic, { icon: IconName; tone: Tone }> = {
    medical: { icon: 'medkit-outline', tone: 'blue' },
    nursing: { icon: 'bandage-outline', tone: 'rose' },
    legal: { icon: 'scale-balance', tone: 'violet' },
    labor: { icon: 'briefcase-outline', tone: 'warning' },
};
