import {
    giveAsNeededDose,
    markDose,
    moveDose,
} from '@marva/domain/medications/dose-mutations';
import {
    correctDoseTime,
    undoDoseMark,
} from '@marva/domain/medications/mark-mutations';
import {
    addMedication,
    editMedication,
    medicationDeletion,
    setMedicationStatus,
} from '@marva/domain/medications/mutations';
import type { InputOf } from '@marva/domain/sync/mutation';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type Summarizer,
} from '../sync/mutation-description';
import { formatSchedule } from './format';
import type { MedicationInput } from './mutations';

function createMedicationSummarizer(
    titleKey: ParseKeys,
): Summarizer<MedicationInput> {
    return (input, { formatter, findRecord }) => {
        const { t, joinParts, formatDate } = formatter;
        const {
            frequency,
            times = [],
            repeatDays = [],
            intervalDays = null,
            startDate,
            endDate,
            notifyOnMiss,
        } = input;
        return {
            title: joinParts(
                t(titleKey),
                input.name ?? findRecord('medication', input.id)?.name,
            ),
            lines: [
                input.doseText,
                frequency &&
                    formatSchedule(formatter, {
                        frequency,
                        times,
                        repeatDays,
                        intervalDays,
                    }),
                joinParts(
                    startDate &&
                        t('medications.from', { date: formatDate(startDate) }),
                    endDate &&
                        t('medications.until', { date: formatDate(endDate) }),
                    endDate === null && t('medications.form.noEndDate'),
                ),
                notifyOnMiss !== undefined &&
                    t(
                        notifyOnMiss
                            ? 'medications.alertOn'
                            : 'medications.alertOff',
                    ),
            ],
        };
    };
}

function createDoseSummarizer(
    titleKey: ParseKeys,
): Summarizer<InputOf<typeof markDose> & InputOf<typeof moveDose>> {
    return (
        { medicationId, doseText, date, time, toTime, actedAt, note },
        { formatter, findRecord },
    ) => {
        const { t, joinParts, formatDay, formatDateTime } = formatter;
        return {
            title: joinParts(
                t(titleKey),
                findRecord('medication', medicationId)?.name,
            ),
            lines: [
                joinParts(doseText, date && formatDay(date), time),
                toTime && joinParts(t('medications.dose.newTime'), toTime),
                actedAt &&
                    joinParts(
                        t('medications.dose.timeGiven'),
                        formatDateTime(actedAt),
                    ),
                note,
            ],
        };
    };
}

export const medicationDescriptions = [
    describeMutation(
        addMedication,
        createMedicationSummarizer('medications.form.addTitle'),
    ),
    describeMutation(
        editMedication,
        createMedicationSummarizer('medications.form.editTitle'),
    ),
    describeMutation(setMedicationStatus, (input, context) =>
        createMedicationSummarizer(
            `medications.setStatus.${input.status}.action`,
        )(input, context),
    ),
    describeMutation(
        medicationDeletion.remove,
        createMedicationSummarizer('medications.delete'),
    ),
    describeMutation(
        medicationDeletion.restore,
        createMedicationSummarizer('medications.restore'),
    ),
    describeMutation(markDose, (input, context) =>
        createDoseSummarizer(`medications.states.${input.state}`)(
            input,
            context,
        ),
    ),
    describeMutation(
        giveAsNeededDose,
        createDoseSummarizer('medications.states.given'),
    ),
    describeMutation(moveDose, createDoseSummarizer('medications.dose.move')),
    describeMutation(
        undoDoseMark,
        createDoseSummarizer('medications.dose.undoMark'),
    ),
    describeMutation(
        correctDoseTime,
        createDoseSummarizer('medications.dose.changeTime'),
    ),
];
