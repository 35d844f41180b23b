import { toggleValue } from '@marva/domain/collections';
import { hasPermission, type Permission } from '@marva/domain/permissions';
import type { ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useSession } from '../../features/auth/queries';
import { useMemberNames, useMembers } from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { ChoiceGroup, type ChoiceGroupProps } from '../ui/ChoiceGroup';
import { SwitchRow } from '../ui/SwitchRow';
import { Field, type BoundFieldProps } from './Field';

type ChoiceFieldProps<
    Values extends FieldValues,
    Value,
> = BoundFieldProps<Values> &
    Pick<ChoiceGroupProps<Value>, 'choices' | 'columnCount' | 'isMultiple'> & {
        /** Called after the form's value has changed. */
        onSelect?(value: Value): void;
    };

/** Holds one value, or with `isMultiple` an array. */
export function ChoiceField<Values extends FieldValues, Value>({
    control,
    name,
    hint,
    isFlexible,
    onSelect,
    ...group
}: ChoiceFieldProps<Values, Value>): ReactNode {
    const { field, fieldState } = useController({ control, name });
    const selectedValues: Value[] = group.isMultiple
        ? field.value
        : [field.value];
    return (
        <Field
            label={group.label}
            hint={hint}
            isFlexible={isFlexible}
            error={fieldState.error?.message}
        >
            <ChoiceGroup
                {...group}
                selectedValues={selectedValues}
                onSelect={(value) => {
                    field.onChange(
                        group.isMultiple
                            ? toggleValue(selectedValues, value)
                            : value,
                    );
                    onSelect?.(value);
                }}
            />
        </Field>
    );
}

/** Holds weekday numbers, 0 for Sunday, in the order picked. The row starts on the user's first day of the week. */
export function WeekdayField<Values extends FieldValues>({
    isMultiple = true,
    ...props
}: BoundFieldProps<Values> & { isMultiple?: boolean }): ReactNode {
    const { formatWeekday } = useFormatter();
    const { weekStart } = useSession().user;
    const choices = Array.from(
        { length: 7 },
        (_, index) => (weekStart + index) % 7,
    ).map((weekday) => ({
        value: weekday,
        label: formatWeekday(weekday, 'short'),
        accessibilityLabel: formatWeekday(weekday),
    }));
    return (
        <ChoiceField
            {...props}
            choices={choices}
            columnCount={4}
            isMultiple={isMultiple}
        />
    );
}

/** Holds a member's id, or null for the choice named `emptyLabel`. With `permission`, offers only the members who have it. */
export function MemberField<Values extends FieldValues>({
    emptyLabel,
    permission = 'care.read',
    ...props
}: BoundFieldProps<Values> & {
    emptyLabel: string;
    permission?: Permission;
}): ReactNode {
    const getMemberName = useMemberNames();
    const choices = useMembers()
        .filter((member) => hasPermission(member.role, permission))
        .map(({ id }) => ({ value: id, label: getMemberName(id) }));
    return (
        <ChoiceField<Values, string | null>
            {...props}
            choices={[...choices, { value: null, label: emptyLabel }]}
        />
    );
}

export function SwitchField<Values extends FieldValues>({
    control,
    name,
    label,
    hint,
}: BoundFieldProps<Values>): ReactNode {
    const { field } = useController({ control, name });
    return (
        <SwitchRow
            label={label}
            hint={hint}
            value={field.value}
            onChange={(value) => void field.onChange(value)}
        />
    );
}
