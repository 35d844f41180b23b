import { checkDocumentExpiry } from '@marva/domain/payroll/document-expiry';
import { sql } from 'kysely';
import type { ServerContext, ServerModule } from '../../context';
import { processDueRows } from '../../jobs/due-rows';
import { writeCircle } from '../../sync/write-circle';

async function notifyDocumentExpiry(context: ServerContext): Promise<void> {
    const { rows } = await sql<{ circle_id: string; id: string }>`
        SELECT circle_id, id FROM caregivers
        WHERE (data->>'documentCheckAt') COLLATE "C" <= ${context.clock.getNow()} AND NOT is_deleted
    `.execute(context.db);
    await processDueRows(context, rows, (row) =>
        writeCircle(context, row.circle_id, ({ now, timezone }) =>
            checkDocumentExpiry(row.id, now, timezone),
        ),
    );
}

export const payrollModule: ServerModule = { sweeps: { notifyDocumentExpiry } };
