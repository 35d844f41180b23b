import { applyPatch } from '@marva/domain/collections';
import {
    addVital,
    correctVital,
    vitalDeletion,
} from '@marva/domain/vitals/mutations';
import type { ParseKeys } from 'i18next';
import {
    describeMutation,
    type Summarizer,
} from '../sync/mutation-description';
import { formatReading, formatReadingValue } from './format';
import type { ReadingInput } from './mutations';

function createSummarizer(titleKey: ParseKeys): Summarizer<ReadingInput> {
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
