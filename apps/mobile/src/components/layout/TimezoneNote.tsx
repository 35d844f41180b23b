import { toLocalDateTime } from '@marva/domain/time/zoned-time';
import { useMemo, type ReactNode } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { getDeviceTimezone } from '../../lib/clock';
import { useNow } from '../../stores/clock-store';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';

/** Names the circle's timezone while the device's clock shows another time. */
export function TimezoneNote(): ReactNode {
    const { t, timezone, formatTimezone } = useFormatter();
    const now = useNow();
    const { date, time } = toLocalDateTime(now, timezone);
    const deviceTime = useMemo(
        () => toLocalDateTime(now, getDeviceTimezone()),
        [now],
    );
    if (deviceTime.date === date && deviceTime.time === time) return null;
    return (
        <Row gap={6}>
            <Icon name='globe-outline' size={16} color='caption' />
            <AppText variant='caption'>
                {t('common.timezoneNote', {
                    zone: formatTimezone(timezone, now),
                    time,
                })}
            </AppText>
        </Row>
    );
}
