import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { PendingPill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { useMemberNames } from '../../features/circles/queries';
import type { Reading } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { ReadingValue } from './ReadingValue';
import { VITAL_ICONS } from './vital-types';

export function LatestReadingCard({
    reading,
}: {
    reading: Reading;
}): ReactNode {
    const { t, joinParts, formatDateTime } = useFormatter();
    const getMemberName = useMemberNames();
    return (
        <Card testID='latest-reading'>
            <Row gap={12}>
                <IconTile icon={VITAL_ICONS[reading.type]} size={44} />
                <Column gap={0} isFlexible>
                    <Row isWrapping style={{ justifyContent: 'space-between' }}>
                        <ReadingValue reading={reading} variant='numeral' />
                        {reading.isPending && <PendingPill />}
                    </Row>
                    <AppText variant='caption'>
                        {joinParts(
                            t('vitals.latest'),
                            formatDateTime(reading.takenAt),
                            getMemberName(reading.byUser),
                        )}
                    </AppText>
                </Column>
            </Row>
        </Card>
    );
}
