import { markDose, moveDose } from '@marva/domain/medications/dose-mutations';
import { undoDoseMark } from '@marva/domain/medications/mark-mutations';
import { medicationDeletion } from '@marva/domain/medications/mutations';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { createMedication } from '../../testing/medications';
import { connectSocket, setUpTestServer } from '../../testing/server-suite';
import { sweepMissedDoses } from './missed-dose-sweep';

const server = setUpTestServer();
let circle;

beforeEach(async () => {
    await server.context.db.deleteFrom('circles').execute();
    circle = await server.createCircle();
    for (const member of [circle.family, circle.caregiver])
        await member.sendRequest('PATCH', '/v1/me', {
            muteCategories: ['medicationChanged'],
        });
    server.pushMessages.length = 0;
});

async function runSweepAt(localDateTime) {
    server.clock.setNow(new Date(`${localDateTime}+02:00`).toISOString());
    await sweepMissedDoses(server.context);
}

function listPushTitles(member) {
    return server.pushMessages
        .filter(({ userIds }) => userIds.includes(member.id))
        .map(({ title }) => title);
}

describe('GET /dose-events', () => {
    test('lists untouched doses of a medication created with the basic fields', async () => {
        const medication = {
            id: randomUUID(),
            name: 'Ramipril',
            doseText: '5 mg',
            times: ['08:00', '20:00'],
            startDate: '2027-01-07',
            endDate: null,
            notifyOnMiss: true,
            active: true,
        };
        await circle.admin.sendCircleRequest(
            'POST',
            '/medications',
            medication,
        );
        expect(
            await circle.professional.listItems('/medications'),
        ).toMatchObject([medication]);
        const pendingDose = {
            id: expect.any(String),
            medicationId: medication.id,
            state: 'pending',
            actedBy: null,
            actedAt: null,
            note: null,
        };
        expect(
            await circle.professional.listItems(
                '/dose-events?from=2027-01-08&to=2027-01-08',
            ),
        ).toMatchObject([
            { ...pendingDose, scheduledAt: '2027-01-08T06:00:00.000Z' },
            { ...pendingDose, scheduledAt: '2027-01-08T18:00:00.000Z' },
        ]);
    });

    test.each([
        'from=2027-01-08&to=2027-01-07',
        'from=2027-01-01&to=2027-04-11',
        'from=1900-01-01',
    ])('refuses %s', async (query) => {
        expect(
            await circle.admin.sendCircleRequest(
                'GET',
                `/dose-events?${query}`,
            ),
        ).toMatchObject({
            status: 422,
            body: { error: { details: { issues: [{ path: 'to' }] } } },
        });
    });
});

describe('POST /dose-events/mark', () => {
    test('20 simultaneous marks leave one winner, whom every conflict names', async () => {
        const slot = await createMedication(circle.admin);
        const members = [];
        for (let index = 0; index < 20; index++)
            members.push(
                await server.addMember(
                    circle.admin,
                    'caregiver',
                    `Member ${index}`,
                ),
            );
        const responses = await Promise.all(
            members.map((member) =>
                member.submitMutation(markDose, { ...slot, state: 'given' }),
            ),
        );

        const winner =
            members[responses.findIndex(({ status }) => status === 200)];
        expect(
            responses
                .filter(({ status }) => status === 409)
                .map(({ body }) => body.error.details.actorName),
        ).toEqual(Array(19).fill(winner.name));
        const [dose] = await circle.admin.listItems('/dose-events');
        expect(dose).toMatchObject({ state: 'given', actedBy: winner.id });
        expect(dose.marks).toHaveLength(20);
    });

    test('doses of one time share a push, and each mark emits dose.updated', async () => {
        const slots = [
            await createMedication(circle.admin),
            await createMedication(circle.admin),
        ];
        const { events } = await connectSocket(server.url, circle.family.token);
        for (const slot of slots)
            await circle.admin.submitMutation(markDose, {
                ...slot,
                state: 'given',
            });
        expect(
            [circle.admin, circle.family, circle.caregiver].map(listPushTitles),
        ).toEqual([[], ['Dose given'], []]);
        await expect
            .poll(() => events.filter(({ name }) => name === 'dose.updated'))
            .toHaveLength(2);
    });
});

describe('late marks of four doses of one time', () => {
    const DUPLICATE_TITLE = 'A dose may have been given twice';
    let slots;

    async function markGiven(member, markedSlots) {
        for (const slot of markedSlots)
            await member.submitMutation(markDose, {
                ...slot,
                state: 'given',
                recordedAt: '2027-01-07T08:05+02:00',
            });
    }

    function listCorrectionBodies() {
        return server.pushMessages
            .filter(({ title }) => title.startsWith('Correction'))
            .map(({ body }) => body);
    }

    beforeEach(async () => {
        slots = [];
        for (let index = 0; index < 4; index++)
            slots.push(await createMedication(circle.admin));
        await runSweepAt('2027-01-07T10:00');
    });

    test.each([1, 3])(
        'a sync with %i conflicts sends one notification of each kind',
        async (conflictCount) => {
            await markGiven(circle.admin, slots.slice(0, conflictCount));
            await markGiven(circle.caregiver, slots);
            await runSweepAt('2027-01-07T10:01');
            expect(listPushTitles(circle.family)).toEqual([
                'Missed dose',
                DUPLICATE_TITLE,
                'Correction: doses recorded',
            ]);
            expect(listCorrectionBodies()).toEqual([
                '4 doses for 08:00 are now recorded.',
            ]);
        },
    );

    test('the next sweep corrects the marked doses once, and says that another is still not recorded', async () => {
        await markGiven(circle.caregiver, slots.slice(0, 3));
        await runSweepAt('2027-01-07T10:01');
        await runSweepAt('2027-01-07T10:02');
        await markGiven(circle.caregiver, slots.slice(3));
        await runSweepAt('2027-01-07T10:03');
        expect(listCorrectionBodies()).toEqual([
            '3 doses for 08:00 are now recorded. Another is still not recorded.',
            'A dose for 08:00 was recorded as given.',
        ]);
    });

    test('a deleted medication does not delay the correction', async () => {
        await circle.admin.submitMutation(medicationDeletion.remove, {
            id: slots[3].medicationId,
        });
        await markGiven(circle.caregiver, slots.slice(0, 2));
        await runSweepAt('2027-01-07T10:01');
        await markGiven(circle.caregiver, slots.slice(2, 3));
        await runSweepAt('2027-01-07T10:02');
        expect(listCorrectionBodies()).toEqual([
            '2 doses for 08:00 are now recorded. Another is still not recorded.',
            'A dose for 08:00 was recorded as given.',
        ]);
    });

    test('deleting the last missed medication completes the correction at the next sweep', async () => {
        await markGiven(circle.caregiver, slots.slice(0, 3));
        await circle.admin.submitMutation(medicationDeletion.remove, {
            id: slots[3].medicationId,
        });
        await runSweepAt('2027-01-07T10:01');
        await runSweepAt('2027-01-07T10:02');
        expect(listCorrectionBodies()).toEqual([
            '3 doses for 08:00 are now recorded.',
        ]);
    });

    test('a second Given that is undone and repeated within a minute ends in an alert', async () => {
        const markId = randomUUID();
        await markGiven(circle.admin, slots);
        server.pushMessages.length = 0;
        await circle.caregiver.submitMutation(
            markDose,
            { ...slots[0], state: 'given' },
            markId,
        );
        await circle.caregiver.submitMutation(undoDoseMark, {
            ...slots[0],
            markId,
        });
        await markGiven(circle.caregiver, [slots[0]]);
        expect(listPushTitles(circle.family)).toEqual([
            DUPLICATE_TITLE,
            'Correction: a mark was undone',
            DUPLICATE_TITLE,
        ]);
    });

    test('the undo of the last second Given corrects the duplicate alert', async () => {
        await markGiven(circle.admin, slots);
        await markGiven(circle.caregiver, slots);
        server.pushMessages.length = 0;
        for (const {
            medicationId,
            date,
            marks,
        } of await circle.admin.listItems('/dose-events')) {
            expect(listCorrectionBodies()).toEqual([]);
            await circle.caregiver.submitMutation(undoDoseMark, {
                medicationId,
                date,
                markId: marks[1].id,
            });
        }
        expect(listCorrectionBodies()).toEqual([
            'No 08:00 dose is recorded as given twice any more.',
        ]);
    });

    test('muting missed doses mutes their correction, but not a dose given twice', async () => {
        await circle.family.sendRequest('PATCH', '/v1/me', {
            muteCategories: ['missedDose', 'doseMarked'],
        });
        server.pushMessages.length = 0;
        await markGiven(circle.admin, slots);
        await markGiven(circle.caregiver, slots);
        expect(listPushTitles(circle.family)).toEqual([DUPLICATE_TITLE]);
    });

    test('a second Given that arrives later, or from another member, has an alert of its own', async () => {
        await markGiven(circle.admin, slots);
        server.pushMessages.length = 0;
        await markGiven(circle.caregiver, slots.slice(0, 2));
        await markGiven(circle.family, slots.slice(2, 3));
        await runSweepAt('2027-01-07T10:01');
        await markGiven(circle.caregiver, slots.slice(3));
        expect(listPushTitles(circle.admin)).toEqual(
            Array(3).fill(DUPLICATE_TITLE),
        );
    });
});

describe('the missed-dose sweep', () => {
    test('alerts admin and family once at 09:00, also when two instances run it', async () => {
        await createMedication(circle.admin);
        await createMedication(circle.admin, { name: 'Metformin' });
        await runSweepAt('2027-01-07T08:58');
        expect(server.pushMessages).toEqual([]);
        await Promise.all([
            runSweepAt('2027-01-07T09:00'),
            runSweepAt('2027-01-07T09:00'),
        ]);
        await runSweepAt('2027-01-07T09:01');

        expect(
            [
                circle.admin,
                circle.family,
                circle.caregiver,
                circle.professional,
            ].map(listPushTitles),
        ).toEqual([['Missed dose'], ['Missed dose'], [], []]);
        expect(server.pushMessages[0].body).toBe(
            'A dose due at 08:00 was not recorded. Ask before giving it.',
        );
        expect(await circle.admin.listItems('/dose-records')).toMatchObject([
            { state: 'missed' },
            { state: 'missed' },
        ]);
    });

    test('an offline Given replaces missed and sends one correction', async () => {
        const slot = await createMedication(circle.admin);
        await runSweepAt('2027-01-07T10:00');
        const { status } = await circle.caregiver.submitMutation(markDose, {
            ...slot,
            state: 'given',
            actedAt: '2027-01-07T08:05+02:00',
        });
        await runSweepAt('2027-01-07T10:01');
        expect(status).toBe(200);
        expect(await circle.admin.listItems('/dose-events')).toMatchObject([
            { state: 'given', actedAt: '2027-01-07T06:05:00.000Z' },
        ]);
        expect(listPushTitles(circle.family)).toEqual([
            'Missed dose',
            'Correction: dose recorded',
        ]);
    });

    test('stores a missed dose without an alert when notifyOnMiss is off', async () => {
        await createMedication(circle.admin, { notifyOnMiss: false });
        await runSweepAt('2027-01-07T09:00');
        expect(await circle.admin.listItems('/dose-records')).toMatchObject([
            { state: 'missed' },
        ]);
        expect(server.pushMessages).toEqual([]);
    });

    test('alerts again after an undo and after a move', async () => {
        const slot = await createMedication(circle.admin);
        const markId = randomUUID();
        await runSweepAt('2027-01-07T09:00');
        await circle.family.submitMutation(
            markDose,
            { ...slot, state: 'given' },
            markId,
        );
        await circle.family.submitMutation(undoDoseMark, { ...slot, markId });
        await runSweepAt('2027-01-07T09:05');
        await circle.family.submitMutation(moveDose, {
            ...slot,
            toTime: '11:00',
        });
        await runSweepAt('2027-01-07T11:58');
        expect(listPushTitles(circle.family)).toHaveLength(2);
        await runSweepAt('2027-01-07T12:00');
        expect(listPushTitles(circle.family)).toEqual(
            Array(3).fill('Missed dose'),
        );
    });

    test('catches up after downtime, with one alert for all doses older than a day', async () => {
        await createMedication(circle.admin);
        await runSweepAt('2027-01-11T10:00');
        expect(await circle.admin.listItems('/dose-records')).toHaveLength(5);
        await runSweepAt('2027-01-12T09:00');
        expect(listPushTitles(circle.family)).toEqual([
            'Missed doses',
            'Missed dose',
            'Missed dose',
        ]);
    });

    test('alerts for a 23:30 dose after midnight', async () => {
        await createMedication(circle.admin, {
            times: ['23:30'],
            endDate: '2027-01-07',
        });
        await runSweepAt('2027-01-08T00:10');
        expect(server.pushMessages).toEqual([]);
        await runSweepAt('2027-01-08T00:30');
        expect(listPushTitles(circle.family)).toEqual(['Missed dose']);
    });

    test('continues when a due circle is deleted during the sweep', async () => {
        const circles = [
            circle,
            await server.createCircle(),
            await server.createCircle(),
        ];
        for (const [index, { admin }] of circles.entries())
            await createMedication(admin, {
                changedAt: `2027-01-07T06:0${index}+02:00`,
            });
        const { context } = server;
        await sweepMissedDoses({
            ...context,
            config: { ...context.config, databasePoolSize: 1 },
            pushSender: {
                send: () =>
                    context.db
                        .deleteFrom('circles')
                        .where('id', '=', circles[1].id)
                        .execute(),
            },
        });
        expect(
            (await circles[1].admin.sendCircleRequest('GET', '/dose-records'))
                .status,
        ).toBe(403);
        expect(await circles[2].admin.listItems('/dose-records')).toMatchObject(
            [{ state: 'missed' }],
        );
    });
});
