import { defineRecord } from '../sync/record-definition';
import type { Instant } from '../time/zoned-time';

export const VITAL_TYPES = [
    'bp',
    'pulse',
    'temp',
    'glucose',
    'spo2',
    'weight',
] as const;
export type VitalType = (typeof VITAL_TYPES)[number];

export const MEAL_CONTEXTS = [
    'fasting',
    'beforeMeal',
    'afterMeal',
    'bedtime',
] as const;
export type MealContext = (typeof MEAL_CONTEXTS)[number];

export interface VitalReading {
    id: string;
    circleId: string;
    type: VitalType;
    value1: number;
    /** Diastolic pressure; null for every other type. */
    value2: number | null;
    unit: string;
    takenAt: Instant;
    note: string | null;
    /** Glucose only. */
    mealContext: MealContext | null;
    byUser: string;
    correctedBy: string | null;
    correctedAt: Instant | null;
}

export const vitalRecords = {
    vital: defineRecord<VitalReading>({
        readPermission: 'care.read',
        listPath: '/vitals',
        listFilters: ['type'],
        socketEvent: 'vital.added',
        history: {
            keyType: 'instant',
            getSortKey: (reading) => reading.takenAt,
            latestBy: 'type',
        },
    }),
};
