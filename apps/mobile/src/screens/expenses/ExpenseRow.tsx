import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import { ListRow } from '../../components/ui/ListRow';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useMemberNames } from '../../features/circles/queries';
import type { PendingReceipt } from '../../features/expenses/pending-receipts';
import {
    usePendingReceipt,
    type ExpenseView,
} from '../../features/expenses/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { AmountText } from './AmountText';
import { CATEGORY_APPEARANCES } from './category-appearances';

function UploadPill({
    receipt: { error, progress },
}: {
    receipt: PendingReceipt;
}): ReactNode {
    const { t } = useFormatter();
    if (error)
        return (
            <Pill
                tone='danger'
                icon='alert-circle-outline'
                label={t('expenses.uploadFailed')}
            />
        );
    return (
        <Pill
            tone='info'
            icon='cloud-upload-outline'
            label={
                progress === undefined
                    ? t('expenses.uploadWaiting')
                    : t('expenses.uploading', {
                          percent: `${Math.round(progress * 100)}%`,
                      })
            }
        />
    );
}

export const ExpenseRow = memo(function ExpenseRow({
    expense,
}: {
    expense: ExpenseView;
}): ReactNode {
    const { t, joinParts, formatDate } = useFormatter();
    const { id, category, payerId } = expense;
    const getMemberName = useMemberNames();
    const pendingReceipt = usePendingReceipt(id);
    return (
        <Touchable
            testID='expense-row'
            onPress={() => openScreen('EditExpense', { id })}
        >
            <ListRow
                {...(!useIsNarrowLayout() && CATEGORY_APPEARANCES[category])}
                title={
                    expense.note ??
                    t(
                        expense.payslipId
                            ? 'expenses.salary'
                            : `expenses.categories.${category}`,
                    )
                }
                trailing={
                    <AmountText
                        variant='row'
                        amount={expense.amount}
                        currency={expense.currency}
                    />
                }
            >
                <Row gap={4} style={{ maxWidth: '100%' }}>
                    <AppText variant='caption'>
                        {joinParts(
                            formatDate(expense.date, 'short'),
                            payerId && getMemberName(payerId),
                        )}
                    </AppText>
                    {expense.receiptPath || pendingReceipt ? (
                        <View
                            role='img'
                            aria-label={t('expenses.receiptAttached')}
                        >
                            <Icon name='receipt-outline' size={14} />
                        </View>
                    ) : null}
                </Row>
                {expense.isPending ? (
                    <PendingPill />
                ) : (
                    pendingReceipt && <UploadPill receipt={pendingReceipt} />
                )}
            </ListRow>
        </Touchable>
    );
});
