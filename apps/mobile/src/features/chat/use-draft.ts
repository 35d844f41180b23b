import { useEffect, useState } from 'react';
import { useSession } from '../auth/queries';
import {
    DRAFT_PREFIX,
    readStoredCopy,
    writeStoredCopy,
} from '../sync/stored-copies';

/** The unsent text of a conversation; it survives leaving the screen and restarting the app. */
export function useDraft(sessionId: string): [string, (text: string) => void] {
    const userId = useSession().user.id;
    const name = DRAFT_PREFIX + sessionId;
    const [draft, setDraft] = useState<string | null>(null);
    useEffect(() => {
        void readStoredCopy<string>(userId, name).then((storedText) =>
            setDraft((text) => text ?? storedText),
        );
    }, [userId, name]);
    return [
        draft ?? '',
        (text) => {
            setDraft(text);
            writeStoredCopy(userId, name, text || null);
        },
    ];
}
