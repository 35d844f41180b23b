import type { Caregiver } from '@marva/domain/payroll/records';
import type { LocalMonth } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { parseMonthParameter } from '../../navigation/parameters';

export interface DraftFormProps {
    caregiver: Caregiver;
    month: LocalMonth;
    subtitle: string;
}

/** Resolves the caregiver and month in `params` for a form that edits that month's draft. */
export function DraftSheet({
    params,
    renderForm,
}: {
    params: { id: string; month: string };
    renderForm(props: DraftFormProps): ReactNode;
}): ReactNode {
    const { t, joinParts, formatMonth } = useFormatter();
    const caregiver = useRecord('caregiver', params.id);
    const month = parseMonthParameter(params.month);
    return caregiver && month ? (
        renderForm({
            caregiver,
            month,
            subtitle: joinParts(caregiver.name, formatMonth(month)),
        })
    ) : (
        <MissingRecord title={t('payroll.payslip.title')} isSheet />
    );
}
