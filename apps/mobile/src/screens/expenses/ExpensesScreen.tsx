import { calculateTotals } from '@marva/domain/expenses/totals';
import {
    getMonth,
    getMonthEnd,
    getMonthStart,
} from '@marva/domain/time/local-date';
import { useMemo, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { getContentStyle, Screen } from '../../components/layout/Screen';
import { Card, CARD_PADDING, CardSegment } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListRow } from '../../components/ui/ListRow';
import {
    ErrorCard,
    LoadingCard,
    MessageCard,
} from '../../components/ui/MessageCard';
import { MonthStepper } from '../../components/ui/MonthStepper';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Column } from '../../components/ui/Stack';
import { useCircle } from '../../features/circles/queries';
import {
    useExpenses,
    useLastExpenseMonth,
} from '../../features/expenses/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { useMonthParameter } from '../../navigation/parameters';
import { CategoryTotals } from './CategoryTotals';
import { ExpenseRow } from './ExpenseRow';
import { PayerTotals } from './PayerTotals';

const VIEWS = ['all', 'payers'] as const;

const styles = StyleSheet.create({
    header: { marginBottom: 12 },
    monthCard: { padding: 2, gap: 0 },
    totals: { padding: CARD_PADDING, paddingTop: 0 },
});

export function ExpensesMoreEntry(): ReactNode {
    const { t, today, joinParts, formatMoney } = useFormatter();
    const month = getMonth(today);
    const { expenses } = useExpenses(getMonthStart(month), getMonthEnd(month));
    const total = joinParts(
        ...calculateTotals(expenses).map(({ amount, currency }) =>
            formatMoney(amount, currency),
        ),
    );
    return (
        <ListRow
            icon='wallet-outline'
            tone='warning'
            title={t('expenses.title')}
            subtitle={
                expenses.length > 0
                    ? t('expenses.monthTotal', { total })
                    : t('expenses.entryHint')
            }
            onPress={() => openScreen('Expenses')}
        />
    );
}

export function ExpensesScreen({ params }: ScreenProps<'Expenses'>): ReactNode {
    const { t, today } = useFormatter();
    const month = useMonthParameter(params);
    const lastMonth = useLastExpenseMonth(today);
    const [view, setView] = useState<(typeof VIEWS)[number]>('all');
    const { expenses, history } = useExpenses(
        getMonthStart(month),
        getMonthEnd(month),
    );
    // A partly cached month lists its expenses, but shows no total.
    const totals = useMemo(
        () => (history.isComplete ? calculateTotals(expenses) : []),
        [expenses, history.isComplete],
    );
    const addAction = {
        label: t('expenses.add'),
        onPress: () => openScreen('NewExpense'),
    };

    const header = (
        <Column style={styles.header}>
            <Card style={styles.monthCard}>
                <MonthStepper
                    month={month}
                    lastMonth={lastMonth}
                    onChange={(value) =>
                        openScreen('Expenses', { month: value })
                    }
                />
                {totals.length > 0 && (
                    <Column gap={16} style={styles.totals}>
                        {totals.map((item) => (
                            <CategoryTotals key={item.currency} totals={item} />
                        ))}
                    </Column>
                )}
            </Card>
            {history.isLoading ? (
                <LoadingCard />
            ) : (
                history.error && (
                    <ErrorCard error={history.error} onRetry={history.retry} />
                )
            )}
            {history.isComplete && expenses.length === 0 && (
                <MessageCard
                    icon='wallet-outline'
                    title={t('expenses.emptyTitle')}
                    message={t('expenses.emptyMessage')}
                    actions={[addAction]}
                />
            )}
            {totals.length > 0 && (
                <SegmentedControl
                    choices={VIEWS.map((value) => ({
                        value,
                        label: t(`expenses.views.${value}`),
                    }))}
                    value={view}
                    onChange={setView}
                />
            )}
            {view === 'payers' &&
                totals.map((item) => (
                    <PayerTotals key={item.currency} totals={item} />
                ))}
        </Column>
    );

    return (
        <Screen
            title={t('expenses.title')}
            subtitle={useCircle().patientName}
            actions={
                <IconButton
                    icon='share-outline'
                    label={t('expenses.exportTitle')}
                    onPress={() => openScreen('ExportExpenses', { month })}
                />
            }
            addAction={
                (!history.isComplete || expenses.length > 0) && addAction
            }
            hasOwnScroll
        >
            <FlatList
                data={view === 'all' ? expenses : []}
                contentContainerStyle={getContentStyle()}
                windowSize={3}
                ListHeaderComponent={header}
                renderItem={({ item, index }) => (
                    <CardSegment
                        isFirst={index === 0}
                        isLast={index === expenses.length - 1}
                    >
                        <ExpenseRow expense={item} />
                    </CardSegment>
                )}
            />
        </Screen>
    );
}
