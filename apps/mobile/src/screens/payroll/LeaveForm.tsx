import { logShift } from '@marva/domain/payroll/shift-mutations';
import {
    listLeaveDates,
    MAX_LEAVE_DAYS,
    toPeriod,
} from '@marva/domain/payroll/shift-time';
import { countDaysBetween } from '@marva/domain/time/local-date';
import { toInstantRange } from '@marva/domain/time/period';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FieldPair } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { Banner } from '../../components/ui/Banner';
import { saveShift } from '../../features/payroll/mutations';
import { useFormatter } from '../../i18n/use-formatter';
import { ShiftFormSheet, type ShiftFormProps } from './ShiftFormSheet';

export function LeaveForm({
    profile,
    shift,
    initialDate,
}: ShiftFormProps): ReactNode {
    const { t, timezone, formatWeekday } = useFormatter();
    const newId = useNewId();
    const form = useEntryForm({
        defaultValues: {
            ...(shift
                ? toPeriod(shift, timezone)
                : { from: initialDate, to: initialDate }),
            note: shift?.note ?? '',
        },
        schema: logShift.schema,
        buildInput: ({ note, ...span }) => ({
            id: shift?.id ?? newId,
            caregiverId: profile.id,
            kind: 'leave' as const,
            note,
            ...toInstantRange(span, timezone),
        }),
        fieldsByPath: { start: 'from', end: 'to' },
        onSubmit: (input) => saveShift(input, shift),
    });
    const { control, getValues, setValue } = form;
    const [from, to] = useWatch({ control, name: ['from', 'to'] });
    const previousFromRef = useRef(from);
    const isNew = !shift;
    useEffect(() => {
        // A new one-day span stays one day long when `from` changes.
        const isSingleDay =
            isNew && getValues('to') === previousFromRef.current;
        if (isSingleDay || getValues('to') < from) setValue('to', from);
        previousFromRef.current = from;
    }, [from, isNew, getValues, setValue]);

    return (
        <ShiftFormSheet
            form={form}
            subject='leave'
            profile={profile}
            shift={shift}
        >
            <FieldPair>
                <PickerField
                    control={control}
                    name='from'
                    mode='date'
                    label={t('payroll.leave.from')}
                    isFlexible
                />
                <PickerField
                    control={control}
                    name='to'
                    mode='date'
                    label={t('payroll.leave.to')}
                    isFlexible
                />
            </FieldPair>
            {from <= to && countDaysBetween(from, to) < MAX_LEAVE_DAYS && (
                <Banner
                    icon='sunny-outline'
                    text={t('payroll.leave.countHint', {
                        days: t('payroll.dayCount', {
                            count: listLeaveDates(
                                { from, to },
                                profile.restWeekday,
                            ).length,
                        }),
                        weekday: formatWeekday(profile.restWeekday),
                    })}
                />
            )}
            <TextField
                control={control}
                name='note'
                label={t('common.optionalField', { label: t('common.note') })}
            />
        </ShiftFormSheet>
    );
}
