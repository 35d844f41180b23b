import type { Role } from '@marva/domain/permissions';
import type { Mutation } from '@marva/domain/sync/mutation';
import type { WriteResult } from '@marva/domain/sync/records';
import type { LocalDate, LocalTime } from '@marva/domain/time/local-date';
import type { Instant } from '@marva/domain/time/zoned-time';
import type { ServerContext } from '@marva/server/context';
import type { DEMO_ACCOUNTS } from '../accounts';

export const DEMO_HISTORY_DAYS = 60;

/** What each area's seed function works with. */
export interface Demo {
    context: ServerContext;
    circleId: string;
    timezone: string;
    now: Instant;
    today: LocalDate;
    userIds: Record<keyof typeof DEMO_ACCOUNTS, string>;
    /** Returns the instant of `time` on the day `dayOffset` days from today. */
    getInstant(dayOffset: number, time: LocalTime): Instant;
    /** Returns an integer from `min` to `max`, inclusive, from a seeded sequence. */
    pickInteger(min: number, max: number): number;
    /** Executes a real mutation as the member with `role`, with the server's clock at `instant` (default: now). */
    submitMutation<Input extends object>(
        role: Role,
        mutation: Mutation<Input>,
        input: NoInfer<Input>,
        instant?: Instant,
    ): Promise<WriteResult>;
}
