import { WORK_KINDS } from '@marva/domain/payroll/records';
import { logShift } from '@marva/domain/payroll/shift-mutations';
import {
    countElapsedMinutes,
    suggestShiftInterval,
    suggestShiftKind,
} from '@marva/domain/payroll/shift-time';
import {
    addDays,
    countDaysBetween,
    type LocalDate,
    type LocalTime,
} from '@marva/domain/time/local-date';
import { type InstantRange } from '@marva/domain/time/period';
import { toInstantNear, toLocalDateTime } from '@marva/domain/time/zoned-time';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField, SwitchField } from '../../components/form/ChoiceFields';
import { DateTimeField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { useEntryForm } from '../../components/form/use-entry-form';
import { useNewId } from '../../components/form/use-new-id';
import { formatDuration } from '../../features/payroll/format';
import { saveShift, saveShiftChanges } from '../../features/payroll/mutations';
import { useShifts } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import { ShiftFormSheet, type ShiftFormProps } from './ShiftFormSheet';

type WallInterval = Record<
    'start' | 'end',
    { date: LocalDate; time: LocalTime }
>;

export function WorkShiftForm({
    profile,
    shift,
    initialDate,
}: ShiftFormProps): ReactNode {
    const formatter = useFormatter();
    const { t, timezone } = formatter;
    const newId = useNewId();
    const shifts = useShifts(profile.id);
    const [initial] = useState<InstantRange>(() =>
        shift
            ? { start: shift.start, end: shift.end ?? getNow() }
            : suggestShiftInterval(shifts, initialDate, timezone),
    );
    const readInterval = ({ start, end }: WallInterval): InstantRange => ({
        start: toInstantNear(start.date, start.time, timezone, initial.start),
        end: toInstantNear(end.date, end.time, timezone, initial.end),
    });
    const initialKind = suggestShiftKind(
        shift ?? initial,
        profile.restWeekday,
        timezone,
    );
    const form = useEntryForm({
        defaultValues: {
            start: toLocalDateTime(initial.start, timezone),
            end: toLocalDateTime(initial.end, timezone),
            isRunning: shift?.end === null,
            kind: shift?.kind ?? initialKind,
            note: shift?.note ?? '',
        },
        schema: logShift.schema,
        buildInput: (values) => ({
            ...values,
            ...readInterval(values),
            id: shift?.id ?? newId,
            caregiverId: profile.id,
        }),
        fieldsByPath: { start: 'start.time', end: 'end.time' },
        onSubmit: (input): Promise<void> =>
            shift && isRunning
                ? saveShiftChanges({ ...input, end: undefined }, shift)
                : saveShift(input, shift),
    });
    const { control, getValues, setValue } = form;
    const [start, end, isRunning] = useWatch({
        control,
        name: ['start', 'end', 'isRunning'],
    });
    const interval = readInterval({ start, end });

    // The end date moves with the start date.
    const startDateRef = useRef(start.date);
    useEffect(() => {
        setValue(
            'end.date',
            addDays(
                getValues('end.date'),
                countDaysBetween(startDateRef.current, start.date),
            ),
        );
        startDateRef.current = start.date;
    }, [start.date, getValues, setValue]);

    // The kind follows the times until the user chooses one.
    const [isKindChosen, setIsKindChosen] = useState(
        (shift?.kind ?? initialKind) !== initialKind,
    );
    const suggestedKind = suggestShiftKind(
        isRunning ? { ...interval, end: null } : interval,
        profile.restWeekday,
        timezone,
    );
    useEffect(() => {
        if (!isKindChosen) setValue('kind', suggestedKind);
    }, [isKindChosen, suggestedKind, setValue]);

    return (
        <ShiftFormSheet
            form={form}
            subject='shift'
            profile={profile}
            shift={shift}
        >
            <DateTimeField
                control={control}
                dateName='start.date'
                timeName='start.time'
                label={t('payroll.shift.start')}
            />
            {shift?.end === null && (
                <SwitchField
                    control={control}
                    name='isRunning'
                    label={t('payroll.shift.isRunning')}
                />
            )}
            {!isRunning && (
                <DateTimeField
                    control={control}
                    dateName='end.date'
                    timeName='end.time'
                    label={t('payroll.shift.end')}
                    hint={
                        interval.end > interval.start
                            ? t('payroll.shift.length', {
                                  duration: formatDuration(
                                      formatter,
                                      countElapsedMinutes(interval),
                                  ),
                              })
                            : t('payroll.shift.overnightHint')
                    }
                />
            )}
            <ChoiceField
                control={control}
                name='kind'
                label={t('payroll.shift.kind')}
                columnCount={3}
                choices={WORK_KINDS.map((value) => ({
                    value,
                    label: t(`payroll.kinds.${value}`),
                }))}
                onSelect={() => setIsKindChosen(true)}
            />
            <TextField
                control={control}
                name='note'
                label={t('common.optionalField', { label: t('common.note') })}
            />
        </ShiftFormSheet>
    );
}
