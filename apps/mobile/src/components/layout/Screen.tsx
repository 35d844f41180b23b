import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import {
    useFocusEffect,
    useNavigation,
    useRoute,
} from '@react-navigation/native';
import { use, useCallback, useEffect, type ReactNode } from 'react';
import { ScrollView, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../i18n/use-formatter';
import { useFeedbackStore, type Action } from '../../stores/feedback-store';
import {
    CARD_SHADOW,
    CONTENT_MAX_WIDTH,
    GUTTER,
    MIN_TOUCH_SIZE,
    RADIUS,
} from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { FixedArea } from './FixedArea';
import { SyncBanners } from './SyncBanners';
import { TimezoneNote } from './TimezoneNote';

interface ScreenProps {
    title: string;
    subtitle?: string;
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    /** Stays under the header while the content scrolls. */
    toolbar?: ReactNode;
    /** Stays at the bottom while the content scrolls. */
    footer?: ReactNode;
    /** The floating "+" button. */
    addAction?: Action | false;
    /** The child is a virtualized list; give it `getContentStyle()` as its `contentContainerStyle`. */
    hasOwnScroll?: boolean;
    /** `refused` is for a screen that words the offline state itself. Default: `all`. */
    syncBanners?: 'all' | 'refused' | 'none';
    /** The screen shows times of day, so it names the circle's timezone on a device in another one. */
    hasTimes?: boolean;
    maxWidth?: number;
    children: ReactNode;
}

export const HEADER_BOTTOM_PADDING = 12;
const ADD_BUTTON_SIZE = 56;

const useStyles = createThemedStyles(({ palette, tones }) => ({
    screen: { flex: 1, backgroundColor: palette.page },
    column: { width: '100%', alignSelf: 'center', paddingHorizontal: GUTTER },
    header: { paddingTop: 16, paddingBottom: HEADER_BOTTOM_PADDING },
    headerEdge: { minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end' },
    body: { flex: 1 },
    footer: { paddingVertical: 12 },
    addButtonLayer: {
        position: 'absolute',
        bottom: GUTTER,
        alignItems: 'flex-end',
        pointerEvents: 'box-none',
    },
    addButton: {
        width: ADD_BUTTON_SIZE,
        height: ADD_BUTTON_SIZE,
        borderRadius: RADIUS.button,
        backgroundColor: tones.brand.color,
        boxShadow: CARD_SHADOW,
    },
}));

/** The padding and width of a screen's scrolling content; its end clears the floating button. */
export function getContentStyle(
    maxWidth: number = CONTENT_MAX_WIDTH,
): ViewStyle {
    return {
        width: '100%',
        maxWidth,
        alignSelf: 'center',
        paddingHorizontal: GUTTER,
        paddingBottom: ADD_BUTTON_SIZE + 2 * GUTTER,
    };
}

/** The frame of every screen: a large title on a tab or a first screen, otherwise a back button and a centred title. */
export function Screen({
    title,
    subtitle,
    actions,
    toolbar,
    footer,
    addAction,
    hasOwnScroll,
    hasTimes,
    syncBanners = 'all',
    maxWidth = CONTENT_MAX_WIDTH,
    children,
}: ScreenProps): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const { key: routeKey } = useRoute();
    const isTab = use(BottomTabBarHeightContext) !== undefined;
    const hasBackButton =
        !isTab && navigation.getState()?.routes[0]?.key !== routeKey;
    const columnStyle = [styles.column, { maxWidth }];
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);
    const hasBottomControls = Boolean(footer || addAction);
    useFocusEffect(
        useCallback(
            () => useFeedbackStore.setState({ hasBottomControls }),
            [hasBottomControls],
        ),
    );

    return (
        <View
            role='main'
            style={[
                styles.screen,
                {
                    paddingTop: insets.top,
                    paddingBottom: isTab ? 0 : insets.bottom,
                    paddingHorizontal: Math.max(insets.left, insets.right),
                },
            ]}
        >
            <FixedArea style={[columnStyle, styles.header]}>
                <Row>
                    {hasBackButton && (
                        <IconButton
                            icon='chevron-back'
                            label={t('common.back')}
                            onPress={navigation.goBack}
                        />
                    )}
                    <Column gap={0} isFlexible>
                        <AppText
                            variant={hasBackButton ? 'title' : 'tabTitle'}
                            role='heading'
                            numberOfLines={2}
                            isCentered={hasBackButton}
                            isUserText
                        >
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText
                                variant='caption'
                                numberOfLines={2}
                                isCentered={hasBackButton}
                                isUserText
                            >
                                {subtitle}
                            </AppText>
                        ) : null}
                    </Column>
                    <Row style={styles.headerEdge}>{actions}</Row>
                </Row>
                {hasTimes && <TimezoneNote />}
                {syncBanners !== 'none' && (
                    <SyncBanners hasOfflineBanner={syncBanners === 'all'} />
                )}
                {toolbar}
            </FixedArea>
            <View style={styles.body}>
                {hasOwnScroll ? (
                    children
                ) : (
                    <ScrollView
                        tabIndex={0}
                        contentContainerStyle={[
                            getContentStyle(maxWidth),
                            { gap: 12 },
                        ]}
                        keyboardShouldPersistTaps='handled'
                    >
                        {children}
                    </ScrollView>
                )}
                {addAction && (
                    <View style={[columnStyle, styles.addButtonLayer]}>
                        <IconButton
                            {...addAction}
                            isPlain
                            icon='add'
                            color='onFill'
                            style={styles.addButton}
                        />
                    </View>
                )}
            </View>
            {footer ? (
                <FixedArea style={[columnStyle, styles.footer]}>
                    {footer}
                </FixedArea>
            ) : null}
        </View>
    );
}
