import { buildCaregiverInput } from '@marva/domain/testing/payroll-fixtures';
import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { ADMIN, FAMILY } from '../callers';
import {
    buildDeletionCases,
    buildListCase,
    onRecordOf,
} from '../case-builders';

const SHIFT_ACCESS = {
    allowed: ['admin', 'caregiver'],
    allowedForOthers: ADMIN,
};

/** The shift's caregiver is linked to the author's account. */
async function buildShiftStart({ runCase, authorId }) {
    return {
        id: randomUUID(),
        caregiverId: (await runCase('POST /caregivers', { userId: authorId }))
            .id,
        start: '2027-01-06T06:00:00Z',
    };
}

async function buildReceiptForm() {
    const image = await sharp({
        create: { width: 800, height: 1200, channels: 3, background: 'white' },
    })
        .jpeg()
        .toBuffer();
    const formData = new FormData();
    formData.append(
        'receipt',
        new Blob([image], { type: 'image/jpeg' }),
        'receipt.jpg',
    );
    return formData;
}

export const moneyCases = {
    'GET /caregivers': buildListCase('POST /caregivers', ADMIN),
    'POST /caregivers': {
        allowed: ADMIN,
        buildInput: ({ text, userIds }) =>
            buildCaregiverInput({
                id: randomUUID(),
                name: text,
                userId: userIds.caregiver,
                visaExpiryDate: '2027-02-01',
            }),
    },
    'PATCH /caregivers/:id': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /caregivers', { baseRate: 45 }),
    },
    'DELETE /caregivers/:id': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /caregivers'),
    },

    'GET /shifts': buildListCase('POST /shifts', SHIFT_ACCESS.allowed),
    'POST /shifts': {
        ...SHIFT_ACCESS,
        buildInput: async (setup) => ({
            ...(await buildShiftStart(setup)),
            end: '2027-01-06T14:00:00Z',
            note: setup.text,
        }),
    },
    'POST /shifts/start': { ...SHIFT_ACCESS, buildInput: buildShiftStart },
    'PATCH /shifts/:id': {
        ...SHIFT_ACCESS,
        buildInput: onRecordOf('POST /shifts', { note: 'Edited' }),
    },
    ...buildDeletionCases('/shifts', SHIFT_ACCESS),
    'POST /shifts/:id/approve': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /shifts'),
    },
    'POST /shifts/:id/reject': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /shifts'),
    },
    'POST /shifts/approve': {
        allowed: ADMIN,
        ignoresUnknownIds: true,
        buildInput: async (setup) => ({
            shifts: [await onRecordOf('POST /shifts')(setup)],
        }),
    },

    'GET /payslips': buildListCase('POST /payslips', ADMIN),
    'POST /payslips': {
        allowed: ADMIN,
        buildInput: async ({ runCase, text }) => ({
            id: randomUUID(),
            caregiverId: (await runCase('POST /shifts/:id/approve')).changes[0]
                .record.caregiverId,
            month: '2027-01',
            adjustments: [{ label: text, amount: 50, kind: 'addition' }],
        }),
    },
    'DELETE /payslips/:id': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /payslips'),
    },
    'POST /payslips/:id/finalize': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /payslips'),
    },
    'POST /payslips/:id/expense': {
        allowed: ADMIN,
        buildInput: onRecordOf('POST /payslips/:id/finalize'),
    },

    'GET /expenses': buildListCase('POST /expenses', FAMILY),
    'POST /expenses': {
        allowed: FAMILY,
        buildInput: ({ text, userIds }) => ({
            id: randomUUID(),
            amount: 120.5,
            category: 'medical',
            date: '2027-01-05',
            payerId: userIds.family,
            note: text,
        }),
    },
    'PATCH /expenses/:id': {
        allowed: FAMILY,
        buildInput: onRecordOf('POST /expenses', { amount: 99 }),
    },
    ...buildDeletionCases('/expenses', { allowed: FAMILY }),
    'POST /expenses/:id/receipt': {
        allowed: FAMILY,
        buildInput: async (setup) =>
            onRecordOf('POST /expenses', {
                formData: await buildReceiptForm(),
            })(setup),
    },
    'GET /expenses/:id/receipt': {
        allowed: FAMILY,
        buildInput: onRecordOf('POST /expenses/:id/receipt'),
    },
    'DELETE /expenses/:id/receipt': {
        allowed: FAMILY,
        buildInput: onRecordOf('POST /expenses/:id/receipt'),
    },
};
