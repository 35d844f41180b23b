import type { ReactElement, ReactNode } from 'react';
import { SectionList, type FlatListProps } from 'react-native';

export interface ListSection<Item> {
    key: string;
    data: readonly Item[];
}

export interface StickySectionListProps<Item, Section> extends Pick<
    FlatListProps<never>,
    | 'testID'
    | 'contentContainerStyle'
    | 'windowSize'
    | 'onEndReached'
    | 'onEndReachedThreshold'
    | 'ListHeaderComponent'
    | 'ListFooterComponent'
> {
    sections: (Section & ListSection<Item>)[];
    /** Counts headers, items and one footer per section. */
    initialNumToRender: number;
    keyExtractor(item: Item): string;
    renderSectionHeader(info: { section: Section }): ReactElement;
    renderItem(info: { item: Item; section: Section }): ReactElement;
}

/** A virtualized list whose current section's header stays at the top. */
export function StickySectionList<Item, Section>(
    props: StickySectionListProps<Item, Section>,
): ReactNode {
    return (
        <SectionList<Item, Section> {...props} stickySectionHeadersEnabled />
    );
}
