import type { Role } from '../permissions';
import { defineRecord } from '../sync/record-definition';
import type { Instant } from '../time/zoned-time';

export interface Contact {
    id: string;
    name: string;
    /** Free text, such as "Family doctor". */
    relation: string | null;
    phone: string;
}

export interface Circle {
    id: string;
    patientName: string;
    birthYear: number | null;
    conditions: string;
    allergies: string;
    contacts: Contact[];
    timezone: string;
    statusNote: string;
    statusNoteBy: string | null;
    statusNoteAt: Instant | null;
    createdBy: string;
}

/** An item of `GET /v1/circles`. */
export interface CircleSummary extends Circle {
    role: Role;
}

export interface Member {
    /** Equal to `userId`. */
    id: string;
    userId: string;
    circleId: string;
    role: Role;
    displayName: string;
    /** The caregiver record that this account is linked to. */
    caregiverId: string | null;
    joinedAt: Instant;
}

export const circleRecords = {
    circle: defineRecord<Circle>({
        readPermission: 'care.read',
        socketEvent: 'status.changed',
    }),
    member: defineRecord<Member>({
        readPermission: 'care.read',
        listPath: '/members',
    }),
};
