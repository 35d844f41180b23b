import { addCaregiver } from '@marva/domain/payroll/caregiver-mutations';
import type { Caregiver } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { FormSheet } from '../../components/form/FormSheet';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Divider } from '../../components/ui/Card';
import { useCircle } from '../../features/circles/queries';
import {
    saveCaregiver,
    saveCaregiverDeletion,
} from '../../features/payroll/mutations';
import { usePayslips } from '../../features/payroll/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { confirmAction } from '../../stores/feedback-store';
import { toCaregiverInput, toCaregiverValues } from './caregiver-form-values';
import { IdentityFields } from './IdentityFields';
import {
    OPTIONAL_SECTIONS,
    OptionalSections,
    type OptionalSection,
} from './OptionalSections';
import { PayFields } from './PayFields';

function CaregiverForm({
    caregiver,
    section,
}: {
    caregiver?: Caregiver;
    section?: OptionalSection;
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
        if (isConfirmed) await saveCaregiverDeletion(id);
        return isConfirmed;
    }

    if (section) {
        return (
            <FormSheet
                form={form}
                title={t(`payroll.sections.${section.name}`)}
                subtitle={subtitle}
            >
                <section.Fields form={form} caregiver={caregiver} />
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
            <Divider />
            <PayFields form={form} />
            <OptionalSections form={form} caregiver={caregiver} />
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
            section={OPTIONAL_SECTIONS.find(
                ({ name }) => name === params.section,
            )}
        />
    ) : (
        <MissingRecord title={t('payroll.caregivers.title')} isSheet />
    );
}
