import type { Contact } from '@marva/domain/circles/records';
import { contactSchema } from '@marva/domain/profile/contacts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSheet } from '../../components/form/FormSheet';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { useCircle } from '../../features/circles/queries';
import { deleteContact, saveContact } from '../../features/profile/mutations';
import type { ScreenProps } from '../../navigation/area';
import { confirmAction } from '../../stores/feedback-store';

function ContactForm({ original }: { original?: Contact }): ReactNode {
    const { t } = useTranslation();
    const circle = useCircle();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: {
            name: original?.name ?? '',
            phone: original?.phone ?? '',
            relation: original?.relation ?? '',
        },
        schema: contactSchema,
        buildInput: (values) => ({ ...values, id: original?.id ?? newId }),
        onSubmit: saveContact,
    });
    const { control } = form;
    const confirmDeletion = async (contact: Contact): Promise<boolean> => {
        const isConfirmed = await confirmAction({
            title: t('profile.deleteContactQuestion', { name: contact.name }),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await deleteContact(contact.id);
        return isConfirmed;
    };
    return (
        <FormSheet
            form={form}
            title={t(original ? 'profile.editContact' : 'profile.addContact')}
            subtitle={circle.patientName}
            deleteAction={
                original && {
                    label: t('profile.deleteContact'),
                    onPress: () => confirmDeletion(original),
                }
            }
        >
            <TextField
                control={control}
                name='name'
                label={t('profile.contactName')}
                autoCapitalize='words'
                autoComplete='off'
                autoFocus={!original}
            />
            <TextField
                control={control}
                name='phone'
                label={t('profile.phone')}
                inputMode='tel'
                autoComplete='off'
                style={{ writingDirection: 'ltr' }}
            />
            <TextField
                control={control}
                name='relation'
                label={t('common.optionalField', {
                    label: t('profile.relation'),
                })}
                placeholder={t('profile.relationExample')}
            />
        </FormSheet>
    );
}

export function NewContactSheet(): ReactNode {
    return <ContactForm />;
}

export function EditContactSheet({
    params,
}: ScreenProps<'EditContact'>): ReactNode {
    const { t } = useTranslation();
    const original = useEditedRecord(
        useCircle().contacts.find(({ id }) => id === params.id),
    );
    return original ? (
        <ContactForm original={original} />
    ) : (
        <MissingRecord title={t('profile.contacts')} isSheet />
    );
}
