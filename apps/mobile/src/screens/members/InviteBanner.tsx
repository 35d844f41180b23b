import { MINUTES_PER_DAY } from '@marva/domain/time/local-date';
import { countMinutesBetween } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/ui/Banner';
import { useCurrentMember, useMembers } from '../../features/circles/queries';
import { openScreen } from '../../navigation/actions';
import { useNow } from '../../stores/clock-store';

const MAX_MEMBERSHIP_AGE_MINUTES = 3 * MINUTES_PER_DAY;

/** Offers the first invitation to the only member of a new circle. */
export function InviteBanner(): ReactNode {
    const { t } = useTranslation();
    const ageMinutes = countMinutesBetween(
        useCurrentMember().joinedAt,
        useNow(),
    );
    if (useMembers().length > 1 || ageMinutes > MAX_MEMBERSHIP_AGE_MINUTES)
        return null;
    return (
        <Banner
            tone='brand'
            icon='person-add-outline'
            text={t('members.onlyMember')}
            action={{
                label: t('members.invite'),
                onPress: () => openScreen('Invite'),
            }}
        />
    );
}
