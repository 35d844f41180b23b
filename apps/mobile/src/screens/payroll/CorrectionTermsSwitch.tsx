import { pickPayTerms } from '@marva/domain/payroll/calculate-payslip';
import { matchesFinalTerms } from '@marva/domain/payroll/payslip-history';
import type { Payslip } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { Card } from '../../components/ui/Card';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { saveDraft } from '../../features/payroll/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

/** A correction starts with the terms of the payslip that it replaces; this offers the current ones where they differ. */
export function CorrectionTermsSwitch({
    draft,
}: {
    draft: Payslip;
}): ReactNode {
    const { t } = useFormatter();
    const caregiver = useRecord('caregiver', draft.caregiverId);
    const final = useRecord('payslip', draft.supersedesId);
    if (!caregiver || !final) return null;
    const currentDraft = { ...draft, terms: pickPayTerms(caregiver) };
    if (matchesFinalTerms(currentDraft, final)) return null;
    return (
        <Card>
            <SwitchRow
                label={t('payroll.payslip.useCurrentRates')}
                hint={t('payroll.payslip.useCurrentRatesHint')}
                value={!matchesFinalTerms(draft, final)}
                onChange={(isCurrent) =>
                    saveDraft(draft, { hasFrozenTerms: !isCurrent })
                }
            />
        </Card>
    );
}
