import { CIRCLE_PATH } from '@marva/server/http/route';
import { MODULES } from '@marva/server/modules/registry';
import { accountCases } from './cases/account';
import { calendarCases } from './cases/calendar';
import { careCases } from './cases/care';
import { chatCases } from './cases/chat';
import { moneyCases } from './cases/money';

/** The server's routes by key: the method and the path, which for a circle's routes is relative to the circle. */
export const ROUTES = Object.fromEntries(
    MODULES.flatMap((module) => module.routes ?? []).map((route) => [
        `${route.method} ${route.path.replace(CIRCLE_PATH, '') || '/'}`,
        route,
    ]),
);

/**
 * The expectations for each route key, written independently of the server's permission table.
 * - `allowed`: the callers that succeed, on their own records where records have an author.
 * - `allowedForOthers`: those that also succeed on another member's record. Default: `allowed`.
 * - `buildInput(setup)`: creates what the request needs and returns its valid input. Default: no input.
 * - `isUnrepeatable`: the request ends the caller's access.
 * - `ignoresUnknownIds`: an unknown id is skipped instead of refused.
 * - `sharesCircleData`: the input holds a secret that opens the circle to a non-member.
 */
export const ROUTE_CASES = {
    ...accountCases,
    ...careCases,
    ...calendarCases,
    ...moneyCases,
    ...chatCases,
};
