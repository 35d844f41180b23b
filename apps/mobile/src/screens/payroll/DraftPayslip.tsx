import { isLeavePayMissing } from '@marva/domain/payroll/calculate-payslip';
import {
    isPayslipCurrent,
    listRepeatableAdjustments,
} from '@marva/domain/payroll/payslip-history';
import {
    deletePayslipDraft,
    finalizePayslip,
} from '@marva/domain/payroll/payslip-mutations';
import type {
    Adjustment,
    Payslip,
    PayslipCalculation,
} from '@marva/domain/payroll/records';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ListCard } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { saveDraft } from '../../features/payroll/mutations';
import {
    buildPayslipRows,
    getAdjustmentType,
    type PayslipRow,
} from '../../features/payroll/payslip-rows';
import { usePayslips } from '../../features/payroll/queries';
import { submitMutation } from '../../features/sync/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { confirmAction } from '../../stores/feedback-store';
import { useAppTheme } from '../../styles/theme';
import { RatesBanner } from './CaregiverBanners';
import { CorrectionTermsSwitch } from './CorrectionTermsSwitch';
import { FigureList } from './FigureList';
import { AwaitingShiftsBanner } from './PayslipBanners';

interface DraftProps {
    calculation: PayslipCalculation;
    /** The stored draft, once the month has been saved. */
    draft?: Payslip;
}

function RepeatableAdjustments({ calculation, draft }: DraftProps): ReactNode {
    const { t, joinParts, formatMoney } = useFormatter();
    const adjustments = listRepeatableAdjustments(
        usePayslips(calculation.caregiverId),
        calculation,
    );
    // Each save sends the whole list, so a second one must wait for the result of the first.
    const [isSaving, setIsSaving] = useState(false);
    if (adjustments.length === 0) return null;

    async function addAdjustments(items: Adjustment[]): Promise<void> {
        if (isSaving) return;
        setIsSaving(true);
        await saveDraft(
            {
                ...calculation,
                adjustments: [...calculation.adjustments, ...items],
            },
            draft?.id,
        ).finally(() => setIsSaving(false));
    }
    return (
        <Section
            title={t('payroll.adjustments.lastMonth')}
            action={
                adjustments.length > 1
                    ? {
                          label: t('payroll.adjustments.addAll'),
                          onPress: () => addAdjustments(adjustments),
                      }
                    : undefined
            }
        >
            <ListCard>
                {adjustments.map((adjustment, index) => (
                    <ListRow
                        key={index}
                        title={adjustment.label}
                        subtitle={joinParts(
                            t(
                                `payroll.adjustments.types.${getAdjustmentType(adjustment)}`,
                            ),
                            formatMoney(adjustment.amount),
                        )}
                        trailing={
                            <IconButton
                                icon='add'
                                color='brand'
                                label={t('payroll.adjustments.addAgain', {
                                    label: adjustment.label,
                                })}
                                disabled={isSaving}
                                onPress={() => addAdjustments([adjustment])}
                            />
                        }
                    />
                ))}
            </ListCard>
        </Section>
    );
}

export function DraftContent({ calculation, draft }: DraftProps): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const { tones, palette } = useAppTheme();
    const { caregiverId: id, month } = calculation;
    const rows = buildPayslipRows(formatter, calculation);

    function getEditHandler({
        name,
        adjustmentIndex,
    }: PayslipRow): (() => void) | undefined {
        if (name === 'base')
            return () => openScreen('PayslipBasePay', { id, month });
        if (adjustmentIndex === undefined) return undefined;
        return () =>
            openScreen('PayslipAdjustment', {
                id,
                month,
                index: String(adjustmentIndex),
            });
    }
    async function deleteDraft(payslip: Payslip): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('payroll.payslip.deleteTitle'),
            message: t('payroll.payslip.deleteMessage'),
            confirmLabel: t('common.delete'),
            isDestructive: true,
        });
        if (isConfirmed) await submitMutation(deletePayslipDraft, payslip);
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
            <RepeatableAdjustments calculation={calculation} draft={draft} />
            <FigureList rows={rows.employer} />
            <RatesBanner />
            <FigureList rows={rows.leave} />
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
export function DraftFooter({ calculation, draft }: DraftProps): ReactNode {
    const { t, formatMoney } = useFormatter();
    const isSaved = draft !== undefined && isPayslipCurrent(draft, calculation);

    async function finalizeDraft(payslip: Payslip): Promise<void> {
        const isConfirmed = await confirmAction({
            title: t('payroll.payslip.finalizeTitle'),
            message: t('payroll.payslip.finalizeMessage', {
                amount: formatMoney(payslip.amountDue),
            }),
            confirmLabel: t('payroll.payslip.finalizeConfirm'),
        });
        if (isConfirmed) await submitMutation(finalizePayslip, payslip);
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
                        : saveDraft(calculation, draft?.id)
                }
            />
        </>
    );
}
