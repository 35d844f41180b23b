import { LANGUAGE_TAGS } from '@marva/domain/locales';
import DateTimePicker, {
    DateTimePickerAndroid,
    type AndroidNativeProps,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSession } from '../../features/auth/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { AppDialog } from '../ui/AppDialog';
import { Button } from '../ui/Button';
import { Touchable } from '../ui/Touchable';
import { useInputStyles } from './Field';
import { PICKER_FLEX, PickerValue, type PickerInputProps } from './PickerValue';

/** A date on which no timezone changes its clock, so every wall time exists on the device. */
const TIME_REFERENCE_DATE = '2021-01-13';

/** The system's date or time picker. It works in the device's wall time; no instant is derived from it. */
export function PickerInput(props: PickerInputProps): ReactNode {
    const { mode, label, value, onChange, isInvalid } = props;
    const { t, locale, today, formatDate } = useFormatter();
    const styles = useInputStyles();
    const { weekStart } = useSession().user;
    const [draft, setDraft] = useState<Date | null>(null);
    const commitValue = (date: Date): void =>
        onChange(format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

    const openPicker = (): void => {
        Keyboard.dismiss();
        const date = parseISO(
            mode === 'date'
                ? `${value ?? today}T12:00`
                : `${TIME_REFERENCE_DATE}T${value ?? '08:00'}`,
        );
        if (Platform.OS === 'android')
            DateTimePickerAndroid.open({
                mode,
                value: date,
                is24Hour: true,
                firstDayOfWeek:
                    weekStart as AndroidNativeProps['firstDayOfWeek'],
                onValueChange: (_event, selected) => commitValue(selected),
            });
        else setDraft(date);
    };

    return (
        <>
            <Touchable
                aria-label={label}
                aria-valuetext={
                    value
                        ? mode === 'date'
                            ? formatDate(value)
                            : value
                        : undefined
                }
                onPress={openPicker}
                style={[
                    styles.box,
                    { flex: PICKER_FLEX[mode] },
                    isInvalid && styles.invalid,
                ]}
            >
                <PickerValue {...props} />
            </Touchable>
            {draft && (
                <AppDialog title={label} onDismiss={() => setDraft(null)}>
                    {/* iOS takes the hour cycle from the locale, and British English has a 24-hour clock. */}
                    <DateTimePicker
                        mode={mode}
                        display='spinner'
                        locale={LANGUAGE_TAGS[mode === 'time' ? 'en' : locale]}
                        value={draft}
                        // The native view has a fixed width, which can exceed the dialog's content.
                        style={{ alignSelf: 'center' }}
                        onValueChange={(_event, selected) => setDraft(selected)}
                    />
                    <Button
                        isCompact
                        label={t('common.done')}
                        onPress={() => {
                            commitValue(draft);
                            setDraft(null);
                        }}
                    />
                </AppDialog>
            )}
        </>
    );
}
