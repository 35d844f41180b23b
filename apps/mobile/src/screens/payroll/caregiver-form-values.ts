import type { CaregiverInput } from '@marva/domain/payroll/caregiver-mutations';
import type { Caregiver, ExpiryDates } from '@marva/domain/payroll/records';
import type { LocalDate } from '@marva/domain/time/local-date';
import { toNumberText } from '../../components/form/TextField';
import type {
    EntryForm,
    NumberReader,
} from '../../components/form/use-entry-form';

const NULLABLE_NUMBERS = [
    'leaveDaysPerYear',
    'priorLeaveDays',
    'holidaysPerYear',
    'employerSsPct',
    'setAsidePct',
] as const;
const NUMBERS = [
    'baseRate',
    'restDayRate',
    'holidayRate',
    'employeeDeductPct',
    ...NULLABLE_NUMBERS,
] as const;
const SATURDAY = 6;

export type CaregiverValues = Pick<
    Caregiver,
    | 'name'
    | 'origin'
    | 'userId'
    | 'startDate'
    | 'endDate'
    | 'payType'
    | 'premiumUnit'
    | 'restWeekday'
    | 'active'
> &
    Record<(typeof NUMBERS)[number], string> &
    ExpiryDates & {
        /** When false, `restDayRate` is saved as `holidayRate` too. */
        hasHolidayRate: boolean;
    };

export interface CaregiverFieldsProps {
    form: EntryForm<CaregiverValues>;
    /** The record to edit. */
    caregiver?: Caregiver;
}

function mapNames<Name extends string, Value>(
    names: readonly Name[],
    getValue: (name: Name) => Value,
): Record<Name, Value> {
    return Object.fromEntries(
        names.map((name) => [name, getValue(name)]),
    ) as Record<Name, Value>;
}

/** A new caregiver's rates and entitlements start empty: every figure is the admin's. */
export function toCaregiverValues(
    caregiver: Caregiver | undefined,
    today: LocalDate,
): CaregiverValues {
    return {
        name: caregiver?.name ?? '',
        origin: caregiver?.origin ?? 'foreign',
        userId: caregiver?.userId ?? null,
        startDate: caregiver?.startDate ?? today,
        endDate: caregiver?.endDate ?? null,
        payType: caregiver?.payType ?? 'hourly',
        premiumUnit: caregiver?.premiumUnit ?? 'hour',
        restWeekday: caregiver?.restWeekday ?? SATURDAY,
        active: caregiver?.active ?? true,
        hasHolidayRate: caregiver?.holidayRate !== caregiver?.restDayRate,
        ...mapNames(NUMBERS, (name) => toNumberText(caregiver?.[name])),
        permitExpiryDate: caregiver?.permitExpiryDate ?? null,
        visaExpiryDate: caregiver?.visaExpiryDate ?? null,
        insuranceExpiryDate: caregiver?.insuranceExpiryDate ?? null,
    };
}

export function toCaregiverInput(
    id: string,
    { hasHolidayRate, ...values }: CaregiverValues,
    { readNumber, readOptionalNumber }: NumberReader<CaregiverValues>,
): CaregiverInput {
    return {
        ...values,
        baseRate: readNumber('baseRate'),
        restDayRate: readNumber('restDayRate'),
        holidayRate: readNumber(hasHolidayRate ? 'holidayRate' : 'restDayRate'),
        employeeDeductPct: readOptionalNumber('employeeDeductPct') ?? 0,
        ...mapNames(NULLABLE_NUMBERS, readOptionalNumber),
        id,
    };
}
