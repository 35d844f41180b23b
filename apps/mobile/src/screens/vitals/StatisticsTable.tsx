import {
    calculateStatistics,
    STATISTIC_NAMES,
} from '@marva/domain/vitals/statistics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Stack';
import type { ChartData } from '../../features/vitals/chart-geometry';
import {
    formatReadingValue,
    formatSeriesName,
} from '../../features/vitals/format';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles } from '../../styles/themed-styles';

const useStyles = createThemedStyles(({ tones }) => ({
    name: { flex: 1.4 },
    cell: { flex: 1, alignItems: 'flex-end' },
    marker: { width: 10, height: 10, borderRadius: 5 },
    firstMarker: { backgroundColor: tones.brand.color },
    secondMarker: { borderWidth: 2, borderColor: tones.blue.color },
}));

/** The legend, with the lowest, average and highest value. Screen readers get these from the chart's summary. */
export function StatisticsTable({
    data: { type, readings },
}: {
    data: ChartData;
}): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    return (
        <Column gap={4} aria-hidden testID='reading-statistics'>
            <Row gap={0}>
                <View style={styles.name} />
                {STATISTIC_NAMES.map((name) => (
                    <View key={name} style={styles.cell}>
                        <AppText variant='caption'>
                            {formatter.t(`vitals.statistics.${name}`)}
                        </AppText>
                    </View>
                ))}
            </Row>
            {calculateStatistics(readings).map((statistics, seriesIndex) => (
                <Row key={seriesIndex} gap={0}>
                    <Row gap={6} style={styles.name}>
                        <View
                            style={[
                                styles.marker,
                                seriesIndex === 0
                                    ? styles.firstMarker
                                    : styles.secondMarker,
                            ]}
                        />
                        <AppText variant='caption' color='text'>
                            {type === 'bp'
                                ? formatSeriesName(formatter, type, seriesIndex)
                                : formatter.t(`vitals.shortTypes.${type}`)}
                        </AppText>
                    </Row>
                    {STATISTIC_NAMES.map((name) => (
                        <View key={name} style={styles.cell}>
                            <AppText variant='section'>
                                {formatReadingValue(formatter, {
                                    type,
                                    value1: statistics[name],
                                })}
                            </AppText>
                        </View>
                    ))}
                </Row>
            ))}
        </Column>
    );
}
