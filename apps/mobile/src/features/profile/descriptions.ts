import {
    putContact,
    removeContact,
    updateProfile,
} from '@marva/domain/profile/mutations';
import type { ParseKeys } from 'i18next';
import { getNow } from '../../lib/clock';
import { describeMutation } from '../sync/mutation-description';
import { formatContact } from './format';

export const profileDescriptions = [
    describeMutation(updateProfile, (input, { formatter }) => {
        const { t, joinParts, formatTimezone } = formatter;
        const describeField = (
            labelKey: ParseKeys,
            value: string | number | null | undefined,
        ): string | false =>
            value !== undefined &&
            joinParts(t(labelKey), String(value ?? t('common.notSet')));
        return {
            title: t('profile.title'),
            lines: [
                describeField('circles.patientName', input.patientName),
                describeField('circles.birthYear', input.birthYear),
                describeField('circles.conditions', input.conditions),
                describeField('profile.allergies', input.allergies),
                describeField(
                    'circles.timezone',
                    input.timezone && formatTimezone(input.timezone, getNow()),
                ),
            ],
        };
    }),
    describeMutation(putContact, (contact, { formatter }) => ({
        title: formatter.t('profile.contacts'),
        lines: [formatContact(formatter, contact)],
    })),
    describeMutation(removeContact, (_input, { formatter }) => ({
        title: formatter.t('profile.deleteContact'),
        lines: [],
    })),
];
