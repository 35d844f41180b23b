import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Action } from '../../stores/feedback-store';
import { MIN_TOUCH_SIZE } from '../../styles/theme';
import { useIsStackedLayout } from '../../styles/use-layout';
import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
    heading: {
        minHeight: MIN_TOUCH_SIZE,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 12,
        paddingHorizontal: 2,
    },
    action: {
        minHeight: MIN_TOUCH_SIZE,
        minWidth: MIN_TOUCH_SIZE,
        maxWidth: '50%',
        alignItems: 'flex-end',
        justifyContent: 'center',
    },
    stackedHeading: { flexWrap: 'wrap', rowGap: 0, paddingVertical: 8 },
    stackedAction: { maxWidth: '100%' },
    section: { marginTop: -6 },
});

interface HeadingProps {
    title: string;
    action?: Action;
}

export function Heading({ title, action }: HeadingProps): ReactNode {
    const isStacked = useIsStackedLayout();
    return (
        <View style={[styles.heading, isStacked && styles.stackedHeading]}>
            <AppText variant='section' role='heading' aria-level={2}>
                {title}
            </AppText>
            {action && (
                <Touchable
                    onPress={action.onPress}
                    style={[styles.action, isStacked && styles.stackedAction]}
                >
                    <AppText variant='label' color='brand'>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}

/** A titled group of cards. */
export function Section({
    children,
    testID,
    ...heading
}: HeadingProps & { children: ReactNode; testID?: string }): ReactNode {
    return (
        <View style={styles.section} testID={testID}>
            <Heading {...heading} />
            <Column>{children}</Column>
        </View>
    );
}
