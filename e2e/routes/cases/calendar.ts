import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { ANYONE, CARE_TEAM, FAMILY, MEMBERS, USERS } from '../callers';
import {
    buildDeletionCases,
    buildListCase,
    onRecordOf,
} from '../case-builders';

const EVENT_ACCESS = { allowed: CARE_TEAM, allowedForOthers: FAMILY };
const OCCURRENCE = { date: '2027-01-15' };
const editCase = {
    ...EVENT_ACCESS,
    buildInput: onRecordOf('POST /events', { ...OCCURRENCE, title: 'Edited' }),
};
const seriesEditCase = {
    ...EVENT_ACCESS,
    buildInput: onRecordOf('POST /events', {
        ...OCCURRENCE,
        recurrence: { frequency: 'daily' },
    }),
};

export const calendarCases = {
    'GET /events': buildListCase('POST /events', MEMBERS),
    'POST /events': {
        allowed: CARE_TEAM,
        buildInput: ({ text }) => ({
            id: randomUUID(),
            title: text,
            type: 'visit',
            start: '2027-01-08T08:00:00Z',
            end: '2027-01-08T09:00:00Z',
            recurrence: { frequency: 'weekly' },
        }),
    },
    'PATCH /events/:id': seriesEditCase,
    ...buildDeletionCases('/events', EVENT_ACCESS),
    'PATCH /events/:id/occurrences/:date': editCase,
    'PATCH /events/:id/occurrences/:date/following': seriesEditCase,
    'DELETE /events/:id/occurrences/:date': editCase,
    'DELETE /events/:id/occurrences/:date/following': editCase,
    'POST /events/:id/occurrences/:date/restore': {
        ...EVENT_ACCESS,
        buildInput: onRecordOf(
            'DELETE /events/:id/occurrences/:date',
            OCCURRENCE,
        ),
    },
    'POST /events/:id/take': {
        allowed: CARE_TEAM,
        buildInput: onRecordOf('POST /events'),
    },
    'POST /events/:id/release': {
        allowed: CARE_TEAM,
        buildInput: onRecordOf('POST /events/:id/take'),
    },

    'GET /v1/holidays': { allowed: USERS },
    'PATCH /holiday-traditions/:tradition': {
        allowed: FAMILY,
        buildInput: () => ({ tradition: 'muslim', isShown: true }),
    },

    'GET /calendar-feed': { allowed: MEMBERS },
    'POST /calendar-feed': { allowed: MEMBERS },
    'DELETE /calendar-feed': { allowed: MEMBERS },
    'GET /v1/calendar-feeds/:token.ics': {
        allowed: ANYONE,
        sharesCircleData: true,
        buildInput: async ({ runCase }) => ({
            token: path.basename(
                (await runCase('POST /calendar-feed')).url,
                '.ics',
            ),
        }),
    },
};
