import { INVITE_ROLES } from '@marva/domain/circles/invites';
import { addMember, buildNewCircle } from '@marva/domain/circles/membership';
import { setStatusNote } from '@marva/domain/circles/mutations';
import { deriveId } from '@marva/domain/ids';
import { addDays } from '@marva/domain/time/local-date';
import {
    addMinutes,
    toInstant,
    toLocalDate,
    type Instant,
} from '@marva/domain/time/zoned-time';
import type { User } from '@marva/domain/users/user';
import { parseInput } from '@marva/domain/validation/parse-input';
import type { ServerContext } from '@marva/server/context';
import { USER_COLUMNS } from '@marva/server/modules/auth/users';
import { executeMutation } from '@marva/server/sync/execute-mutation';
import {
    storeOutcome,
    withCircleLock,
    writeCircle,
} from '@marva/server/sync/write-circle';
import { randomUUID } from 'node:crypto';
import { DEMO_ACCOUNTS, type TestAccount } from '../accounts';
import { createSeededRandom } from '../random';
import { seedCalendar } from './calendar';
import { seedChat } from './chat';
import { DEMO_HISTORY_DAYS, type Demo } from './demo';
import { seedExpenses } from './expenses';
import { seedMedications } from './medications';
import { seedNotes } from './notes';
import { seedNotifications } from './notifications';
import { seedPayroll } from './payroll';
import { seedProfile } from './profile';
import { seedTasks } from './tasks';
import { seedVitals } from './vitals';

const AREA_SEEDS = [
    seedVitals,
    seedProfile,
    seedCalendar,
    seedMedications,
    seedTasks,
    seedNotes,
    seedPayroll,
    seedExpenses,
    seedChat,
    seedNotifications,
];
const TIMEZONE = 'Asia/Jerusalem';

function withFixedClock(
    context: ServerContext,
    instant: Instant,
): ServerContext {
    return { ...context, clock: { getNow: () => instant } };
}

async function replaceUser(
    { db, clock }: ServerContext,
    { subject, name }: TestAccount,
): Promise<User> {
    const authSubject = `google:${subject}`;
    await db
        .deleteFrom('users')
        .where('auth_subject', '=', authSubject)
        .execute();
    return db
        .insertInto('users')
        .values({
            auth_subject: authSubject,
            display_name: name,
            locale: 'en',
            created_at: clock.getNow(),
        })
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
}

async function createDemoCircle(
    context: ServerContext,
    circleId: string,
): Promise<Demo['userIds']> {
    await context.db.deleteFrom('circles').where('id', '=', circleId).execute();
    const admin = await replaceUser(context, DEMO_ACCOUNTS.admin);
    const profile = {
        id: circleId,
        patientName: 'Rivka Levi',
        birthYear: 1941,
        conditions:
            'High blood pressure, type 2 diabetes, recovering from a hip operation',
        timezone: TIMEZONE,
    };
    await withCircleLock(
        context,
        circleId,
        (transaction) =>
            storeOutcome(
                context,
                transaction,
                buildNewCircle(profile, admin, transaction.now),
            ),
        { shouldCreate: true },
    );

    const userIds: Record<string, string> = {
        admin: admin.id,
        expert: (await replaceUser(context, DEMO_ACCOUNTS.expert)).id,
    };
    for (const role of INVITE_ROLES) {
        const user = await replaceUser(context, DEMO_ACCOUNTS[role]);
        await writeCircle(context, circleId, ({ now }) =>
            addMember(circleId, user, role, now),
        );
        userIds[role] = user.id;
    }
    return userIds as Demo['userIds'];
}

/** Replaces the demo accounts and their circle, with history up to the clock of `context`, through the real write path. */
export async function seedDemo(context: ServerContext): Promise<Demo> {
    const now = context.clock.getNow();
    const today = toLocalDate(now, TIMEZONE);
    const circleId = deriveId('demo-circle');
    const getInstant: Demo['getInstant'] = (dayOffset, time) =>
        toInstant(addDays(today, dayOffset), time, TIMEZONE);
    const userIds = await createDemoCircle(
        withFixedClock(context, getInstant(-DEMO_HISTORY_DAYS - 1, '18:00')),
        circleId,
    );

    const demo: Demo = {
        context,
        circleId,
        timezone: TIMEZONE,
        now,
        today,
        userIds,
        getInstant,
        pickInteger: createSeededRandom(1).pickInteger,
        submitMutation: (role, mutation, input, instant = now) =>
            executeMutation(withFixedClock(context, instant), {
                mutation,
                input: parseInput(mutation.schema, input),
                circleId,
                userId: userIds[role],
                idempotencyKey: randomUUID(),
            }),
    };
    await demo.submitMutation(
        'caregiver',
        setStatusNote,
        { statusNote: 'Slept well and ate a full breakfast.' },
        addMinutes(now, -95),
    );
    for (const seedArea of AREA_SEEDS) await seedArea(demo);
    return demo;
}
