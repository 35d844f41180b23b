import { createValidationError } from '../errors';
import type { NotificationText } from '../notifications/notification';
import type { Role } from '../permissions';
import { NO_WRITES, putRecord, type MutationOutcome } from '../sync/mutation';
import { findRecord, type RecordReader } from '../sync/reads';
import type { Instant } from '../time/zoned-time';
import type { User } from '../users/user';
import type { Member } from './records';
import { assertBirthYear, type NewCircleInput } from './schemas';

const MEMBER_JOINED_TEXT: NotificationText = {
    en: { title: 'Someone joined the circle', body: 'Open Marva to see who.' },
    he: { title: 'הצטרפות חדשה למעגל', body: 'הפרטים מחכים במרווה.' },
    ar: { title: 'انضمام جديد إلى الدائرة', body: 'التفاصيل في مارفا.' },
    ru: { title: 'В круге новый участник', body: 'Подробности — в Марве.' },
};

function buildMember(
    circleId: string,
    user: User,
    role: Role,
    now: Instant,
): Member {
    return {
        id: user.id,
        userId: user.id,
        circleId,
        role,
        displayName: user.displayName,
        caregiverId: null,
        joinedAt: now,
    };
}

/** Returns the first records of a circle: its profile, and `user` as its admin. */
export function buildNewCircle(
    input: NewCircleInput,
    user: User,
    now: Instant,
): MutationOutcome {
    assertBirthYear(input.birthYear, now);
    return {
        writes: [
            putRecord('circle', {
                id: input.id,
                patientName: input.patientName,
                birthYear: input.birthYear ?? null,
                conditions: input.conditions ?? '',
                allergies: '',
                contacts: [],
                timezone: input.timezone,
                statusNote: '',
                statusNoteBy: null,
                statusNoteAt: null,
                createdBy: user.id,
            }),
            putRecord('member', buildMember(input.id, user, 'admin', now)),
        ],
    };
}

/** Adds `user` with `role`. A current member keeps their role, so a code never promotes or demotes. */
export function* addMember(
    circleId: string,
    user: User,
    role: Role,
    now: Instant,
): RecordReader<MutationOutcome> {
    if (yield* findRecord('member', user.id)) return NO_WRITES;
    return {
        writes: [putRecord('member', buildMember(circleId, user, role, now))],
        notifications: [
            {
                category: 'memberJoined',
                deduplicationKey: `member-joined:${user.id}:${now}`,
                roles: ['admin'],
                actorId: user.id,
                path: '/members',
                text: MEMBER_JOINED_TEXT,
            },
        ],
    };
}

/** Refuses the input field `path` unless `memberId` is absent or names a current member. */
export function* assertMemberReference(
    path: string,
    memberId: string | null | undefined,
): RecordReader<void> {
    if (memberId && !(yield* findRecord('member', memberId))) {
        throw createValidationError({
            path,
            code: 'not_a_member',
            message: `${path} must be the id of a member, received "${memberId}"`,
        });
    }
}

export function* renameMember(
    userId: string,
    displayName: string,
): RecordReader<MutationOutcome> {
    const member = yield* findRecord('member', userId);
    return member && member.displayName !== displayName
        ? { writes: [putRecord('member', { ...member, displayName })] }
        : NO_WRITES;
}
