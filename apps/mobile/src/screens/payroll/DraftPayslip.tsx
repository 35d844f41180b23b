import { isLeavePayMissing } from '@marva/domain/payroll/calculate-payslip';
import { isPayslipCurrent } from '@marva/domain/payroll/payslip-history';
import type {
    Caregiver,
    Payslip,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import {
    saveDraft,
    saveDraftDeletion,
    saveFinalPayslip,
} from '../../features/payroll/mutations';
import {
    buildCorrectionRows,
    buildPayslipRows,
    type PayslipRow,
} from '../../features/payroll/payslip-rows';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { confirmAction } from '../../stores/feedback-store';
import { useAppTheme } from '../../styles/theme';
import { LeaveTermsBanner, RatesBanner } from './CaregiverBanners';
import { CorrectionTermsSwitch } from './CorrectionTermsSwitch';
import { FigureList } from './FigureList';
import { AwaitingShiftsBanner } from './PayslipBanners';
import { RepeatableAdjustments } from './RepeatableAdjustments';

interface DraftProps {
    calculation: PayslipCalculation;
    /** The stored draft, once the month has been saved. */
    draft?: Payslip;
}

export function DraftContent({
    caregiver,
    calculation,
    draft,
}: DraftProps & { caregiver: Caregiver }): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { tones, palette } = useAppTheme();
    const { caregiverId: id, month } = calculation;
    const rows = buildPayslipRows(formatter, calculation);

    function getEditHandler({
        name,
        adjustmentId,
    }: PayslipRow): (() => void) | undefined {
        if (name === 'base')
            return () => openScreen('PayslipBasePay', { id, month });
        if (!adjustmentId) return undefined;
        return () =>
            openScreen('PayslipAdjustment', {
                id,
                month,
                adjustmentId,
            });
    }
    async function deleteDraft(payslip: Payslip): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('payroll.payslip.deleteTitle'),
            message: t('payroll.payslip.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await saveDraftDeletion(payslip.id);
    }

    return (
        <>
            {draft?.supersedesId && (
                <Banner
                    icon='swap-horizontal'
                    text={t('payroll.payslip.correctionNote')}
                />
            )}
            {draft && <CorrectionTermsSwitch draft={draft} />}
            <AwaitingShiftsBanner caregiverId={id} month={month} />
            {isLeavePayMissing(calculation) && (
                <Banner
                    tone='warning'
                    icon='sunny-outline'
                    text={t('payroll.payslip.leavePayMissing', {
                        days: t('payroll.dayCount', {
                            count: calculation.workTime.leaveDays,
                        }),
                    })}
                    action={{
                        label: t('payroll.payslip.addLeavePay'),
                        onPress: () =>
                            openScreen('PayslipAdjustment', {
                                id,
                                month,
                                preset: 'leavePay',
                            }),
                    }}
                />
            )}
            <FigureList rows={rows.pay} getEditHandler={getEditHandler} />
            <Button
                variant='outline'
                tone='brand'
                isCompact
                icon='add'
                label={t('payroll.adjustments.add')}
                onPress={() => openScreen('PayslipAdjustment', { id, month })}
                style={{
                    borderStyle: 'dashed',
                    borderColor: tones.brand.color,
                    backgroundColor: palette.page,
                }}
            />
            <RepeatableAdjustments payslip={draft ?? calculation} />
            <FigureList rows={rows.employer} />
            <RatesBanner />
            <FigureList rows={rows.leave} />
            <LeaveTermsBanner caregiver={caregiver} />
            {draft && (
                <Button
                    variant='text'
                    tone='danger'
                    icon='trash-outline'
                    label={t('payroll.payslip.delete')}
                    onPress={() => deleteDraft(draft)}
                />
            )}
        </>
    );
}

/** Saves the calculation; once the stored draft equals it, finalizes that draft. */
export function DraftFooter({
    calculation,
    draft,
    previous,
}: DraftProps & {
    /** The payslip that the draft corrects. */
    previous?: Payslip;
}): ReactNode {
    const formatter = useFormatter();
    const { t, formatMoney } = formatter;
    const isSaved = draft !== undefined && isPayslipCurrent(draft, calculation);

    async function finalizeDraft({ id, amountDue }: Payslip): Promise<void> {
        const amount = formatMoney(amountDue);
        const isConfirmed = await confirmAction({
            title: t('payroll.payslip.finalizeTitle'),
            message: previous
                ? [
                      t('payroll.payslip.correctedTotal', { amount }),
                      ...buildCorrectionRows(
                          formatter,
                          calculation,
                          previous,
                      ).map(({ label, value }) => `${label}: ${value}`),
                  ].join('\n')
                : t('payroll.payslip.finalizeMessage', { amount }),
            confirmLabel: t('payroll.payslip.finalizeConfirm'),
        });
        if (isConfirmed) await saveFinalPayslip(id, amountDue);
    }

    if (calculation.terms.employerSsPct === null) {
        return (
            <>
                <AppText
                    variant='caption'
                    color='warning'
                    role='status'
                    isCentered
                >
                    {t('payroll.errors.employer_ss_missing')}
                </AppText>
                <Button
                    label={t('payroll.payslip.enterEmployerSs')}
                    onPress={() =>
                        openScreen('EditCaregiver', {
                            id: calculation.caregiverId,
                            section: 'contributions',
                        })
                    }
                />
            </>
        );
    }
    return (
        <>
            {draft && (
                <AppText
                    variant='caption'
                    color={isSaved ? 'caption' : 'warning'}
                    role='status'
                    isCentered
                >
                    {t(
                        isSaved
                            ? 'payroll.payslip.saved'
                            : 'payroll.payslip.outdated',
                    )}
                </AppText>
            )}
            <Button
                icon={isSaved ? 'lock-closed-outline' : undefined}
                label={t(
                    isSaved
                        ? 'payroll.payslip.finalize'
                        : 'payroll.payslip.save',
                )}
                onPress={() =>
                    isSaved
                        ? finalizeDraft(draft)
                        : saveDraft(draft ?? calculation)
                }
            />
        </>
    );
}
