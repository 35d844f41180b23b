import { addDays, type LocalDate } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { PickerInput } from '../../components/form/PickerInput';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { useFormatter } from '../../i18n/use-formatter';

/** Selects any earlier day, today or tomorrow. */
export function DaySwitcher({
    date,
    onChange,
}: {
    date: LocalDate;
    onChange(date: LocalDate): void;
}): ReactNode {
    const { t, today } = useFormatter();
    const tomorrow = addDays(today, 1);
    return (
        <Row>
            <IconButton
                icon='chevron-back'
                label={t('today.previousDay')}
                onPress={() => onChange(addDays(date, -1))}
            />
            <PickerInput
                mode='date'
                label={t('today.shownDay')}
                value={date}
                onChange={(value) =>
                    onChange(value > tomorrow ? tomorrow : value)
                }
            />
            <IconButton
                icon='chevron-forward'
                label={t('today.nextDay')}
                disabled={date >= tomorrow}
                onPress={() => onChange(addDays(date, 1))}
            />
        </Row>
    );
}
