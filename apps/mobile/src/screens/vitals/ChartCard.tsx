import type { LocalDate } from '@marva/domain/time/local-date';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { HistoryBanner } from '../../components/layout/HistoryBanner';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { Column } from '../../components/ui/Stack';
import type { HistoryStatus } from '../../features/sync/queries';
import type { ChartData } from '../../features/vitals/chart-geometry';
import { formatPeriod } from '../../features/vitals/format';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsRtl } from '../../stores/locale-store';
import { useAppTheme } from '../../styles/theme';
import { PeriodTabs } from './PeriodTabs';
import { StatisticsTable } from './StatisticsTable';
import { useChartLayout } from './use-chart-layout';
import type { PeriodSelection } from './use-period-selection';
import { VitalChart } from './VitalChart';

const styles = StyleSheet.create({
    stepper: { marginHorizontal: -8, marginTop: -6, marginBottom: -8 },
    placeholder: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
});

interface ChartCardProps {
    data: ChartData;
    history: HistoryStatus;
    selection: PeriodSelection;
    /** The date of the newest reading of the chart's type, in any period. */
    latestDate: LocalDate;
}

export function ChartCard({
    data,
    history,
    selection,
    latestDate,
}: ChartCardProps): ReactNode {
    const formatter = useFormatter();
    const { t, today } = formatter;
    const { tones } = useAppTheme();
    const [width, setWidth] = useState(0);
    const { headerHeight, plotHeight } = useChartLayout();
    const { period, dayCount, setDayCount, setLastDate, stepPeriod } =
        selection;
    const hasChart = data.readings.length > 0 && !history.isLoading;
    const earlierArrow = {
        label: t('vitals.earlierPeriod'),
        onPress: () => stepPeriod(-1),
    };
    const laterArrow = {
        label: t('vitals.laterPeriod'),
        onPress: period.to < today ? () => stepPeriod(1) : undefined,
    };
    // The arrows follow the time axis, which is not mirrored.
    const [startArrow, endArrow] = useIsRtl()
        ? [laterArrow, earlierArrow]
        : [earlierArrow, laterArrow];

    return (
        <Card>
            <PeriodTabs value={dayCount} onChange={setDayCount} />
            <View style={styles.stepper}>
                <PeriodStepper
                    title={formatPeriod(formatter, period)}
                    previousLabel={startArrow.label}
                    nextLabel={endArrow.label}
                    onPrevious={startArrow.onPress}
                    onNext={endArrow.onPress}
                />
            </View>
            <View
                testID='chart-area'
                style={{ minHeight: headerHeight + plotHeight }}
                // A hidden tab reports a width of 0.
                onLayout={({ nativeEvent }) =>
                    setWidth(nativeEvent.layout.width || width)
                }
            >
                {hasChart && width > 0 && (
                    <VitalChart key={data.type} data={data} width={width} />
                )}
                {history.isLoading && (
                    <ActivityIndicator
                        aria-label={t('common.loading')}
                        color={tones.brand.color}
                        style={styles.placeholder}
                    />
                )}
                {!hasChart && !history.isLoading && (
                    <Column gap={8} style={styles.placeholder}>
                        <IconTile
                            icon='analytics-outline'
                            tone='neutral'
                            size={48}
                        />
                        <AppText color='secondary' isCentered>
                            {t(
                                history.error
                                    ? 'common.loadFailed'
                                    : 'vitals.emptyPeriod',
                            )}
                        </AppText>
                        <Button
                            variant='text'
                            label={t('vitals.showLatest')}
                            onPress={() => setLastDate(latestDate)}
                        />
                    </Column>
                )}
            </View>
            {hasChart && <StatisticsTable data={data} />}
            <HistoryBanner
                history={history}
                text={t('vitals.incompletePeriod')}
            />
        </Card>
    );
}
