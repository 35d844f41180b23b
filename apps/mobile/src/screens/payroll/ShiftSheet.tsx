import { getMonth, getMonthStart } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { useCaregiverProfile } from '../../features/payroll/queries';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { useMonthParameter } from '../../navigation/parameters';
import { LeaveForm } from './LeaveForm';
import { WorkShiftForm } from './WorkShiftForm';

export function NewShiftSheet({ params }: ScreenProps<'NewShift'>): ReactNode {
    const { t, today } = useFormatter();
    const month = useMonthParameter(params);
    const profile = useEditedRecord(useCaregiverProfile(params?.caregiverId));
    if (!profile)
        return <MissingRecord title={t('payroll.tabs.hours')} isSheet />;

    const Form = params?.kind === 'leave' ? LeaveForm : WorkShiftForm;
    return (
        <Form
            profile={profile}
            initialDate={
                month === getMonth(today) ? today : getMonthStart(month)
            }
        />
    );
}

export function EditShiftSheet({
    params,
}: ScreenProps<'EditShift'>): ReactNode {
    const { t, today } = useFormatter();
    const shift = useEditedRecord(useRecord('shift', params.id));
    const profile = useEditedRecord(
        useRecord('caregiverProfile', shift?.caregiverId),
    );
    if (!shift || !profile)
        return <MissingRecord title={t('payroll.tabs.hours')} isSheet />;

    const Form = shift.kind === 'leave' ? LeaveForm : WorkShiftForm;
    return <Form profile={profile} shift={shift} initialDate={today} />;
}
