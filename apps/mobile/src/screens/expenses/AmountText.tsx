import type { Amount } from '@marva/domain/money';
import type { ReactNode } from 'react';
import { AppText, type AppTextProps } from '../../components/ui/AppText';
import { useFormatter } from '../../i18n/use-formatter';

/** An amount that is wider than its line wraps after the currency code, never between digits. */
export function AmountText({
    amount,
    currency,
    ...props
}: AppTextProps & { amount: Amount; currency: string }): ReactNode {
    const text = useFormatter().formatMoney(amount, currency);
    return <AppText {...props}>{text.replace(/([A-Z]{3})\s/, '$1 ')}</AppText>;
}
