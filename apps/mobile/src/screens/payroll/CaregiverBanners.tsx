import { listExpiringDocuments } from '@marva/domain/payroll/document-expiry';
import { isPriorLeaveUnknown } from '@marva/domain/payroll/leave-balance';
import type { Caregiver } from '@marva/domain/payroll/records';
import type { ReactNode } from 'react';
import { Banner } from '../../components/ui/Banner';
import { formatDocumentExpiry } from '../../features/payroll/format';
import { useLinkableMembers } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { openLaborExpert } from './navigation';

export function DocumentBanners({
    caregiver,
}: {
    caregiver: Caregiver;
}): ReactNode {
    const formatter = useFormatter();
    return listExpiringDocuments(caregiver, formatter.today).map((item) => (
        <Banner
            key={item.kind}
            icon='document-text-outline'
            tone={item.expiryDate < formatter.today ? 'danger' : 'warning'}
            text={formatDocumentExpiry(formatter, item)}
            action={{
                label: formatter.t('payroll.documents.update'),
                onPress: () =>
                    openScreen('EditCaregiver', {
                        id: caregiver.id,
                        section: 'documents',
                    }),
            }}
        />
    ));
}

export function UnlinkedAccountBanner({
    caregiver,
}: {
    caregiver: Caregiver;
}): ReactNode {
    const { t } = useFormatter();
    const [member] = useLinkableMembers(caregiver);
    if (caregiver.userId || !member) return null;
    return (
        <Banner
            icon='link-outline'
            text={t('payroll.caregivers.unlinked', {
                name: member.displayName,
            })}
            action={{
                label: t('payroll.caregivers.link'),
                onPress: () =>
                    openScreen('EditCaregiver', {
                        id: caregiver.id,
                        section: 'account',
                    }),
            }}
        />
    );
}

/** Requests the figure that the leave balance lacks. */
export function LeaveTermsBanner({
    caregiver,
}: {
    caregiver: Caregiver;
}): ReactNode {
    const { t, timezone } = useFormatter();
    const hasEntitlement = caregiver.leaveDaysPerYear !== null;
    if (hasEntitlement && !isPriorLeaveUnknown(caregiver, timezone))
        return null;
    return (
        <Banner
            icon='sunny-outline'
            tone={hasEntitlement ? 'info' : 'warning'}
            text={t(
                hasEntitlement
                    ? 'payroll.leave.priorQuestion'
                    : 'payroll.leave.entitlementMissing',
            )}
            action={{
                label: t('payroll.leave.enterDays'),
                onPress: () =>
                    openScreen('EditCaregiver', {
                        id: caregiver.id,
                        section: 'leave',
                    }),
            }}
        />
    );
}

export function RatesBanner(): ReactNode {
    const { t } = useFormatter();
    return (
        <Banner
            text={t('payroll.checkRates')}
            action={{ label: t('payroll.askExpert'), onPress: openLaborExpert }}
        />
    );
}
