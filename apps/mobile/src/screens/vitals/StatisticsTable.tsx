import { STATISTIC_NAMES } from '@marva/domain/vitals/statistics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Column, Row } from '../../components/ui/Stack';
import type { ChartData } from '../../features/vitals/chart-geometry';
import { listStatisticRows } from '../../features/vitals/chart-text';
import { formatReadingValue } from '../../features/vitals/format';
import { useFormatter } from '../../i18n/use-formatter';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsNarrowLayout, useIsStackedLayout } from '../../styles/use-layout';

const useStyles = createThemedStyles(({ tones }) => ({
    row: { flexDirection: 'row', alignItems: 'flex-end' },
    name: { flex: 5, minHeight: 22 },
    cells: { flex: 8 },
    cell: { flex: 1, alignItems: 'flex-end', gap: 4 },
    stackedCells: {
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: 8,
    },
    marker: { width: 10, height: 10, borderRadius: 5 },
    firstMarker: { backgroundColor: tones.brand.color },
    secondMarker: { borderWidth: 2, borderColor: tones.blue.color },
}));

/** The legend, with the lowest, average and highest value. With enlarged text, each row repeats the headings under its name. */
export function StatisticsTable({ data }: { data: ChartData }): ReactNode {
    const formatter = useFormatter();
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    const hasShortName =
        useIsNarrowLayout() && !isStacked && data.type !== 'bp';
    const rows = listStatisticRows(formatter, data);
    return (
        <Column gap={isStacked ? 12 : 4} testID='reading-statistics'>
            {rows.map(({ label, seriesIndex, statistics }, rowIndex) => (
                <View key={label} style={!isStacked && styles.row}>
                    <Row gap={6} style={!isStacked && styles.name}>
                        {(seriesIndex !== undefined || !isStacked) && (
                            <View
                                style={[
                                    styles.marker,
                                    seriesIndex === 0 && styles.firstMarker,
                                    seriesIndex === 1 && styles.secondMarker,
                                ]}
                            />
                        )}
                        <AppText variant='caption' color='text'>
                            {hasShortName && rowIndex === 0
                                ? formatter.t(`vitals.shortTypes.${data.type}`)
                                : label}
                        </AppText>
                    </Row>
                    <Row
                        gap={0}
                        style={isStacked ? styles.stackedCells : styles.cells}
                    >
                        {STATISTIC_NAMES.map((name) => (
                            <View key={name} style={!isStacked && styles.cell}>
                                {(isStacked || rowIndex === 0) && (
                                    <AppText variant='caption'>
                                        {formatter.t(
                                            `vitals.statistics.${name}`,
                                        )}
                                    </AppText>
                                )}
                                <AppText variant='section'>
                                    {formatReadingValue(formatter, {
                                        type: data.type,
                                        value1: statistics[name],
                                    })}
                                </AppText>
                            </View>
                        ))}
                    </Row>
                </View>
            ))}
        </Column>
    );
}
