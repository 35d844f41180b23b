import type { ReactNode } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';

export interface PickerInputProps {
    mode: 'date' | 'time';
    /** Read by screen readers. */
    label: string;
    /** `YYYY-MM-DD` or `HH:mm`; null shows `placeholder`. */
    value: string | null;
    onChange(value: string): void;
    placeholder?: string;
    isInvalid?: boolean;
}

/** A date's text is longer than a time's. */
export const PICKER_FLEX = { date: 4, time: 3 };

/** The icon and localized value inside a closed picker. */
export function PickerValue({
    mode,
    value,
    placeholder,
}: PickerInputProps): ReactNode {
    const { t, formatDay } = useFormatter();
    return (
        <>
            <Icon
                name={mode === 'date' ? 'calendar-outline' : 'time-outline'}
                size={18}
            />
            <AppText
                style={{ paddingVertical: 8 }}
                variant='input'
                color={value ? 'text' : 'caption'}
            >
                {value
                    ? mode === 'date'
                        ? formatDay(value)
                        : value
                    : (placeholder ?? t('common.notSet'))}
            </AppText>
        </>
    );
}
