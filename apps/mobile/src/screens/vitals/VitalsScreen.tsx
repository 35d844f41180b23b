import { toLocalDate } from '@marva/domain/time/zoned-time';
import { useEffect, useRef, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import {
    getContentStyle,
    HEADER_BOTTOM_PADDING,
    Screen,
} from '../../components/layout/Screen';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import { MessageCard } from '../../components/ui/MessageCard';
import { Heading } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { useCircle } from '../../features/circles/queries';
import { useChartData, useLatestReadings } from '../../features/vitals/queries';
import { useReadingPages } from '../../features/vitals/use-reading-pages';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import type { ScreenProps } from '../../navigation/area';
import { ChartCard } from './ChartCard';
import { LatestReadingCard } from './LatestReadingCard';
import { ReadingRow } from './ReadingRow';
import { TypeTabs } from './TypeTabs';
import { usePeriodSelection } from './use-period-selection';
import { parseVitalType, VITAL_ICONS } from './vital-types';

const styles = StyleSheet.create({
    content: { paddingTop: HEADER_BOTTOM_PADDING },
    footer: { paddingTop: 12 },
});

export function VitalsScreen({ params }: ScreenProps<'Vitals'>): ReactNode {
    const { t, today, timezone } = useFormatter();
    const type = parseVitalType(params?.type);
    const selection = usePeriodSelection();
    const latestReadings = useLatestReadings();
    const latestReading = latestReadings[type];
    const { data, history } = useChartData(type, selection.period);
    const { readings, isExhausted, loadEarlierPage } = useReadingPages(data);

    const listRef = useRef<FlatList>(null);
    useEffect(
        () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
        [params],
    );

    const openEntrySheet = (): void => {
        selection.setLastDate(today);
        openScreen('NewReading', { type });
    };
    const openShareSheet = (): void =>
        openScreen('ShareVitals', {
            type,
            days: String(selection.dayCount),
            to: selection.period.to,
        });

    const header = latestReading ? (
        <View>
            <Column>
                <LatestReadingCard reading={latestReading} />
                <ChartCard
                    data={data}
                    history={history}
                    selection={selection}
                    latestDate={toLocalDate(latestReading.takenAt, timezone)}
                />
            </Column>
            {readings.length > 0 && (
                <Heading
                    title={t('vitals.readingCount', { count: readings.length })}
                />
            )}
        </View>
    ) : (
        <MessageCard
            icon={VITAL_ICONS[type]}
            title={t('vitals.emptyTitle')}
            message={t('vitals.emptyMessage')}
            actions={[{ label: t('vitals.addFirst'), onPress: openEntrySheet }]}
        />
    );
    const footer = isExhausted ? (
        <AppText variant='caption' role='status' isCentered>
            {t('vitals.noEarlierReadings')}
        </AppText>
    ) : (
        <Button
            variant='outline'
            isCompact
            label={t('vitals.showEarlier')}
            onPress={loadEarlierPage}
        />
    );

    return (
        <Screen
            title={t('vitals.title')}
            hasTimes
            subtitle={useCircle().patientName}
            actions={
                Object.keys(latestReadings).length > 0 && (
                    <IconButton
                        icon='share-outline'
                        label={t('vitals.share.title')}
                        onPress={openShareSheet}
                    />
                )
            }
            toolbar={
                <TypeTabs
                    value={type}
                    onChange={(value) => openScreen('Vitals', { type: value })}
                />
            }
            addAction={{ label: t('vitals.add'), onPress: openEntrySheet }}
            hasOwnScroll
        >
            <FlatList
                ref={listRef}
                testID='reading-list'
                data={readings}
                contentContainerStyle={[getContentStyle(), styles.content]}
                initialNumToRender={6}
                windowSize={5}
                ListHeaderComponent={header}
                ListFooterComponent={
                    latestReading && history.isComplete ? footer : null
                }
                ListFooterComponentStyle={styles.footer}
                renderItem={({ item, index }) => (
                    <ReadingRow
                        reading={item}
                        previousTakenAt={readings[index - 1]?.takenAt}
                        isLast={index === readings.length - 1}
                    />
                )}
            />
        </Screen>
    );
}
