import { getMonthEnd, getMonthStart } from '@marva/domain/time/local-date';
import { MAX_DATE, MIN_DATE } from '@marva/domain/validation/fields';
import { useState, type ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { Sheet } from '../../components/layout/Sheet';
import { Button } from '../../components/ui/Button';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { ErrorCard } from '../../components/ui/MessageCard';
import { useCircle, useMemberNames } from '../../features/circles/queries';
import { buildExpenseCsv } from '../../features/expenses/csv-export';
import { useExpenses } from '../../features/expenses/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { shareTextFile } from '../../lib/share';
import type { ScreenProps } from '../../navigation/area';
import { useMonthParameter } from '../../navigation/parameters';

const PERIOD_NAMES = ['month', 'year', 'all'] as const;

export function ExportExpensesSheet({
    params,
}: ScreenProps<'ExportExpenses'>): ReactNode {
    const { t, formatMonth } = useFormatter();
    const { patientName } = useCircle();
    const getMemberName = useMemberNames();
    const month = useMonthParameter(params);
    const year = month.slice(0, 4);
    const periods = {
        month: {
            label: formatMonth(month),
            from: getMonthStart(month),
            to: getMonthEnd(month),
        },
        year: { label: year, from: `${year}-01-01`, to: `${year}-12-31` },
        all: { label: t('expenses.allTime'), from: MIN_DATE, to: MAX_DATE },
    };
    const [periodName, setPeriodName] = useState<keyof typeof periods>('month');
    const { label, from, to } = periods[periodName];
    const { expenses, history } = useExpenses(from, to);
    const countText = history.isComplete
        ? t('expenses.count', { count: expenses.length })
        : undefined;

    return (
        <Sheet
            title={t('expenses.exportTitle')}
            subtitle={patientName}
            footer={
                <Button
                    icon='download-outline'
                    label={t('expenses.exportCsv')}
                    disabled={!history.isComplete || expenses.length === 0}
                    onPress={() =>
                        shareTextFile(
                            buildExpenseCsv(
                                `${patientName} ${t('expenses.title')} ${label}`,
                                expenses,
                                t,
                                getMemberName,
                            ),
                        )
                    }
                />
            }
        >
            <Field
                label={t('expenses.period')}
                hint={history.isLoading ? t('common.loading') : countText}
            >
                <ChoiceGroup
                    label={t('expenses.period')}
                    choices={PERIOD_NAMES.map((value) => ({
                        value,
                        label: periods[value].label,
                    }))}
                    selectedValues={[periodName]}
                    onSelect={setPeriodName}
                />
            </Field>
            {history.error && (
                <ErrorCard error={history.error} onRetry={history.retry} />
            )}
        </Sheet>
    );
}
