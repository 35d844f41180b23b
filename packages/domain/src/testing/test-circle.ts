import { randomUUID } from 'node:crypto';
import { addMember, buildNewCircle } from '../circles/membership';
import { ROLES } from '../permissions';
import { runMutation } from '../sync/mutation';
import { listRecords } from '../sync/reads';
import { getLiveRecord, readTables } from '../sync/record-tables';
import { parseInput } from '../validation/parse-input';

/** An in-memory circle with one member per role, for testing mutations without a server. Assign `now` to move its clock. */
export function createTestCircle({
    now = '2027-01-07T10:00:00.000Z',
    timezone = 'Asia/Jerusalem',
} = {}) {
    const circle = {
        id: randomUUID(),
        now,
        timezone,
        tables: {},
        userIds: Object.fromEntries(ROLES.map((role) => [role, randomUUID()])),
        runReader: (reader) =>
            readTables(circle.tables, circle.timezone, reader),
        listRecords: (type) => circle.runReader(listRecords(type)),
        getRecord: (type, id) => getLiveRecord(circle.tables, type, id),
        storeOutcome(outcome) {
            for (const { type, record, isDeleted } of outcome.writes) {
                circle.tables[type] ??= new Map();
                circle.tables[type].set(record.id, {
                    version: 1,
                    record: JSON.parse(JSON.stringify(record)),
                    isDeleted,
                });
            }
            return outcome;
        },
        /** Returns the outcome, `{writes, error?, notifications?}`. Throws only when the schema refuses `input`. */
        applyMutation(role, mutation, input, mutationId = randomUUID()) {
            const actor = circle.getRecord('member', circle.userIds[role]);
            const context = {
                circleId: circle.id,
                actor,
                now: circle.now,
                timezone: circle.timezone,
                mutationId,
            };
            return circle.storeOutcome(
                circle.runReader(
                    runMutation(
                        mutation,
                        parseInput(mutation.schema, input),
                        context,
                    ),
                ),
            );
        },
    };

    const buildUser = (role) => ({
        id: circle.userIds[role],
        displayName: `Test ${role}`,
    });
    circle.storeOutcome(
        buildNewCircle(
            { id: circle.id, patientName: 'Test patient', timezone },
            buildUser('admin'),
            now,
        ),
    );
    for (const role of ROLES)
        circle.storeOutcome(
            circle.runReader(addMember(circle.id, buildUser(role), role, now)),
        );
    return circle;
}
