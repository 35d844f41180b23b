import { applyPatch, pickChangedFields } from '@marva/domain/collections';
import type { InputOf } from '@marva/domain/sync/mutation';
import {
    addVital,
    correctVital,
    vitalDeletion,
} from '@marva/domain/vitals/mutations';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type DescriptionContext,
    type MutationSummary,
} from '../sync/mutation-description';
import { deleteWithUndo, submitMutation } from '../sync/mutations';
import { formatReading, formatReadingValue } from './format';
import type { Reading } from './queries';

export type ReadingInput = InputOf<typeof addVital>;

/** Adds a reading, or corrects the fields of `original` that `input` changes. */
export function saveReading(
    input: ReadingInput,
    original?: Reading,
): Promise<void> {
    if (!original) return submitMutation(addVital, input);
    return submitMutation(correctVital, {
        ...pickChangedFields(original, input, [['value1', 'value2']]),
        id: original.id,
    });
}

export function deleteReading(id: string, message: string): Promise<void> {
    return deleteWithUndo(vitalDeletion, id, message);
}

function createSummarizer(
    titleKey: ParseKeys,
): (
    input: Partial<ReadingInput>,
    context: DescriptionContext,
) => MutationSummary {
    return (input, { formatter, findRecord }) => {
        const { t } = formatter;
        const { type, value1, value2, pulse, takenAt, mealContext, note } =
            applyPatch<Partial<ReadingInput>>(
                findRecord('vital', input.id) ?? {},
                input,
            );
        return {
            title: formatter.joinParts(
                t(titleKey),
                type && t(`vitals.types.${type}`),
            ),
            lines: [
                value1 !== undefined &&
                    (type
                        ? formatReading(formatter, { type, value1, value2 })
                        : formatReadingValue(formatter, { value1, value2 })),
                typeof pulse === 'number' &&
                    formatReading(formatter, { type: 'pulse', value1: pulse }),
                formatter.joinParts(
                    takenAt && formatter.formatDateTime(takenAt),
                    mealContext && t(`vitals.mealContexts.${mealContext}`),
                ),
                note,
            ],
        };
    };
}

export const vitalDescriptions = [
    describeMutation(addVital, createSummarizer('vitals.changes.add')),
    describeMutation(correctVital, createSummarizer('vitals.changes.correct')),
    describeMutation(
        vitalDeletion.remove,
        createSummarizer('vitals.changes.delete'),
    ),
    describeMutation(
        vitalDeletion.restore,
        createSummarizer('vitals.changes.restore'),
    ),
];
