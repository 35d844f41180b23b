import type { CurrencyTotals } from '@marva/domain/expenses/totals';
import type { ReactNode } from 'react';
import { Avatar } from '../../components/ui/Avatar';
import { ListCard } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { useMemberNames } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { AmountText } from './AmountText';

export function PayerTotals({
    totals: { currency, byPayer },
}: {
    totals: CurrencyTotals;
}): ReactNode {
    const { t } = useFormatter();
    const getMemberName = useMemberNames();
    return (
        <ListCard>
            {byPayer.map(({ key: payerId, amount, expenseCount }) => (
                <ListRow
                    key={String(payerId)}
                    testID='payer-total'
                    icon='wallet-outline'
                    tone='neutral'
                    leading={
                        payerId && (
                            <Avatar name={getMemberName(payerId)} size={40} />
                        )
                    }
                    title={
                        payerId
                            ? getMemberName(payerId)
                            : t('expenses.otherPayer')
                    }
                    subtitle={t('expenses.count', { count: expenseCount })}
                    trailing={
                        <AmountText
                            variant='row'
                            amount={amount}
                            currency={currency}
                        />
                    }
                />
            ))}
        </ListCard>
    );
}
