import isDeepEqual from 'fast-deep-equal';
import { assertMemberReference } from '../circles/membership';
import { pickChangedFields } from '../collections';
import { createConflictError, createValidationError } from '../errors';
import { LOCALES } from '../locales';
import { createAmountField } from '../money';
import { defineDeletionMutations } from '../sync/deletion-mutations';
import { applyEdit, pickExpectedValues } from '../sync/edit-conflict';
import {
    defineMutation,
    deleteRecord,
    NO_WRITES,
    putRecord,
    type InputOf,
    type MutationContext,
    type MutationOutcome,
    type RecordWrite,
} from '../sync/mutation';
import {
    findRecord,
    findStoredRecord,
    listRecords,
    requireRecord,
    type RecordReader,
} from '../sync/reads';
import {
    createBooleanField,
    createDateField,
    createEnumField,
    createIdField,
    createNumberField,
    createObjectSchema,
    createTextField,
    createWeekdayField,
    makeOptional,
} from '../validation/fields';
import { buildCaregiverProfile } from './caregiver-profile';
import { listRenewableDocuments } from './document-expiry';
import { unlinkCaregiverAccount } from './member-removal';
import {
    CAREGIVER_ORIGINS,
    PAY_TYPES,
    PREMIUM_UNITS,
    type Caregiver,
} from './records';

const premiumRateField = createAmountField({ min: 0 });
const optionalDateField = createDateField().nullable().optional();
const percentField = createNumberField({ min: 0, max: 100, decimalCount: 2 });

const employmentFields = {
    name: createTextField(100),
    origin: createEnumField(CAREGIVER_ORIGINS),
    startDate: createDateField(),
    payType: createEnumField(PAY_TYPES),
    baseRate: createAmountField(),
    restDayRate: premiumRateField,
    holidayRate: premiumRateField,
    restWeekday: createWeekdayField(),
    leaveDaysPerYear: createNumberField({
        min: 0,
        max: 366,
        decimalCount: 2,
    }).nullable(),
    employeeDeductPct: percentField,
    employerSsPct: percentField.nullable(),
    active: createBooleanField().optional(),
    endDate: optionalDateField,
    priorLeaveDays: createNumberField({ min: 0, max: 9999, decimalCount: 2 })
        .nullable()
        .optional(),
    premiumUnit: createEnumField(PREMIUM_UNITS).optional(),
    setAsidePct: percentField.nullable().optional(),
    holidaysPerYear: createNumberField({ min: 0, max: 366 })
        .nullable()
        .optional(),
    permitExpiryDate: optionalDateField,
    visaExpiryDate: optionalDateField,
    insuranceExpiryDate: optionalDateField,
    payslipLocale: createEnumField(LOCALES).nullable().optional(),
};
const caregiverFields = {
    ...employmentFields,
    userId: createIdField().nullable().optional(),
};

function assertEmploymentPeriod({ startDate, endDate }: Caregiver): void {
    if (endDate && endDate < startDate) {
        throw createValidationError({
            path: 'endDate',
            code: 'end_before_start',
            message: `endDate must not be before startDate (${startDate}), received ${endDate}`,
        });
    }
}

function* setMemberLink(
    userId: string | null | undefined,
    caregiverId: string | null,
): RecordReader<RecordWrite[]> {
    const member = userId && (yield* findRecord('member', userId));
    return member ? [putRecord('member', { ...member, caregiverId })] : [];
}

/** Writes `caregiver` with its profile, and moves the account link if it differs from that of `previous`. */
function* writeCaregiver(
    caregiver: Caregiver,
    context: MutationContext,
    previous?: Caregiver,
): RecordReader<MutationOutcome> {
    assertEmploymentPeriod(caregiver);
    const { id, userId } = caregiver;
    const writes = [
        putRecord('caregiver', {
            ...caregiver,
            documentCheckAt:
                caregiver.endDate ||
                listRenewableDocuments(caregiver).length > 0
                    ? context.now
                    : null,
        }),
        putRecord(
            'caregiverProfile',
            buildCaregiverProfile(caregiver, context),
        ),
    ];
    if (userId !== previous?.userId) {
        yield* assertMemberReference('userId', userId);
        writes.push(
            ...(userId ? yield* unlinkCaregiverAccount(userId) : []),
            ...(yield* setMemberLink(previous?.userId, null)),
            ...(yield* setMemberLink(userId, id)),
        );
    }
    return { writes };
}

export const addCaregiver = defineMutation({
    name: 'caregiver.add',
    method: 'POST',
    path: '/caregivers',
    permission: 'payroll.manage',
    schema: createObjectSchema({ id: createIdField(), ...caregiverFields }),
    *apply(input, context) {
        if (yield* findStoredRecord('caregiver', input.id)) return NO_WRITES;
        const caregiver: Caregiver = {
            ...input,
            circleId: context.circleId,
            userId: input.userId ?? null,
            active: input.active ?? true,
            endDate: input.endDate ?? null,
            priorLeaveDays: input.priorLeaveDays ?? null,
            premiumUnit: input.premiumUnit ?? 'hour',
            setAsidePct: input.setAsidePct ?? null,
            holidaysPerYear: input.holidaysPerYear ?? null,
            permitExpiryDate: input.permitExpiryDate ?? null,
            visaExpiryDate: input.visaExpiryDate ?? null,
            insuranceExpiryDate: input.insuranceExpiryDate ?? null,
            payslipLocale: input.payslipLocale ?? null,
            documentCheckAt: null,
            createdAt: context.now,
            editorIds: {},
        };
        return yield* writeCaregiver(caregiver, context);
    },
});

export const editCaregiver = defineMutation({
    name: 'caregiver.edit',
    method: 'PATCH',
    path: '/caregivers/:id',
    permission: 'payroll.manage',
    schema: createObjectSchema({
        id: createIdField(),
        ...makeOptional(caregiverFields),
        /** The values that the actor saw in the edited fields. `userId` is exempt: the removal of a member clears it without an editor. */
        expectedValues: createObjectSchema(
            makeOptional(employmentFields),
        ).optional(),
    }),
    *apply({ expectedValues, ...patch }, context) {
        const previous = yield* requireRecord('caregiver', patch.id);
        const caregiver = applyEdit(previous, patch, {
            actorId: context.actor.id,
            expectedValues,
            conflictCode: 'caregiver_edited',
        });
        return isDeepEqual(caregiver, previous)
            ? NO_WRITES
            : yield* writeCaregiver(caregiver, context, previous);
    },
});

export type CaregiverInput = InputOf<typeof addCaregiver>;

/** Returns the fields of `original` that `input` changes. No rate can be applied under a unit other than its own. */
export function buildCaregiverPatch(
    original: Caregiver,
    input: CaregiverInput,
): InputOf<typeof editCaregiver> {
    const { id, restDayRate, holidayRate } = input;
    const changes = pickChangedFields(original, input, [
        ['payType', 'baseRate'],
    ]);
    const patch = {
        ...(('restDayRate' in changes || 'holidayRate' in changes) && {
            premiumUnit: original.premiumUnit,
        }),
        ...(changes.premiumUnit && { restDayRate, holidayRate }),
        ...changes,
    };
    return {
        ...patch,
        id,
        expectedValues: pickExpectedValues(original, patch),
    };
}

const { remove } = defineDeletionMutations({
    type: 'caregiver',
    path: '/caregivers',
    permission: 'payroll.manage',
});

/** Deletes a caregiver with the shifts and drafts. One with a final payslip can only be made inactive. */
export const deleteCaregiver = defineMutation<{ id: string }>({
    ...remove,
    *apply({ id }, context) {
        const caregiver = yield* findRecord('caregiver', id);
        if (!caregiver) return yield* remove.apply({ id }, context);

        const filter = { where: { caregiverId: id } };
        const payslips = yield* listRecords('payslip', filter);
        if (payslips.some((payslip) => payslip.state === 'final')) {
            throw createConflictError(
                'caregiver_has_payslips',
                `caregiver "${id}" has a final payslip; set active to false instead`,
            );
        }
        const shifts = yield* listRecords('shift', filter);
        return {
            writes: [
                deleteRecord('caregiver', caregiver),
                deleteRecord(
                    'caregiverProfile',
                    buildCaregiverProfile(caregiver, context),
                ),
                ...payslips.map((payslip) => deleteRecord('payslip', payslip)),
                ...shifts.map((shift) => deleteRecord('shift', shift)),
                ...(yield* setMemberLink(caregiver.userId, null)),
            ],
        };
    },
});
