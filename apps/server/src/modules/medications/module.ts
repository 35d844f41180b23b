import { createValidationError } from '@marva/domain/errors';
import { readDoses } from '@marva/domain/medications/doses';
import { countDaysBetween } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import {
    createIdField,
    createObjectSchema,
} from '@marva/domain/validation/fields';
import type { ServerModule } from '../../context';
import { defineCircleRoute } from '../../http/route';
import { assertDateRange, dateRangeFields } from '../../sync/list-route';
import { runReader } from '../../sync/record-store';
import { scheduleDoseCheck, sweepMissedDoses } from './missed-dose-sweep';

const MAX_RANGE_DAYS = 100;

const listDosesRoute = defineCircleRoute({
    method: 'GET',
    path: '/dose-events',
    permission: 'care.read',
    schema: createObjectSchema({
        ...dateRangeFields,
        medicationId: createIdField().optional(),
    }),
    async handle({ context, input, access }) {
        const now = context.clock.getNow();
        const { timezone } = access;
        const today = toLocalDate(now, timezone);
        const from =
            input.from ?? (input.to && input.to < today ? input.to : today);
        const to = input.to ?? (from > today ? from : today);
        assertDateRange({ from, to });
        if (countDaysBetween(from, to) >= MAX_RANGE_DAYS) {
            throw createValidationError({
                path: 'to',
                code: 'invalid_date',
                message: `from and to must span at most ${MAX_RANGE_DAYS} days, received ${from} to ${to}`,
            });
        }
        const doses = await runReader(
            context.db,
            access,
            readDoses({ from, to, timezone, now }),
        );
        return {
            items: doses.filter(
                ({ medicationId }) =>
                    !input.medicationId || medicationId === input.medicationId,
            ),
            nextCursor: null,
        };
    },
});

export const medicationsModule: ServerModule = {
    routes: [listDosesRoute],
    sweeps: { missedDoses: sweepMissedDoses },
    onCircleWrite: scheduleDoseCheck,
};
