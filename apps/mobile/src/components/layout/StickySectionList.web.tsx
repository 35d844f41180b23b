import { Fragment, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import type { StickySectionListProps } from './StickySectionList';

/**
 * Virtualizes whole sections. react-native-web's SectionList measures every sticky header at offset 0, which makes it
 * mount all earlier rows at some scroll positions.
 */
export function StickySectionList<Item, Section>({
    sections,
    initialNumToRender,
    keyExtractor,
    renderSectionHeader,
    renderItem,
    ...props
}: StickySectionListProps<Item, Section>): ReactNode {
    let [sectionCount, cellCount] = [0, 0];
    while (cellCount < initialNumToRender)
        cellCount += (sections[sectionCount++]?.data.length ?? 0) + 2;
    return (
        <FlatList
            {...props}
            data={sections}
            initialNumToRender={sectionCount}
            maxToRenderPerBatch={sectionCount}
            renderItem={({ item: section }) => (
                <>
                    <div style={{ position: 'sticky', top: 0, zIndex: 1 }}>
                        {renderSectionHeader({ section })}
                    </div>
                    {section.data.map((item) => (
                        <Fragment key={keyExtractor(item)}>
                            {renderItem({ item, section })}
                        </Fragment>
                    ))}
                </>
            )}
        />
    );
}
