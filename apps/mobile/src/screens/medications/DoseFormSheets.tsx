import { markDose, moveDose } from '@marva/domain/medications/dose-mutations';
import { correctDoseTime } from '@marva/domain/medications/mark-mutations';
import type { DoseMark, MarkState } from '@marva/domain/medications/records';
import {
    toInstantNear,
    toLocalDate,
    toLocalDateTime,
} from '@marva/domain/time/zoned-time';
import { useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormSheet } from '../../components/form/FormSheet';
import { DateTimeField, PickerField } from '../../components/form/PickerFields';
import { TextField } from '../../components/form/TextField';
import { useEditedRecord } from '../../components/form/use-edited-record';
import {
    useEntryForm,
    type EntryForm,
} from '../../components/form/use-entry-form';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { ListCard } from '../../components/ui/Card';
import { useCircle } from '../../features/circles/queries';
import {
    getDoseSlot,
    getMarkReference,
    saveDoseMark,
    saveDoseMove,
    saveDoseTime,
} from '../../features/medications/mutations';
import {
    useDose,
    type Dose,
    type DoseParams,
} from '../../features/medications/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { getNow } from '../../lib/clock';
import type { ScreenProps } from '../../navigation/area';
import { DoseRow } from './DoseRow';

/** Follows the dose, and falls back to its first state if it is cancelled while the form is open. */
function useFormDose(params: DoseParams): Dose | undefined {
    const dose = useDose(params);
    const snapshot = useEditedRecord(dose);
    return dose ?? snapshot;
}

function MissingDose(): ReactNode {
    return (
        <MissingRecord
            title={useFormatter().t('medications.dose.title')}
            isSheet
        />
    );
}

function DoseFormSheet<Values extends FieldValues>({
    dose,
    children,
    ...sheet
}: {
    dose: Dose;
    form: EntryForm<Values>;
    title: string;
    submitLabel?: string;
    children: ReactNode;
}): ReactNode {
    return (
        <FormSheet {...sheet} subtitle={useCircle().patientName}>
            <ListCard>
                <DoseRow dose={dose} isInSheet />
            </ListCard>
            {children}
        </FormSheet>
    );
}

function MarkForm({
    dose,
    state,
}: {
    dose: Dose;
    state: MarkState;
}): ReactNode {
    const { t, today, timezone } = useFormatter();
    const isGiven = state === 'given';
    const [initialInstant] = useState(() =>
        toLocalDate(dose.scheduledAt, timezone) < today
            ? dose.scheduledAt
            : getNow(),
    );
    const form = useEntryForm({
        defaultValues: {
            note: '',
            ...toLocalDateTime(initialInstant, timezone),
        },
        schema: markDose.schema,
        buildInput: ({ date, time, note }) => ({
            ...getDoseSlot(dose),
            state,
            note,
            actedAt: isGiven
                ? toInstantNear(date, time, timezone, initialInstant)
                : null,
        }),
        fieldsByPath: {
            actedAt: 'time',
            ...(!isGiven && { date: 'note', time: 'note' }),
        },
        onSubmit: (input) => saveDoseMark(dose, input),
    });
    return (
        <DoseFormSheet
            dose={dose}
            form={form}
            title={t(`medications.mark.${state}.title`)}
            submitLabel={t(`medications.mark.${state}.submit`)}
        >
            {isGiven && (
                <DateTimeField
                    control={form.control}
                    dateName='date'
                    timeName='time'
                    label={t('medications.dose.timeGiven')}
                />
            )}
            <TextField
                control={form.control}
                name='note'
                label={t('common.optionalField', {
                    label: t(
                        isGiven ? 'common.note' : 'medications.dose.reason',
                    ),
                })}
                placeholder={t(`medications.mark.${state}.example`)}
            />
        </DoseFormSheet>
    );
}

function MoveForm({ dose }: { dose: Dose }): ReactNode {
    const { t, formatTime } = useFormatter();
    const form = useEntryForm({
        defaultValues: { toTime: formatTime(dose.scheduledAt) },
        schema: moveDose.schema,
        buildInput: ({ toTime }) => ({ ...getDoseSlot(dose), toTime }),
        onSubmit: saveDoseMove,
    });
    return (
        <DoseFormSheet
            dose={dose}
            form={form}
            title={t('medications.dose.move')}
        >
            <PickerField
                control={form.control}
                name='toTime'
                mode='time'
                label={t('medications.dose.newTime')}
                hint={t('medications.dose.moveHint')}
            />
        </DoseFormSheet>
    );
}

function TimeForm({ dose, mark }: { dose: Dose; mark: DoseMark }): ReactNode {
    const { t, timezone } = useFormatter();
    const form = useEntryForm({
        defaultValues: toLocalDateTime(mark.actedAt, timezone),
        schema: correctDoseTime.schema,
        buildInput: ({ date, time }) => ({
            ...getMarkReference(dose, mark),
            actedAt: toInstantNear(date, time, timezone, mark.actedAt),
        }),
        fieldsByPath: { actedAt: 'time' },
        onSubmit: saveDoseTime,
    });
    return (
        <DoseFormSheet
            dose={dose}
            form={form}
            title={t('medications.dose.changeTime')}
        >
            <DateTimeField
                control={form.control}
                dateName='date'
                timeName='time'
                label={t('medications.dose.timeGiven')}
            />
        </DoseFormSheet>
    );
}

export function GiveDoseSheet({ params }: ScreenProps<'GiveDose'>): ReactNode {
    const dose = useFormDose(params);
    return dose ? <MarkForm dose={dose} state='given' /> : <MissingDose />;
}

export function SkipDoseSheet({ params }: ScreenProps<'SkipDose'>): ReactNode {
    const dose = useFormDose(params);
    return dose ? <MarkForm dose={dose} state='skipped' /> : <MissingDose />;
}

export function MoveDoseSheet({ params }: ScreenProps<'MoveDose'>): ReactNode {
    const dose = useFormDose(params);
    return dose ? <MoveForm dose={dose} /> : <MissingDose />;
}

export function DoseTimeSheet({ params }: ScreenProps<'DoseTime'>): ReactNode {
    const dose = useFormDose(params);
    const mark = dose?.marks.find(({ id }) => id === params.markId);
    return dose && mark ? (
        <TimeForm dose={dose} mark={mark} />
    ) : (
        <MissingDose />
    );
}
