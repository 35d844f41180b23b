import { addNote, getDefaultNoteKind } from '@marva/domain/notes/mutations';
import { NOTE_KINDS, type Note } from '@marva/domain/notes/records';
import { isOwnerOrPermitted } from '@marva/domain/permissions';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { IconButton } from '../../components/ui/IconButton';
import { Column, Row } from '../../components/ui/Stack';
import {
    useCircle,
    useCurrentMember,
    useMemberNames,
} from '../../features/circles/queries';
import { deleteNote, saveNote } from '../../features/notes/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { NoteText } from './NoteText';

const TEXT_AREA_STYLE = { minHeight: 150 };

function NoteForm({ note }: { note?: Note }): ReactNode {
    const { t } = useFormatter();
    const { role } = useCurrentMember();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: {
            kind: note?.kind ?? getDefaultNoteKind(role),
            text: note?.text ?? '',
        },
        schema: addNote.schema,
        buildInput: (values) => ({ id: note?.id ?? newId, ...values }),
        onSubmit: (input) => saveNote(input, note),
    });
    return (
        <FormSheet
            form={form}
            title={t(note ? 'notes.edit' : 'notes.new')}
            subtitle={useCircle().patientName}
            deleteAction={
                note && {
                    label: t('notes.delete'),
                    onPress: () => deleteNote(note.id, t('notes.deleted')),
                }
            }
        >
            <ChoiceField
                control={form.control}
                name='kind'
                label={t('notes.kind')}
                columnCount={2}
                choices={NOTE_KINDS.map((value) => ({
                    value,
                    label: t(`notes.kinds.${value}`),
                }))}
            />
            <TextField
                control={form.control}
                name='text'
                label={t('common.note')}
                placeholder={t('notes.example')}
                hint={t('notes.audience')}
                style={TEXT_AREA_STYLE}
                multiline
                autoFocus
            />
        </FormSheet>
    );
}

export function NewNoteSheet(): ReactNode {
    return <NoteForm />;
}

export function EditNoteSheet({ params }: ScreenProps<'EditNote'>): ReactNode {
    const { t } = useFormatter();
    const note = useEditedRecord(useRecord('note', params.id));
    return note ? (
        <NoteForm note={note} />
    ) : (
        <MissingRecord title={t('common.note')} isSheet />
    );
}

export function NoteSheet({ params }: ScreenProps<'Note'>): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const navigation = useNavigation();
    const { patientName } = useCircle();
    const member = useCurrentMember();
    const note = useRecord('note', params.id);
    const name = useMemberNames()(note?.byUser);
    if (!note) return <MissingRecord title={t('common.note')} isSheet />;
    return (
        <Sheet
            title={t(`notes.kinds.${note.kind}`)}
            subtitle={patientName}
            actions={
                isOwnerOrPermitted(
                    member,
                    note.byUser,
                    'observations.correctAny',
                ) && (
                    <IconButton
                        isPlain
                        icon='create-outline'
                        label={t('notes.edit')}
                        onPress={() =>
                            navigation.dispatch(
                                StackActions.replace('EditNote', params),
                            )
                        }
                    />
                )
            }
        >
            <Row gap={12}>
                <Avatar name={name} size={40} />
                <Column gap={0} isFlexible>
                    <AppText variant='row' isUserText>
                        {name}
                    </AppText>
                    <AppText variant='caption'>
                        {joinParts(
                            t(`circles.roles.${note.byRole}`),
                            formatDateTime(note.writtenAt),
                        )}
                    </AppText>
                </Column>
            </Row>
            <NoteText note={note} selectable />
        </Sheet>
    );
}
