import { toLocalDate, type Instant } from '@marva/domain/time/zoned-time';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { CardSegment } from '../ui/Card';
import { Heading } from '../ui/Section';
import { getContentStyle } from './Screen';

interface DayGroupedListProps<Item> {
    /** In order of time. */
    items: readonly Item[];
    getKey(item: Item): string;
    getInstant(item: Item): Instant;
    renderRow(item: Item): ReactNode;
    header?: ReactElement | null;
    footer?: ReactElement | null;
    onEndReached?(): void;
}

const styles = StyleSheet.create({ footer: { marginTop: 12 } });

/** A virtualized list with a heading and a card for each day, for a `Screen` with `hasOwnScroll`. */
export function DayGroupedList<Item>({
    items,
    getKey,
    getInstant,
    renderRow,
    header,
    footer,
    onEndReached,
}: DayGroupedListProps<Item>): ReactNode {
    const { timezone, joinParts, getRelativeDayName, formatDateWithWeekday } =
        useFormatter();
    const isOnDate = (item: Item | undefined, date: string): boolean =>
        item !== undefined && toLocalDate(getInstant(item), timezone) === date;
    return (
        <FlatList
            tabIndex={0}
            data={items}
            keyExtractor={getKey}
            windowSize={7}
            contentContainerStyle={getContentStyle()}
            ListHeaderComponent={header}
            ListFooterComponent={footer}
            ListFooterComponentStyle={styles.footer}
            onEndReached={onEndReached}
            renderItem={({ item, index }) => {
                const date = toLocalDate(getInstant(item), timezone);
                const isFirst = !isOnDate(items[index - 1], date);
                return (
                    <>
                        {isFirst && (
                            <Heading
                                title={joinParts(
                                    getRelativeDayName(date),
                                    formatDateWithWeekday(date),
                                )}
                            />
                        )}
                        <CardSegment
                            isFirst={isFirst}
                            isLast={!isOnDate(items[index + 1], date)}
                        >
                            {renderRow(item)}
                        </CardSegment>
                    </>
                );
            }}
        />
    );
}
