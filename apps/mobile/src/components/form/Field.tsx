import type { ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Column, Row, StackableRow } from '../ui/Stack';
import { useInvalidFieldRef } from './error-scrolling';

interface FieldProps {
    label: string;
    hint?: string;
    error?: string;
    /** Shares the width of a `FieldPair`. */
    isFlexible?: boolean;
}

/** The props of a field that is bound to a form. */
export interface BoundFieldProps<Values extends FieldValues> extends Omit<
    FieldProps,
    'error'
> {
    control: Control<Values>;
    name: FieldPath<Values>;
}

export const useInputStyles = createThemedStyles(({ palette, tones }) => ({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        minHeight: 48,
        paddingHorizontal: 14,
        borderRadius: RADIUS.control,
        borderWidth: 1,
        borderColor: palette.inputOutline,
        backgroundColor: palette.card,
    },
    focused: {
        borderColor: tones.brand.color,
        boxShadow: `0 0 0 1px ${tones.brand.color}`,
    },
    invalid: {
        borderColor: tones.danger.color,
        boxShadow: `0 0 0 1px ${tones.danger.color}`,
    },
}));

/** A label above `children`, and a hint or an error below. */
export function Field({
    label,
    hint,
    error,
    isFlexible,
    children,
}: FieldProps & { children: ReactNode }): ReactNode {
    return (
        <Column
            ref={useInvalidFieldRef(Boolean(error))}
            gap={6}
            isFlexible={isFlexible}
        >
            <AppText variant='label' color='secondary'>
                {label}
            </AppText>
            {children}
            {error ? (
                <Row gap={6} role='alert' style={{ alignItems: 'flex-start' }}>
                    <Icon name='alert-circle' size={17} color='danger' />
                    <AppText variant='caption' color='danger'>
                        {error}
                    </AppText>
                </Row>
            ) : null}
            {hint && !error ? (
                <AppText variant='caption'>{hint}</AppText>
            ) : null}
        </Column>
    );
}

/** Two fields with `isFlexible`, side by side. */
export function FieldPair({ children }: { children: ReactNode }): ReactNode {
    return (
        <StackableRow style={{ alignItems: 'flex-start' }}>
            {children}
        </StackableRow>
    );
}
