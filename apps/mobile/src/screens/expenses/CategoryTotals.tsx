import type { CurrencyTotals } from '@marva/domain/expenses/totals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Stack';
import { useFormatter } from '../../i18n/use-formatter';
import { RADIUS, useAppTheme } from '../../styles/theme';
import { AmountText } from './AmountText';
import { CATEGORY_APPEARANCES } from './category-appearances';

const styles = StyleSheet.create({
    bar: { borderRadius: RADIUS.pill, overflow: 'hidden', marginBottom: 4 },
    segment: { height: 12, flexBasis: 4 },
    dot: { width: 10, height: 10, borderRadius: RADIUS.pill },
    legendRow: { justifyContent: 'flex-end', rowGap: 0 },
    category: { flexGrow: 1 },
});

/** One currency's total, with its categories as a bar and a legend. */
export function CategoryTotals({
    totals: { currency, amount, byCategory },
}: {
    totals: CurrencyTotals;
}): ReactNode {
    const { t } = useFormatter();
    const { tones } = useAppTheme();
    const subtotals = byCategory.map((subtotal) => ({
        ...subtotal,
        fill: {
            backgroundColor:
                tones[CATEGORY_APPEARANCES[subtotal.key].tone].color,
        },
    }));
    return (
        <Column gap={6}>
            <AmountText
                variant='numeral'
                isCentered
                testID='expense-total'
                amount={amount}
                currency={currency}
            />
            <Row gap={2} style={styles.bar} aria-hidden>
                {subtotals.map((subtotal) => (
                    <View
                        key={subtotal.key}
                        style={[
                            styles.segment,
                            subtotal.fill,
                            { flexGrow: (100 * subtotal.amount) / amount },
                        ]}
                    />
                ))}
            </Row>
            {subtotals.map((subtotal) => (
                <Row
                    key={subtotal.key}
                    testID='category-total'
                    isWrapping
                    style={styles.legendRow}
                >
                    <Row style={styles.category}>
                        <View style={[styles.dot, subtotal.fill]} />
                        <AppText>
                            {t(`expenses.categories.${subtotal.key}`)}
                        </AppText>
                    </Row>
                    <AmountText
                        variant='label'
                        amount={subtotal.amount}
                        currency={currency}
                    />
                </Row>
            ))}
        </Column>
    );
}
