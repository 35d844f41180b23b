import { sql, type Kysely } from 'kysely';
import { createRecordTable } from '../record-table';

export async function up(db: Kysely<unknown>): Promise<void> {
    await createRecordTable(db, 'caregiver', 'caregivers', {
        pay_type: `data->>'payType' IN ('hourly', 'monthly')`,
        rates: `data @@ '$.baseRate > 0 && $.restDayRate >= 0 && $.holidayRate >= 0'`,
        percentages: `(data->'employeeDeductPct')::numeric BETWEEN 0 AND 100
            AND coalesce((data->>'employerSsPct')::numeric, 0) BETWEEN 0 AND 100`,
    });
    await createRecordTable(db, 'caregiverProfile', 'caregiver_profiles', {
        no_pay_terms: `data - '{id,circleId,name,restWeekday,active,startDate,endDate,leaveDaysPerYear,priorLeaveDays}'::text[] = '{}'`,
    });
    await createRecordTable(db, 'shift', 'shifts', {
        kind: `data->>'kind' IN ('regular', 'restDay', 'holiday', 'leave')`,
        state: `data->>'state' IN ('logged', 'approved', 'rejected')`,
        end: `data @@ '($.end == null && $.state == "logged") || $.end > $.start'`,
    });
    await createRecordTable(db, 'payslip', 'payslips', {
        state: `data->>'state' IN ('draft', 'final')`,
        net: `data @@ '$.gross >= 0 && $.net == $.gross - $.employeeDeduct'`,
    });
    await sql`
        CREATE INDEX ON caregivers ((data->>'documentCheckAt') COLLATE "C") WHERE NOT is_deleted;
        CREATE INDEX ON shifts (circle_id, (data->>'kind')) WHERE NOT is_deleted;
        CREATE UNIQUE INDEX shifts_one_running ON shifts (circle_id, (data->>'caregiverId'))
            WHERE data->>'end' IS NULL AND NOT is_deleted;

        CREATE FUNCTION refuse_final_payslip_change() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- The cascade from a deleted circle is the only permitted change.
            IF TG_OP = 'DELETE' AND NOT EXISTS (SELECT FROM circles WHERE id = OLD.circle_id) THEN
                RETURN OLD;
            END IF;
            RAISE integrity_constraint_violation USING MESSAGE = format('payslip "%s" is final', OLD.id);
        END $$;
        CREATE TRIGGER payslips_final_lock BEFORE UPDATE OR DELETE ON payslips
            FOR EACH ROW WHEN (OLD.data->>'state' = 'final') EXECUTE FUNCTION refuse_final_payslip_change();
    `.execute(db);
}
