import type { VitalReading } from '@marva/domain/vitals/records';
import type { ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Row } from '../../components/ui/Stack';
import {
    formatReading,
    formatReadingValue,
} from '../../features/vitals/format';
import { useFormatter } from '../../i18n/use-formatter';
import type { TextVariant } from '../../styles/typography';

/** A heavy number and its lighter unit. A percent sign is part of the number, so it keeps its side in Hebrew and Arabic. */
export function ReadingValue({
    reading,
    variant,
}: {
    reading: VitalReading;
    variant: TextVariant;
}): ReactNode {
    const formatter = useFormatter();
    if (reading.type === 'spo2')
        return (
            <AppText variant={variant}>
                {formatReading(formatter, reading)}
            </AppText>
        );
    return (
        <Row gap={4} isWrapping style={{ alignItems: 'baseline' }}>
            <AppText variant={variant}>
                {formatReadingValue(formatter, reading)}
            </AppText>
            <AppText variant='caption' isUserText>
                {formatter.t(`vitals.units.${reading.type}`)}
            </AppText>
        </Row>
    );
}
