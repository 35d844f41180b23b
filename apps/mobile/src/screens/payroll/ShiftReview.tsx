import type { Shift } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { Pill } from '../../components/ui/Pill';
import { Column, Row, StackableRow } from '../../components/ui/Stack';
import { useMemberNames, usePermission } from '../../features/circles/queries';
import { formatShiftDates } from '../../features/payroll/format';
import { saveShiftReview } from '../../features/payroll/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';

const STATE_PILLS = {
    running: { icon: 'play', tone: 'brand' },
    logged: { icon: 'time-outline', tone: 'warning' },
    approved: { icon: 'checkmark', tone: 'success' },
    rejected: { icon: 'close', tone: 'danger' },
} as const;

export function StatePill({ shift }: { shift: Shift }): ReactNode {
    const state = shift.end ? shift.state : 'running';
    return (
        <Pill
            {...STATE_PILLS[state]}
            label={useFormatter().t(`payroll.states.${state}`)}
        />
    );
}

const REVIEW_ACTIONS = [
    {
        name: 'reject',
        state: 'rejected',
        icon: 'close',
        color: 'danger',
    },
    {
        name: 'approve',
        state: 'approved',
        icon: 'checkmark',
        color: 'success',
    },
] as const;

export function ReviewIconButtons({ shift }: { shift: Shift }): ReactNode {
    const formatter = useFormatter();
    return (
        <Row>
            {REVIEW_ACTIONS.map(({ name, icon, color }) => (
                <IconButton
                    key={name}
                    icon={icon}
                    color={color}
                    label={`${formatter.t(`payroll.hours.${name}`)}: ${formatShiftDates(formatter, shift)}`}
                    onPress={() => saveShiftReview(name, shift)}
                />
            ))}
        </Row>
    );
}

/** The current state of the shift with `id`, who logged and reviewed it, and the admin's review buttons. */
export function ShiftReview({
    id,
    shownRevision,
    hasUnsavedEdits,
}: {
    id: string;
    /** The revision in the form; the review of a later one is refused. */
    shownRevision: number;
    /** A review applies to the stored values, so it is disabled while the form shows others. */
    hasUnsavedEdits: boolean;
}): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    const canReview = usePermission('payroll.manage');
    const shift = useRecord('shift', id);
    if (!shift) return null;

    const { loggedBy, loggedAt, reviewedBy, reviewedAt } = shift;
    const buttons =
        canReview &&
        shift.end &&
        REVIEW_ACTIONS.filter(({ state }) => state !== shift.state).map(
            ({ name, icon, color }) => (
                <Button
                    key={name}
                    variant={reviewedAt ? 'text' : 'outline'}
                    isCompact
                    isFlexible={!reviewedAt}
                    icon={icon}
                    tone={color}
                    label={t(`payroll.hours.${name}`)}
                    disabled={hasUnsavedEdits}
                    onPress={() =>
                        saveShiftReview(name, { id, revision: shownRevision })
                    }
                />
            ),
        );
    return (
        <Column gap={4}>
            <Row isWrapping style={{ justifyContent: 'space-between' }}>
                <StatePill shift={shift} />
                {reviewedAt && buttons}
            </Row>
            <AppText variant='caption'>
                {joinParts(
                    t('payroll.shift.loggedBy', {
                        name: getMemberName(loggedBy),
                    }),
                    formatDateTime(loggedAt),
                )}
            </AppText>
            {reviewedAt ? (
                <AppText variant='caption'>
                    {joinParts(
                        t('payroll.shift.reviewedBy', {
                            name: getMemberName(reviewedBy),
                        }),
                        formatDateTime(reviewedAt),
                    )}
                </AppText>
            ) : (
                buttons && (
                    <StackableRow style={{ marginTop: 4 }}>
                        {buttons}
                    </StackableRow>
                )
            )}
        </Column>
    );
}
