import { addMonths, type LocalMonth } from '@marva/domain/time/local-date';
import { isSupportedDate } from '@marva/domain/validation/fields';
import { useState, type ReactNode } from 'react';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { useFormatter } from '../../i18n/use-formatter';

interface MonthPickerDialogProps {
    month: LocalMonth;
    onSelect(month: LocalMonth): void;
    onDismiss(): void;
}

export function MonthPickerDialog({
    month,
    onSelect,
    onDismiss,
}: MonthPickerDialogProps): ReactNode {
    const { t, formatMonthName } = useFormatter();
    const [year, setYear] = useState(Number(month.slice(0, 4)));
    const createYearHandler = (nextYear: number): (() => void) | undefined =>
        isSupportedDate(`${nextYear}-01-01`)
            ? () => setYear(nextYear)
            : undefined;
    return (
        <ChoiceDialog title={t('calendar.goToMonth')} onDismiss={onDismiss}>
            <PeriodStepper
                title={String(year)}
                previousLabel={t('calendar.previousYear')}
                nextLabel={t('calendar.nextYear')}
                onPrevious={createYearHandler(year - 1)}
                onNext={createYearHandler(year + 1)}
            />
            <ChoiceGroup
                label={t('calendar.views.month')}
                columnCount={3}
                choices={Array.from({ length: 12 }, (_, index) =>
                    addMonths(`${year}-01`, index),
                ).map((value) => ({ value, label: formatMonthName(value) }))}
                selectedValues={[month]}
                onSelect={(value) => {
                    onSelect(value);
                    onDismiss();
                }}
            />
        </ChoiceDialog>
    );
}
