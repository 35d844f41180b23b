import { TEST_TIMEZONE } from '@marva/server/testing/test-server';
import { randomUUID } from 'node:crypto';
import { ADMIN, ANYONE, MEMBERS, NON_EXPERTS, USERS } from '../callers';
import { onRecordOf } from '../case-builders';

export const accountCases = {
    'GET /health': { allowed: ANYONE },
    'GET /ready': { allowed: ANYONE },
    'POST /v1/auth/sessions': {
        allowed: ANYONE,
        buildInput: async ({ server }) => ({
            provider: 'google',
            idToken: await server.issueIdToken({ sub: randomUUID() }),
        }),
    },
    'POST /v1/auth/sessions/current/renew': { allowed: USERS },
    'DELETE /v1/auth/sessions/current': {
        allowed: USERS,
        isUnrepeatable: true,
    },
    'GET /v1/me': { allowed: USERS },
    'PATCH /v1/me': {
        allowed: USERS,
        buildInput: ({ text }) => ({
            displayName: text,
            muteCategories: ['memberJoined'],
            unmuteCategories: ['note'],
        }),
    },
    'DELETE /v1/me': { allowed: USERS, isUnrepeatable: true },
    'PUT /v1/me/push-token': {
        allowed: USERS,
        buildInput: ({ text }) => ({ token: text }),
    },
    'GET /v1/notifications': { allowed: USERS },
    'POST /v1/notifications/read': { allowed: USERS },

    'GET /v1/circles': { allowed: USERS },
    'POST /v1/circles': {
        allowed: NON_EXPERTS,
        buildInput: ({ text }) => ({
            id: randomUUID(),
            patientName: text,
            timezone: TEST_TIMEZONE,
        }),
    },
    'POST /v1/circles/join': {
        allowed: NON_EXPERTS,
        sharesCircleData: true,
        buildInput: async ({ runCase }) => ({
            code: (await runCase('POST /invites')).code,
        }),
    },
    'GET /changes': { allowed: MEMBERS },
    'PATCH /': {
        allowed: ADMIN,
        buildInput: ({ text }) => ({ allergies: text }),
    },
    'POST /contacts': {
        allowed: ADMIN,
        buildInput: ({ text }) => ({
            id: randomUUID(),
            name: text,
            phone: '04-000-1234',
        }),
    },
    'DELETE /contacts/:id': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /contacts'),
    },
    'DELETE /': {
        allowed: ADMIN,
        isUnrepeatable: true,
        buildInput: async ({ runCase }) => ({
            patientName: (await runCase('GET /v1/circles')).items[0]
                .patientName,
        }),
    },
    'POST /status-note': {
        allowed: MEMBERS,
        buildInput: ({ text }) => ({ statusNote: text }),
    },
    'GET /invites': { allowed: ADMIN },
    'POST /invites': { allowed: ADMIN, buildInput: () => ({ role: 'family' }) },
    'GET /members': { allowed: MEMBERS },
    'PATCH /members/:userId': {
        allowed: ADMIN,
        buildInput: ({ authorId }) => ({ userId: authorId, role: 'admin' }),
    },
    'DELETE /members/:userId': {
        allowed: MEMBERS,
        allowedForOthers: ADMIN,
        ignoresUnknownIds: true,
        isUnrepeatable: true,
        buildInput: ({ authorId }) => ({ userId: authorId }),
    },
};
