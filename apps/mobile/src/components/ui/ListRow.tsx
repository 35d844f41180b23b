import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../../styles/theme';
import { useIsNarrowLayout, useIsStackedLayout } from '../../styles/use-layout';
import { AppText } from './AppText';
import { CARD_PADDING } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    titleColor?: ColorName;
    subtitle?: string | null;
    /** Omitted with enlarged text. */
    icon?: IconName;
    tone?: Tone;
    /** Replaces the icon tile. */
    leading?: ReactNode;
    /** Outside the pressable area, so it may be a control of its own. Default: a chevron on a pressable row. */
    trailing?: ReactNode;
    /** Further lines under the subtitle; no controls. */
    children?: ReactNode;
    onPress?(): unknown;
    testID?: string;
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    main: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        minHeight: 60,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 10,
    },
    narrowMain: { gap: 8 },
    mainBeforeTrailing: { paddingEnd: 8 },
    lines: { flex: 1, alignItems: 'flex-start', gap: 1 },
    trailing: {
        maxWidth: '48%',
        paddingEnd: CARD_PADDING,
        alignItems: 'flex-end',
    },
    // A trailing icon or avatar stays on the line; anything wider wraps under the text.
    stackedRow: { flexWrap: 'wrap', paddingVertical: 8 },
    stackedMain: { flexBasis: '78%', paddingVertical: 4 },
    stackedTrailing: {
        maxWidth: '100%',
        paddingStart: CARD_PADDING,
        alignItems: 'flex-start',
    },
});

/** Chromium would otherwise break "Levodopa/Carbidopa/Entacapone" inside a word. */
function allowBreaksAfterSlashes(text: string): string {
    return text.replace(/\/(?=\p{L})/gu, '/\u200b');
}

export function ListRow({
    title,
    titleColor,
    subtitle,
    icon,
    tone,
    leading,
    trailing,
    children,
    onPress,
    testID,
}: ListRowProps): ReactNode {
    const Main = onPress ? Touchable : View;
    const isStacked = useIsStackedLayout();
    const isNarrow = useIsNarrowLayout();
    return (
        <View
            style={[styles.row, isStacked && styles.stackedRow]}
            testID={testID}
        >
            <Main
                {...(onPress && { onPress })}
                style={[
                    styles.main,
                    isNarrow && styles.narrowMain,
                    Boolean(trailing) && styles.mainBeforeTrailing,
                    isStacked && styles.stackedMain,
                ]}
            >
                {leading ??
                    (icon && !isStacked && (
                        <IconTile icon={icon} tone={tone} />
                    ))}
                <View style={styles.lines}>
                    <AppText variant='row' color={titleColor} isUserText>
                        {allowBreaksAfterSlashes(title)}
                    </AppText>
                    {subtitle ? (
                        <AppText variant='caption'>{subtitle}</AppText>
                    ) : null}
                    {children}
                </View>
                {onPress && trailing === undefined && (
                    <Icon name='chevron-forward' size={18} />
                )}
            </Main>
            {trailing ? (
                <View
                    style={[
                        styles.trailing,
                        isStacked && styles.stackedTrailing,
                    ]}
                >
                    {trailing}
                </View>
            ) : null}
        </View>
    );
}
