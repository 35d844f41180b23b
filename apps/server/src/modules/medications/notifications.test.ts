import {
    giveAsNeededDose,
    markDose,
} from '@marva/domain/medications/dose-mutations';
import {
    correctDoseTime,
    undoDoseMark,
} from '@marva/domain/medications/mark-mutations';
import {
    editMedication,
    medicationDeletion,
    setMedicationStatus,
} from '@marva/domain/medications/mutations';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMedication } from '../../testing/medications';
import { setUpTestServer } from '../../testing/server-suite';
import { sweepMissedDoses } from './missed-dose-sweep';

const server = setUpTestServer();
let circle;
let slots;

beforeEach(async () => {
    circle = await server.createCircle();
    slots = [];
    for (let index = 0; index < 4; index++)
        slots.push(await createMedication(circle.admin));
});

function setClock(localDateTime) {
    server.clock.setNow(new Date(`${localDateTime}+02:00`).toISOString());
}

/** Lists `field` of each notification about a medication or a dose, oldest first. */
async function listInboxValues(member, field, locale = 'en') {
    const { body } = await member.sendRequest(
        'GET',
        `/v1/notifications?locale=${locale}`,
    );
    return body.items
        .filter(({ category }) => category !== 'memberJoined')
        .map((item) => item[field])
        .reverse();
}

async function submitMark(slot, state = 'given', member = circle.caregiver) {
    const markId = randomUUID();
    await member.submitMutation(markDose, { ...slot, state }, markId);
    return { ...slot, markId };
}

describe('a medication change', () => {
    test('a setup sends one notification to each role that gives doses, except the actor', async () => {
        const { admin, family, caregiver, professional } = circle;
        expect(
            await Promise.all(
                [admin, family, caregiver, professional].map((member) =>
                    listInboxValues(member, 'path'),
                ),
            ),
        ).toEqual([[], ['/medications'], ['/medications'], []]);
    });

    test('an addition is announced again once the previous one is read or an hour old', async () => {
        await circle.family.sendRequest('POST', '/v1/notifications/read', {});
        await createMedication(circle.admin);
        expect(await listInboxValues(circle.family, 'id')).toHaveLength(2);
        setClock('2027-01-07T13:05');
        await createMedication(circle.admin);
        expect(await listInboxValues(circle.caregiver, 'id')).toHaveLength(2);
    });

    test('every later change is announced, and one of all medications once', async () => {
        const { admin, caregiver } = circle;
        const id = slots[0].medicationId;
        for (const patch of [
            { doseText: '10 mg' },
            { doseText: '20 mg' },
            { notifyOnMiss: false },
        ])
            await admin.submitMutation(editMedication, { id, ...patch });
        for (const status of ['paused', 'active', 'paused'])
            for (const { medicationId } of slots)
                await admin.submitMutation(setMedicationStatus, {
                    id: medicationId,
                    status,
                });
        await admin.submitMutation(setMedicationStatus, {
            id,
            status: 'stopped',
        });
        await admin.submitMutation(medicationDeletion.remove, { id });
        await admin.submitMutation(medicationDeletion.restore, { id });
        expect(await listInboxValues(caregiver, 'title')).toEqual(
            [
                'added',
                'changed',
                'changed',
                'paused',
                'resumed',
                'paused',
                'stopped',
                'deleted',
                'added',
            ].map((change) => `Medication ${change}`),
        );
        expect((await listInboxValues(caregiver, 'path'))[1]).toBe(
            `/medications/${id}`,
        );
    });

    test('has a preference of its own', async () => {
        await circle.family.sendRequest('PATCH', '/v1/me', {
            muteCategories: ['medicationChanged'],
        });
        await circle.admin.submitMutation(medicationDeletion.remove, {
            id: slots[0].medicationId,
        });
        await submitMark(slots[1], 'skipped');
        expect(await listInboxValues(circle.family, 'category')).toEqual([
            'medicationChanged',
            'doseSkipped',
        ]);
    });
});

describe('a dose notification', () => {
    test.each([
        ['en', '08:00 (7 January)'],
        ['he', '08:00 (7 בינואר)'],
        ['ru', '08:00 (7 января)'],
        ['ar', '08:00 (7 كانون الثاني)'],
    ])(
        'names the date of an earlier day in %s',
        async (locale, expectedLabel) => {
            setClock('2027-01-08T00:30');
            const reference = await submitMark(slots[0]);
            await circle.admin.submitMutation(
                undoDoseMark,
                await submitMark(slots[0], 'given', circle.admin),
            );
            await circle.admin.submitMutation(undoDoseMark, reference);
            await sweepMissedDoses(server.context);
            await submitMark(slots[1]);
            await sweepMissedDoses(server.context);
            expect(
                (await listInboxValues(circle.family, 'body', locale)).slice(1),
            ).toEqual(Array(6).fill(expect.stringContaining(expectedLabel)));
        },
    );

    test('about a second Given opens that dose', async () => {
        await submitMark(slots[0]);
        await submitMark(slots[0], 'given', circle.admin);
        const [{ id }] = await circle.admin.listItems('/dose-records');
        expect((await listInboxValues(circle.family, 'path')).at(-1)).toBe(
            `/doses/2027-01-07/${id}`,
        );
    });

    test('counts a skip among late marks', async () => {
        await sweepMissedDoses(server.context);
        for (const slot of slots)
            await submitMark(slot, slot === slots[1] ? 'skipped' : 'given');
        expect((await listInboxValues(circle.family, 'body')).at(-1)).toBe(
            '4 doses for 08:00 are now recorded. Given: 3. Skipped: 1.',
        );
    });

    test('follows an undo and the next mark of that time, but not a corrected time', async () => {
        const { caregiver, family } = circle;
        for (const reference of [
            await submitMark(slots[0]),
            await submitMark(slots[1]),
        ])
            await caregiver.submitMutation(undoDoseMark, reference);
        await caregiver.submitMutation(
            undoDoseMark,
            await submitMark(slots[2]),
        );
        const { status } = await caregiver.submitMutation(correctDoseTime, {
            ...(await submitMark(slots[2])),
            actedAt: '2027-01-07T08:05+02:00',
        });
        expect(status).toBe(200);
        expect((await listInboxValues(family, 'category')).slice(1)).toEqual([
            'doseMarked',
            'doseUndone',
            'doseMarked',
            'doseUndone',
            'doseMarked',
        ]);
    });

    test('gives the time of giving for an as-needed dose', async () => {
        const { medicationId } = await createMedication(circle.admin, {
            frequency: 'asNeeded',
        });
        await submitMark(slots[0]);
        await circle.caregiver.submitMutation(giveAsNeededDose, {
            id: randomUUID(),
            medicationId,
            actedAt: '2027-01-07T08:00+02:00',
        });
        expect((await listInboxValues(circle.family, 'body')).at(-1)).toBe(
            'An as-needed dose was given at 08:00.',
        );

        const [{ date, marks }] = await circle.admin.listItems(
            `/dose-records?medicationId=${medicationId}`,
        );
        await circle.caregiver.submitMutation(undoDoseMark, {
            medicationId,
            date,
            markId: marks[0].id,
        });
        expect(await listInboxValues(circle.family, 'body')).toContain(
            'The as-needed dose at 08:00 is no longer recorded.',
        );
    });

    test('words a skip as deliberate in Russian', async () => {
        await submitMark(slots[0], 'skipped');
        expect(
            (await listInboxValues(circle.family, 'body', 'ru')).at(-1),
        ).toBe('Приём в 08:00 решили пропустить.');
    });
});
