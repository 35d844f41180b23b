import { removeContact } from '@marva/domain/profile/mutations';
import { readdir } from 'node:fs/promises';
import { beforeEach, expect, test } from 'vitest';
import { createDemoCircle } from '../../../../../e2e/support/app-page';
import { createExpense, uploadReceipt } from '../../testing/receipts';
import { connectSocket } from '../../testing/server-suite';
import { requireSuccess, startTestServer } from '../../testing/test-server';

let server;
let circle;

// Each test searches a whole database.
beforeEach(async () => {
    server = await startTestServer();
    circle = await createDemoCircle(server);
    return server.close;
}, 180_000);

/** Lists the tables that have a row whose text contains `text`. */
async function findTablesContaining(text) {
    const { pool } = server.context;
    const { rows } = await pool.query(
        `SELECT relname FROM pg_class WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace ORDER BY relname`,
    );
    const tableNames = [];
    for (const { relname } of rows) {
        const { rowCount } = await pool.query(
            `SELECT FROM "${relname}" AS item WHERE strpos(item::text, $1) > 0 LIMIT 1`,
            [text],
        );
        if (rowCount) tableNames.push(relname);
    }
    return tableNames;
}

test("deleting an account leaves its records, and no copy of its name outside the employer's records", async () => {
    const { admin, family, caregiver, professional, expert } = circle;
    requireSuccess(
        await admin.sendCircleRequest('PATCH', `/members/${family.id}`, {
            role: 'admin',
        }),
    );
    requireSuccess(await admin.sendCircleRequest('POST', '/calendar-feed'));
    // The demo has the admin's name as typed text in an emergency contact.
    const { items } = requireSuccess(
        await admin.sendRequest('GET', '/v1/circles'),
    );
    for (const { id } of items[0].contacts)
        requireSuccess(await admin.submitMutation(removeContact, { id }));
    const personalTables = [
        'calendar_feeds',
        'chat_credits',
        'chat_sessions',
        'notifications',
        'sessions',
    ];
    const countRows = async (table) =>
        (
            await server.context.pool.query(
                `SELECT FROM ${table} WHERE user_id = $1`,
                [admin.id],
            )
        ).rowCount;
    for (const table of personalTables)
        expect(await countRows(table), table).toBeGreaterThan(0);
    const vitals = await family.listItems('/vitals');
    expect(vitals.map((reading) => reading.byUser)).toContain(caregiver.id);

    for (const user of [admin, caregiver, professional, expert]) {
        expect(await findTablesContaining(user.name)).toContain('users');
        const { socket } = await connectSocket(server.url, user.token);
        const secondDevice = await server.signIn(user.name, {
            subject: user.subject,
        });

        expect((await user.sendRequest('DELETE', '/v1/me')).status).toBe(204);

        await expect.poll(() => socket.connected).toBe(false);
        expect((await secondDevice.sendRequest('GET', '/v1/me')).status).toBe(
            401,
        );
        expect(await findTablesContaining(user.subject)).toEqual([]);
        expect(await findTablesContaining(user.name)).toEqual(
            user === caregiver
                ? ['caregiver_profiles', 'caregivers', 'payslips']
                : [],
        );
    }

    for (const table of personalTables)
        expect(await countRows(table), table).toBe(0);
    expect(await family.listItems('/members')).toMatchObject([
        { id: family.id },
    ]);
    expect(await family.listItems('/vitals')).toEqual(vitals);
    expect(await findTablesContaining(caregiver.id)).not.toContain(
        'caregivers',
    );
});

test("deleting a circle removes all its rows and files, final payslips included, and none of another circle's", async () => {
    const { admin: otherAdmin } = await server.createCircle({
        patientName: 'Other patient',
    });
    const { receiptPath } = await uploadReceipt(
        server,
        otherAdmin,
        await createExpense(otherAdmin),
    );
    const { receiptDirectory } = server.context.config;
    expect(
        (await circle.admin.listItems('/payslips')).map(
            (payslip) => payslip.state,
        ),
    ).toContain('final');
    expect(await findTablesContaining(circle.id)).toContain('receipt_files');

    requireSuccess(
        await circle.admin.sendCircleRequest('DELETE', '', {
            patientName: 'Rivka Levi',
        }),
    );

    expect(await findTablesContaining(circle.id)).toEqual([]);
    expect(await readdir(receiptDirectory)).toEqual([receiptPath]);
    expect(await otherAdmin.listItems('/expenses')).toHaveLength(1);
});
