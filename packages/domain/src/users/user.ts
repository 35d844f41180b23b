import type { InferType } from 'yup';
import { LOCALES, type Locale } from '../locales';
import {
    NOTIFICATION_PREFERENCES,
    type NotificationPreference,
} from '../notifications/notification';
import type { Instant } from '../time/zoned-time';
import {
    createEnumField,
    createListField,
    createObjectSchema,
    createOptionalTextField,
    createTextField,
    createWeekdayField,
    makeOptional,
} from '../validation/fields';

export const MAX_NAME_LENGTH = 100;
const IDENTITY_PROVIDERS = ['apple', 'google'] as const;
export type IdentityProviderName = (typeof IDENTITY_PROVIDERS)[number];

export interface User {
    id: string;
    /** Empty until the provider or the user supplies a name. */
    displayName: string;
    locale: Locale;
    /** 0 is Sunday. */
    weekStart: number;
    mutedNotifications: NotificationPreference[];
    createdAt: Instant;
}

export interface SessionResult {
    token: string;
    user: User;
}

export const signInSchema = createObjectSchema({
    provider: createEnumField(IDENTITY_PROVIDERS),
    idToken: createTextField(8192),
    /** Required when the ID token has a `nonce` claim. */
    nonce: createOptionalTextField(256),
    /** Apple only: exchanged for the refresh token that account deletion revokes. */
    authorizationCode: createOptionalTextField(1024),
    displayName: createOptionalTextField(MAX_NAME_LENGTH),
    locale: createEnumField(LOCALES).nullable().optional(),
});
export type SignInInput = InferType<typeof signInSchema>;

const categoriesField = createListField(
    createEnumField(NOTIFICATION_PREFERENCES),
    { max: NOTIFICATION_PREFERENCES.length },
);

export const userPatchSchema = createObjectSchema(
    makeOptional({
        displayName: createTextField(MAX_NAME_LENGTH),
        locale: createEnumField(LOCALES),
        weekStart: createWeekdayField(),
        // Only the named categories change, so a device with an outdated list reverts nothing.
        muteCategories: categoriesField,
        unmuteCategories: categoriesField,
    }),
);
export type UserPatch = InferType<typeof userPatchSchema>;
