import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { addMedication } from '../medications/mutations';
import { createTestCircle } from '../testing/test-circle';
import { parseInput } from '../validation/parse-input';
import { addVital } from '../vitals/mutations';
import {
    buildPatientSummary,
    SUMMARY_SECTIONS,
    summarySchema,
} from './summary';

function buildSources() {
    const circle = createTestCircle();
    for (const [mutation, input] of [
        [
            addMedication,
            {
                name: 'Methotrexate',
                doseText: '10 mg',
                times: ['08:00'],
                frequency: 'weekdays',
                repeatDays: [1],
            },
        ],
        [
            addMedication,
            {
                name: 'Inactive',
                doseText: '1',
                times: ['08:00'],
                active: false,
            },
        ],
        [
            addMedication,
            {
                name: 'Ended',
                doseText: '1',
                times: ['20:00'],
                endDate: '2027-01-07',
            },
        ],
        [
            addMedication,
            {
                name: 'Not started',
                doseText: '1',
                times: ['08:00'],
                startDate: '2027-02-01',
            },
        ],
        [
            addVital,
            {
                type: 'bp',
                value1: 140,
                value2: 90,
                takenAt: '2027-01-05T06:00:00.000Z',
            },
        ],
        [
            addVital,
            {
                type: 'bp',
                value1: 128,
                value2: 79,
                takenAt: '2027-01-06T06:00:00.000Z',
                note: 'Private note',
            },
        ],
        [
            addVital,
            { type: 'weight', value1: 70, takenAt: '2026-11-01T06:00:00.000Z' },
        ],
    ]) {
        expect(
            circle.applyMutation('admin', mutation, {
                id: randomUUID(),
                ...input,
            }).error,
        ).toBeUndefined();
    }
    return {
        circle: {
            ...circle.getRecord('circle', circle.id),
            birthYear: 1941,
            conditions: 'Arthritis',
            allergies: 'Penicillin',
        },
        medications: circle.listRecords('medication'),
        readings: circle.listRecords('vital'),
        now: '2027-01-07T22:30:00.000Z',
    };
}

test('a summary holds the current medications and the latest recent readings, and no name, id or note', () => {
    const summary = buildPatientSummary(buildSources(), SUMMARY_SECTIONS);
    expect(summary).toEqual({
        profile: {
            birthYear: 1941,
            conditions: 'Arthritis',
            allergies: 'Penicillin',
        },
        medications: [
            {
                name: 'Methotrexate',
                doseText: '10 mg',
                frequency: 'weekdays',
                times: ['08:00'],
                repeatDays: [1],
                intervalDays: null,
            },
        ],
        vitals: [
            {
                type: 'bp',
                value1: 128,
                value2: 79,
                takenAt: '2027-01-06T06:00:00.000Z',
            },
        ],
    });
    expect(parseInput(summarySchema, summary)).toEqual(summary);
});

test('a section that was not chosen is absent', () => {
    expect(
        Object.keys(
            parseInput(
                summarySchema,
                buildPatientSummary(buildSources(), ['vitals']),
            ),
        ),
    ).toEqual(['vitals']);
});
