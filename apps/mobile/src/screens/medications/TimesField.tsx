import { MAX_TIME_COUNT } from '@marva/domain/medications/mutations';
import type { LocalTime } from '@marva/domain/time/local-date';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Field, type BoundFieldProps } from '../../components/form/Field';
import { PickerInput } from '../../components/form/PickerInput';
import { TimezoneNote } from '../../components/layout/TimezoneNote';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Row } from '../../components/ui/Stack';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsStackedLayout } from '../../styles/use-layout';

/** An added time is the first of these that is not in use. */
const SUGGESTED_TIMES = [8, 20, 14, 22, 12, 18, 6, 10, 16, 0, 2, 4].map(
    (hour) => `${String(hour).padStart(2, '0')}:00`,
);

const styles = StyleSheet.create({
    cell: { flexBasis: '48%' },
    removableCell: { minWidth: 150 },
    stackedCell: { flexBasis: '100%' },
});

/** Holds a list of `HH:mm` times. */
export function TimesField<Values extends FieldValues>({
    control,
    name,
    label,
}: BoundFieldProps<Values>): ReactNode {
    const { t } = useFormatter();
    const { field, fieldState } = useController({ control, name });
    const isStacked = useIsStackedLayout();
    const times: LocalTime[] = field.value;
    return (
        <Field label={label} error={fieldState.error?.message}>
            <Row isWrapping>
                {times.map((time, index) => (
                    <Row
                        key={index}
                        gap={0}
                        style={[
                            styles.cell,
                            times.length > 1 && styles.removableCell,
                            isStacked && styles.stackedCell,
                        ]}
                    >
                        <PickerInput
                            mode='time'
                            label={t('medications.form.timeLabel', {
                                position: index + 1,
                            })}
                            value={time}
                            onChange={(value) =>
                                field.onChange(
                                    times.map((item, itemIndex) =>
                                        itemIndex === index ? value : item,
                                    ),
                                )
                            }
                        />
                        {times.length > 1 && (
                            <IconButton
                                isPlain
                                icon='close-circle-outline'
                                label={t('medications.form.removeTime', {
                                    time,
                                })}
                                onPress={() =>
                                    field.onChange(
                                        times.filter(
                                            (_, itemIndex) =>
                                                itemIndex !== index,
                                        ),
                                    )
                                }
                            />
                        )}
                    </Row>
                ))}
                {times.length < MAX_TIME_COUNT && (
                    <Button
                        variant='text'
                        icon='add'
                        label={t('medications.form.addTime')}
                        onPress={() =>
                            void field.onChange([
                                ...times,
                                SUGGESTED_TIMES.find(
                                    (time) => !times.includes(time),
                                ),
                            ])
                        }
                    />
                )}
            </Row>
            <TimezoneNote />
        </Field>
    );
}
