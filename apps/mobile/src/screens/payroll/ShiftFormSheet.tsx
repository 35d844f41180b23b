import type { CaregiverProfile, Shift } from '@marva/domain/payroll/records';
import { canDeleteShift } from '@marva/domain/payroll/shift-rules';
import type { LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { FormSheet } from '../../components/form/FormSheet';
import type { EntryForm } from '../../components/form/use-entry-form';
import { Banner } from '../../components/ui/Banner';
import { useCircle, useCurrentMember } from '../../features/circles/queries';
import { deleteShift } from '../../features/payroll/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { ShiftReview } from './ShiftReview';

export interface ShiftFormProps {
    profile: CaregiverProfile;
    /** The record to edit. */
    shift?: Shift;
    /** The first date of a new record. */
    initialDate: LocalDate;
}

interface ShiftFormSheetProps<Values extends FieldValues> extends Omit<
    ShiftFormProps,
    'initialDate'
> {
    form: EntryForm<Values>;
    subject: 'shift' | 'leave';
    children: ReactNode;
}

/** The frame shared by the forms for work and for leave. */
export function ShiftFormSheet<Values extends FieldValues>({
    form,
    subject,
    profile,
    shift,
    children,
}: ShiftFormSheetProps<Values>): ReactNode {
    const { t, joinParts } = useFormatter();
    const member = useCurrentMember();
    const { isDirty } = useFormState({ control: form.control });
    return (
        <FormSheet
            form={form}
            title={t(`payroll.${subject}.${shift ? 'edit' : 'new'}`)}
            subtitle={joinParts(
                profile.name,
                t('payroll.document.careOf', { name: useCircle().patientName }),
            )}
            submitLabel={t(`payroll.${subject}.save`)}
            notice={
                isDirty &&
                shift?.reviewedAt && (
                    <Banner
                        tone='warning'
                        text={t('payroll.shift.reviewAgain')}
                    />
                )
            }
            deleteAction={
                shift &&
                canDeleteShift(member, shift) && {
                    label: t(`payroll.${subject}.delete`),
                    onPress: () =>
                        deleteShift(shift.id, t(`payroll.${subject}.deleted`)),
                }
            }
        >
            {shift && (
                <ShiftReview
                    id={shift.id}
                    shownRevision={shift.revision}
                    hasUnsavedEdits={isDirty}
                />
            )}
            {children}
        </FormSheet>
    );
}
