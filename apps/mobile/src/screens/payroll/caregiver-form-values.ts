import type { CaregiverInput } from '@marva/domain/payroll/caregiver-mutations';
import type { Caregiver, ExpiryDates } from '@marva/domain/payroll/records';
import type { LocalDate } from '@marva/domain/time/local-date';
import { toNumberText } from '../../components/form/TextField';
import type { NumberReader } from '../../components/form/use-entry-form';

const REQUIRED_NUMBERS = [
    'baseRate',
    'restDayRate',
    'holidayRate',
    'leaveDaysPerYear',
    'employeeDeductPct',
    'employerSsPct',
] as const;
export const OPTIONAL_NUMBERS = [
    'priorLeaveDays',
    'holidaysPerYear',
    'setAsidePct',
] as const;
const SATURDAY = 6;

type NumberName = (typeof REQUIRED_NUMBERS | typeof OPTIONAL_NUMBERS)[number];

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
    Record<NumberName, string> &
    ExpiryDates;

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
        ...mapNames([...REQUIRED_NUMBERS, ...OPTIONAL_NUMBERS], (name) =>
            toNumberText(caregiver?.[name]),
        ),
        permitExpiryDate: caregiver?.permitExpiryDate ?? null,
        visaExpiryDate: caregiver?.visaExpiryDate ?? null,
        insuranceExpiryDate: caregiver?.insuranceExpiryDate ?? null,
    };
}

export function toCaregiverInput(
    id: string,
    values: CaregiverValues,
    reader: NumberReader<CaregiverValues>,
): CaregiverInput {
    return {
        ...values,
        ...mapNames(REQUIRED_NUMBERS, reader.readNumber),
        ...mapNames(OPTIONAL_NUMBERS, reader.readOptionalNumber),
        id,
    };
}
