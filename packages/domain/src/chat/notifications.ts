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

const QUESTION_TEXT: NotificationText = {
    en: { title: 'New message', body: 'Open the console to answer.' },
    he: { title: 'הודעה חדשה', body: 'שאלה ממתינה למענה.' },
    ar: { title: 'رسالة جديدة', body: 'هناك سؤال بانتظار الرد.' },
    ru: { title: 'Новое сообщение', body: 'Вопрос ждёт ответа.' },
};

export function getThreadPath(sessionId: string): string {
    return `/chat/${sessionId}`;
}

export function getConsoleThreadPath(sessionId: string): string {
    return `/console/${sessionId}`;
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

/** An unclaimed conversation notifies once and links to the queue; a claimed one notifies on every message. */
export function buildQuestionNotification(
    expertIds: string[],
    { id, sessionId }: ChatMessage,
    isClaimed: boolean,
): NotificationRequest {
    return {
        category: 'chatReply',
        deduplicationKey: `chatReply/${sessionId}/${isClaimed ? id : 'queue'}`,
        userIds: expertIds,
        path: isClaimed ? getConsoleThreadPath(sessionId) : '/console',
        text: QUESTION_TEXT,
    };
}
