import type { PayslipStatus } from '@marva/domain/payroll/payslip-history';
import type {
    Caregiver,
    Payslip,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import { useState, type ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { AppDialog } from '../../components/ui/AppDialog';
import { Button } from '../../components/ui/Button';
import { LanguagePicker } from '../../components/ui/LanguagePicker';
import { Column } from '../../components/ui/Stack';
import { savePayslipLocale } from '../../features/payroll/mutations';
import { renderPayslipDocument } from '../../features/payroll/payslip-document';
import { Formatter } from '../../i18n/formatter';
import { loadTranslations } from '../../i18n/translations';
import { useFormatter } from '../../i18n/use-formatter';
import { sharePdf } from '../../lib/share';

interface SharePayslipDialogProps {
    caregiver: Caregiver;
    payslip: PayslipCalculation;
    status: PayslipStatus;
    previous?: Payslip;
    onDismiss(): void;
}

/** Shares the PDF in a chosen language, which is remembered for the caregiver. */
export function SharePayslipDialog({
    caregiver,
    payslip,
    status,
    previous,
    onDismiss,
}: SharePayslipDialogProps): ReactNode {
    const { t, locale, timezone, today } = useFormatter();
    const [payslipLocale, setPayslipLocale] = useState(
        caregiver.payslipLocale ?? locale,
    );

    async function sharePayslip(): Promise<void> {
        if (payslipLocale !== caregiver.payslipLocale)
            await savePayslipLocale(caregiver.id, payslipLocale);
        await loadTranslations(payslipLocale);
        const formatter = new Formatter(payslipLocale, timezone, today);
        await sharePdf(
            `${formatter.t('payroll.payslip.title')} ${payslip.month} ${payslip.caregiverName}`,
            renderPayslipDocument(formatter, payslip, status, previous),
        );
        onDismiss();
    }

    return (
        <AppDialog title={t('payroll.payslip.share')} onDismiss={onDismiss}>
            <Field label={t('payroll.fields.payslipLocale')}>
                <LanguagePicker
                    value={payslipLocale}
                    onChange={setPayslipLocale}
                />
            </Field>
            <Column gap={8} style={{ marginTop: 8 }}>
                <Button
                    isCompact
                    label={t('common.share')}
                    onPress={sharePayslip}
                />
                <Button
                    variant='outline'
                    isCompact
                    label={t('common.cancel')}
                    onPress={onDismiss}
                />
            </Column>
        </AppDialog>
    );
}
