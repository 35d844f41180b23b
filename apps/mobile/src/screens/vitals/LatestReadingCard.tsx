import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Column, Row } from '../../components/ui/Stack';
import { useMemberNames } from '../../features/circles/queries';
import { formatMealContext } from '../../features/vitals/format';
import type { Reading } from '../../features/vitals/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsNarrowLayout } from '../../styles/use-layout';
import { ReadingValue } from './ReadingValue';
import { VITAL_ICONS } from './vital-types';

export function LatestReadingCard({
    reading,
}: {
    reading: Reading;
}): ReactNode {
    const formatter = useFormatter();
    const { t, joinParts, formatDateTime } = formatter;
    const isNarrow = useIsNarrowLayout();
    const mealContext = formatMealContext(formatter, reading);
    const getMemberName = useMemberNames();
    return (
        <Card testID='latest-reading'>
            <Row gap={12}>
                {!isNarrow && (
                    <IconTile icon={VITAL_ICONS[reading.type]} size={44} />
                )}
                <Column gap={0} isFlexible>
                    <Row isWrapping style={{ justifyContent: 'space-between' }}>
                        <ReadingValue reading={reading} variant='numeral' />
                        {mealContext ? <Pill label={mealContext} /> : null}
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
