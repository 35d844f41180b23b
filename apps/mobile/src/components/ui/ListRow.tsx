import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName, Tone } from '../../styles/theme';
import { AppText } from './AppText';
import { CARD_PADDING } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface ListRowProps {
    title: string;
    titleColor?: ColorName;
    subtitle?: string | null;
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
    mainBeforeTrailing: { paddingEnd: 8 },
    lines: { flex: 1, alignItems: 'flex-start', gap: 1 },
    trailing: {
        maxWidth: '48%',
        paddingEnd: CARD_PADDING,
        alignItems: 'flex-end',
    },
});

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
    return (
        <View style={styles.row} testID={testID}>
            <Main
                {...(onPress && { onPress })}
                style={[
                    styles.main,
                    Boolean(trailing) && styles.mainBeforeTrailing,
                ]}
            >
                {leading ?? (icon && <IconTile icon={icon} tone={tone} />)}
                <View style={styles.lines}>
                    <AppText variant='row' color={titleColor} isUserText>
                        {title}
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
            {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
        </View>
    );
}
