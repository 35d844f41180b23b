import type {
    NotificationRequest,
    NotificationText,
} from '../notifications/notification';
import type { ChatMessage } from './messages';

const REPLY_TEXT: NotificationText = {
    en: {
        title: 'The expert replied',
        body: 'Open the conversation to read the answer.',
    },
    he: { title: 'התקבלה תשובה לשאלה שלך', body: 'התשובה מחכה בשיחת הייעוץ.' },
    ar: {
        title: 'وصل ردّ على سؤالك',
        body: 'الردّ بانتظارك في محادثة الاستشارة.',
    },
    ru: {
        title: 'Ответ эксперта',
        body: 'Откройте консультацию, чтобы прочитать ответ.',
    },
};

export function getThreadPath(sessionId: string): string {
    return `/chat/${sessionId}`;
}

export function buildReplyNotification(
    askerId: string,
    { id, sessionId }: ChatMessage,
): NotificationRequest {
    return {
        category: 'chatReply',
        deduplicationKey: `chatReply/${sessionId}/${id}`,
        userIds: [askerId],
        path: getThreadPath(sessionId),
        text: REPLY_TEXT,
    };
}
