import { sortBy } from '../collections';
import type {
    NotificationRequest,
    NotificationText,
} from '../notifications/notification';
import { NO_WRITES, putRecord, type MutationOutcome } from '../sync/mutation';
import { findRecord, type RecordReader } from '../sync/reads';
import { addDays, countDaysBetween, type LocalDate } from '../time/local-date';
import { toInstant, toLocalDate, type Instant } from '../time/zoned-time';
import { buildCaregiverProfile } from './caregiver-profile';
import {
    DOCUMENT_KINDS,
    type Caregiver,
    type CaregiverDocument,
} from './records';

const FIRST_NOTICE_DAYS = 60;
const LAST_NOTICE_DAYS = 14;
const NOTICE_TIME = '08:00';

const EXPIRY_TEXT: NotificationText = {
    en: {
        title: 'A caregiver’s document expires soon',
        body: 'Open Marva to see which one to renew.',
    },
    he: {
        title: 'מסמך של המטפל/ת עומד לפוג',
        body: 'במרווה אפשר לראות מה צריך לחדש.',
    },
    ar: {
        title: 'وثيقة لمقدّم/ة الرعاية تنتهي صلاحيتها قريبًا',
        body: 'يمكن معرفة ما يلزم تجديده في مارفا.',
    },
    ru: {
        title: 'Скоро истекает срок документа сиделки',
        body: 'Откройте Марву и посмотрите, что продлить.',
    },
};

/** A document that outlasts the employment needs no renewal. */
export function listRenewableDocuments(
    caregiver: Caregiver,
): CaregiverDocument[] {
    const { active, endDate } = caregiver;
    return DOCUMENT_KINDS.flatMap((kind) => {
        const expiryDate = caregiver[`${kind}ExpiryDate`];
        return active && expiryDate && (!endDate || expiryDate < endDate)
            ? [{ kind, expiryDate }]
            : [];
    });
}

/** Lists the documents that have expired or are within the first notice period, earliest first. */
export function listExpiringDocuments(
    caregiver: Caregiver,
    today: LocalDate,
): CaregiverDocument[] {
    return sortBy(
        listRenewableDocuments(caregiver),
        ({ expiryDate }) => expiryDate,
    ).filter(
        ({ expiryDate }) =>
            countDaysBetween(today, expiryDate) <= FIRST_NOTICE_DAYS,
    );
}

/** Requests the latest due notice of each document, writes a past `endDate` to the profile, and moves `documentCheckAt` to the next of these. */
export function* checkDocumentExpiry(
    caregiverId: string,
    now: Instant,
    timezone: string,
): RecordReader<MutationOutcome> {
    const caregiver = yield* findRecord('caregiver', caregiverId);
    if (!caregiver?.documentCheckAt || caregiver.documentCheckAt > now)
        return NO_WRITES;

    const notifications: NotificationRequest[] = [];
    const futureInstants: Instant[] = [];
    for (const { kind, expiryDate } of listRenewableDocuments(caregiver)) {
        if (expiryDate < toLocalDate(now, timezone)) continue;
        for (const dayCount of [LAST_NOTICE_DAYS, FIRST_NOTICE_DAYS]) {
            const dueAt = toInstant(
                addDays(expiryDate, -dayCount),
                NOTICE_TIME,
                timezone,
            );
            if (dueAt > now) {
                futureInstants.push(dueAt);
                continue;
            }
            notifications.push({
                category: 'documentExpiry',
                deduplicationKey: `document-expiry:${caregiverId}:${kind}:${expiryDate}:${dayCount}`,
                roles: ['admin'],
                path: `/caregivers/${caregiverId}`,
                text: EXPIRY_TEXT,
            });
            break;
        }
    }
    const profile = buildCaregiverProfile(caregiver, { now, timezone });
    if (caregiver.endDate && !profile.endDate)
        futureInstants.push(
            toInstant(addDays(caregiver.endDate, 1), '00:00', timezone),
        );
    const documentCheckAt = futureInstants.sort()[0] ?? null;
    return {
        writes: [
            putRecord('caregiver', { ...caregiver, documentCheckAt }),
            ...(profile.endDate
                ? [putRecord('caregiverProfile', profile)]
                : []),
        ],
        notifications,
    };
}
