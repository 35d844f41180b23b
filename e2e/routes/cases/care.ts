import { TEST_NOW } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { ADMIN, CARE_TEAM, FAMILY, MEMBERS } from '../callers';
import {
    buildDeletionCases,
    buildListCase,
    onRecordOf,
} from '../case-builders';

const TODAY = '2027-01-07';
const OBSERVATION_ACCESS = { allowed: MEMBERS, allowedForOthers: ADMIN };
const MARK_ACCESS = { allowed: CARE_TEAM, allowedForOthers: ADMIN };
const TASK_ACCESS = { allowed: CARE_TEAM, allowedForOthers: FAMILY };

async function createDose({ runCase }) {
    return {
        medicationId: (await runCase('POST /medications')).id,
        date: TODAY,
        time: '13:00',
    };
}

async function createMark({ runCase }) {
    const { medicationId, date, changes } = await runCase(
        'POST /dose-events/mark',
    );
    return { medicationId, date, markId: changes[0].record.marks[0].id };
}

export const careCases = {
    'GET /vitals': buildListCase('POST /vitals', MEMBERS),
    'POST /vitals': {
        allowed: MEMBERS,
        buildInput: ({ text }) => ({
            id: randomUUID(),
            type: 'bp',
            value1: 128,
            value2: 82,
            note: text,
        }),
    },
    'PATCH /vitals/:id': {
        ...OBSERVATION_ACCESS,
        buildInput: onRecordOf('POST /vitals', { value1: 130 }),
    },
    ...buildDeletionCases('/vitals', OBSERVATION_ACCESS),

    'GET /notes': buildListCase('POST /notes', MEMBERS),
    'POST /notes': {
        allowed: MEMBERS,
        buildInput: ({ text }) => ({ id: randomUUID(), text }),
    },
    'PATCH /notes/:id': {
        ...OBSERVATION_ACCESS,
        buildInput: onRecordOf('POST /notes', { text: 'Edited' }),
    },
    ...buildDeletionCases('/notes', OBSERVATION_ACCESS),

    'GET /medications': buildListCase('POST /medications', MEMBERS),
    'GET /deleted-medications': buildListCase(
        'DELETE /medications/:id',
        MEMBERS,
    ),
    'POST /medications': {
        allowed: FAMILY,
        buildInput: ({ text }) => ({
            id: randomUUID(),
            name: text,
            doseText: '5 mg',
            times: ['13:00'],
        }),
    },
    'PATCH /medications/:id': {
        allowed: FAMILY,
        buildInput: onRecordOf('POST /medications', { times: ['14:00'] }),
    },
    'POST /medications/:id/status': {
        allowed: FAMILY,
        buildInput: onRecordOf('POST /medications', { status: 'paused' }),
    },
    ...buildDeletionCases('/medications', { allowed: FAMILY }),

    'GET /dose-events': buildListCase('POST /medications', MEMBERS),
    'GET /dose-records': buildListCase('POST /dose-events/mark', MEMBERS),
    'POST /dose-events': {
        allowed: CARE_TEAM,
        buildInput: async ({ runCase }) => ({
            id: randomUUID(),
            medicationId: (
                await runCase('POST /medications', { frequency: 'asNeeded' })
            ).id,
        }),
    },
    'POST /dose-events/mark': {
        allowed: CARE_TEAM,
        buildInput: async (setup) => ({
            ...(await createDose(setup)),
            state: 'given',
        }),
    },
    'POST /dose-events/move': {
        allowed: CARE_TEAM,
        buildInput: async (setup) => ({
            ...(await createDose(setup)),
            toTime: '18:00',
        }),
    },
    'POST /dose-events/undo': { ...MARK_ACCESS, buildInput: createMark },
    'POST /dose-events/correct-time': {
        ...MARK_ACCESS,
        buildInput: async (setup) => ({
            ...(await createMark(setup)),
            actedAt: TEST_NOW,
        }),
    },

    'GET /task-templates': buildListCase('POST /task-templates', MEMBERS),
    'POST /task-templates': {
        allowed: FAMILY,
        buildInput: ({ text, userIds }) => ({
            id: randomUUID(),
            title: text,
            repeatDays: [4],
            assigneeId: userIds.family,
        }),
    },
    'PATCH /task-templates/:id': {
        allowed: FAMILY,
        buildInput: onRecordOf('POST /task-templates', { repeatDays: [5] }),
    },
    ...buildDeletionCases('/task-templates', { allowed: FAMILY }),

    'GET /task-instances': buildListCase('POST /task-instances', MEMBERS),
    'POST /task-instances': {
        allowed: CARE_TEAM,
        buildInput: ({ text }) => ({ id: randomUUID(), title: text }),
    },
    'PATCH /task-instances/:id': {
        ...TASK_ACCESS,
        buildInput: onRecordOf('POST /task-instances', { title: 'Edited' }),
    },
    'POST /task-instances/:id/take': {
        allowed: CARE_TEAM,
        buildInput: onRecordOf('POST /task-instances'),
    },
    ...buildDeletionCases('/task-instances', TASK_ACCESS),
};
