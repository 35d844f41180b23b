import type { Note } from '@marva/domain/notes/records';
import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../../components/ui/AppText';
import { UserParagraph } from '../../components/ui/UserParagraph';
import { useMemberNames } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** The text of `note`, and who edited it. */
export function NoteText({
    note,
    ...props
}: { note: Note } & AppTextProps): ReactNode {
    const { t, formatInlineTimestamp } = useFormatter();
    const getMemberName = useMemberNames();
    return (
        <>
            <UserParagraph {...props}>{note.text}</UserParagraph>
            {note.editedAt ? (
                <AppText variant='caption'>
                    {t('notes.edited', {
                        name: getMemberName(note.editedBy),
                        time: formatInlineTimestamp(note.editedAt),
                    })}
                </AppText>
            ) : null}
        </>
    );
}
