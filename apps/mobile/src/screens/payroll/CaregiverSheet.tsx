import {
    addCaregiver,
    deleteCaregiver,
} from '@marva/domain/payroll/caregiver-mutations';
import {
    CAREGIVER_ORIGINS,
    type Caregiver,
} from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { ChoiceField, SwitchField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { PickerField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import {
    useEntryForm,
    type EntryForm,
} from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Button } from '../../components/ui/Button';
import { useCircle } from '../../features/circles/queries';
import { saveCaregiver } from '../../features/payroll/mutations';
import {
    useLinkableMembers,
    usePayslips,
} from '../../features/payroll/queries';
import { submitMutation } from '../../features/sync/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { confirmAction } from '../../stores/feedback-store';
import {
    toCaregiverInput,
    toCaregiverValues,
    type CaregiverValues,
} from './caregiver-form-values';
import {
    DocumentFields,
    OptionalFields,
    PayFields,
    PriorLeaveField,
} from './CaregiverFields';

/** The parts of the form that a banner opens on their own. */
const SECTIONS = [
    {
        name: 'documents',
        titleKey: 'payroll.documents.title',
        Fields: DocumentFields,
    },
    { name: 'leave', titleKey: 'payroll.tabs.leave', Fields: PriorLeaveField },
] as const;

function IdentityFields({
    form,
    caregiver,
}: {
    form: EntryForm<CaregiverValues>;
    caregiver?: Caregiver;
}): ReactNode {
    const { t } = useFormatter();
    const { control } = form;
    const accounts = useLinkableMembers(caregiver);

    function fillName(userId: string | null): void {
        const account = accounts.find(({ id }) => id === userId);
        if (account && !form.getValues('name'))
            form.setValue('name', account.displayName, {
                shouldValidate: true,
            });
    }
    return (
        <>
            <TextField
                control={control}
                name='name'
                label={t('payroll.fields.name')}
                autoCapitalize='words'
            />
            <ChoiceField<CaregiverValues, string | null>
                control={control}
                name='userId'
                label={t('payroll.fields.userId')}
                hint={t(
                    accounts.length > 0
                        ? 'payroll.form.userIdHint'
                        : 'payroll.form.noAccountHint',
                )}
                choices={[
                    { value: null, label: t('payroll.form.noAccount') },
                    ...accounts.map(({ id, displayName }) => ({
                        value: id,
                        label: displayName,
                    })),
                ]}
                onSelect={fillName}
            />
            {accounts.length === 0 && (
                <Button
                    isCompact
                    variant='outline'
                    icon='person-add-outline'
                    label={t('payroll.form.invite')}
                    onPress={() => openScreen('Invite', { role: 'caregiver' })}
                />
            )}
            <ChoiceField
                control={control}
                name='origin'
                label={t('payroll.fields.origin')}
                columnCount={2}
                choices={CAREGIVER_ORIGINS.map((value) => ({
                    value,
                    label: t(`payroll.origins.${value}`),
                }))}
            />
            <PickerField
                control={control}
                name='startDate'
                mode='date'
                label={t('payroll.fields.startDate')}
            />
            {caregiver && (
                <SwitchField
                    control={control}
                    name='active'
                    label={t('payroll.fields.active')}
                    hint={t('payroll.form.activeHint')}
                />
            )}
        </>
    );
}

function CaregiverForm({
    caregiver,
    section,
}: {
    caregiver?: Caregiver;
    section?: (typeof SECTIONS)[number];
}): ReactNode {
    const { t, today, joinParts } = useFormatter();
    const newId = useNewId();
    const id = caregiver?.id ?? newId;
    const hasFinalPayslip = usePayslips(id).some(
        ({ state }) => state === 'final',
    );
    const form = useEntryForm({
        defaultValues: toCaregiverValues(caregiver, today),
        schema: addCaregiver.schema,
        buildInput: (values, reader) => toCaregiverInput(id, values, reader),
        onSubmit: (input) => saveCaregiver(input, caregiver),
    });
    const subtitle = joinParts(
        caregiver?.name,
        t('payroll.document.careOf', { name: useCircle().patientName }),
    );

    async function confirmDeletion(): Promise<boolean> {
        const isConfirmed = await confirmAction({
            title: t('payroll.caregivers.deleteTitle', {
                name: caregiver?.name,
            }),
            message: t('payroll.caregivers.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await submitMutation(deleteCaregiver, { id });
        return isConfirmed;
    }

    if (section) {
        return (
            <FormSheet
                form={form}
                title={t(section.titleKey)}
                subtitle={subtitle}
            >
                <section.Fields control={form.control} />
            </FormSheet>
        );
    }
    return (
        <FormSheet
            form={form}
            title={t(
                caregiver
                    ? 'payroll.caregivers.edit'
                    : 'payroll.caregivers.new',
            )}
            subtitle={subtitle}
            deleteAction={
                caregiver &&
                !hasFinalPayslip && {
                    label: t('payroll.caregivers.delete'),
                    onPress: confirmDeletion,
                }
            }
        >
            <IdentityFields form={form} caregiver={caregiver} />
            <PayFields control={form.control} />
            <OptionalFields control={form.control} />
        </FormSheet>
    );
}

export function NewCaregiverSheet(): ReactNode {
    return <CaregiverForm />;
}

export function EditCaregiverSheet({
    params,
}: ScreenProps<'EditCaregiver'>): ReactNode {
    const { t } = useFormatter();
    const caregiver = useEditedRecord(useRecord('caregiver', params.id));
    return caregiver ? (
        <CaregiverForm
            caregiver={caregiver}
            section={SECTIONS.find(({ name }) => name === params.section)}
        />
    ) : (
        <MissingRecord title={t('payroll.caregivers.title')} isSheet />
    );
}
