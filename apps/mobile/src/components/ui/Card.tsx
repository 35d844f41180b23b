import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CARD_SHADOW, OUTLINE_WIDTH, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useDeferredItems } from './DeferredContent';

export const CARD_PADDING = 14;
/** This many rows fill a phone's screen. */
const INITIAL_ROW_COUNT = 10;

const useStyles = createThemedStyles(({ palette }) => ({
    card: {
        backgroundColor: palette.card,
        borderColor: palette.outline,
        borderWidth: OUTLINE_WIDTH,
        borderRadius: RADIUS.card,
        boxShadow: CARD_SHADOW,
    },
    padded: { padding: CARD_PADDING, gap: 12 },
    divider: { height: 1, backgroundColor: palette.divider },
    segment: {
        backgroundColor: palette.card,
        borderColor: palette.outline,
        borderStartWidth: OUTLINE_WIDTH,
        borderEndWidth: OUTLINE_WIDTH,
    },
    firstSegment: {
        borderTopWidth: OUTLINE_WIDTH,
        borderTopStartRadius: RADIUS.card,
        borderTopEndRadius: RADIUS.card,
    },
    lastSegment: {
        borderBottomWidth: OUTLINE_WIDTH,
        borderBottomStartRadius: RADIUS.card,
        borderBottomEndRadius: RADIUS.card,
    },
}));

/** A padded card for free content. */
export function Card({ style, ...props }: ViewProps): ReactNode {
    const styles = useStyles();
    return <View {...props} style={[styles.card, styles.padded, style]} />;
}

export function Divider(): ReactNode {
    return <View style={useStyles().divider} />;
}

/** A card of rows with dividers between them. The rows after `initialRowCount` mount in a background render. */
export function ListCard({
    initialRowCount = INITIAL_ROW_COUNT,
    style,
    children,
    ...props
}: ViewProps & { initialRowCount?: number }): ReactNode {
    const rows = useDeferredItems(Children.toArray(children), initialRowCount);
    return (
        <View {...props} style={[useStyles().card, style]}>
            {rows.map((child, index) => (
                <Fragment key={isValidElement(child) ? child.key : index}>
                    {index > 0 && <Divider />}
                    {child}
                </Fragment>
            ))}
        </View>
    );
}

/** One row of a virtualized list; consecutive segments look like a `ListCard`. */
export function CardSegment({
    isFirst,
    isLast,
    children,
}: {
    isFirst: boolean;
    isLast: boolean;
    children: ReactNode;
}): ReactNode {
    const styles = useStyles();
    return (
        <View
            style={[
                styles.segment,
                isFirst && styles.firstSegment,
                isLast && styles.lastSegment,
            ]}
        >
            {!isFirst && <Divider />}
            {children}
        </View>
    );
}
