import { useIsFocused, useNavigation } from '@react-navigation/native';
import {
    useEffect,
    useRef,
    useState,
    type ReactNode,
    type RefObject,
} from 'react';
import {
    Animated,
    Platform,
    Pressable,
    ScrollView,
    StyleSheet,
    View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatter } from '../../i18n/use-formatter';
import { useEscapeKey } from '../../lib/escape-key';
import { revealFocusedInput } from '../../lib/keyboard/focused-input';
import { useOverlayFocus } from '../../lib/overlay-focus';
import { useFeedbackStore } from '../../stores/feedback-store';
import { useMotionStore } from '../../stores/motion-store';
import { MOTION_DURATION_MS, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsWideLayout } from '../../styles/use-layout';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Column } from '../ui/Stack';
import { FixedArea } from './FixedArea';

export interface SheetProps {
    title: string;
    /** The patient's name, unless the title has it. */
    subtitle?: string;
    /** Icon buttons before the close button. */
    actions?: ReactNode;
    /** Stays above the keyboard while the content scrolls. */
    footer?: ReactNode;
    scrollRef?: RefObject<ScrollView | null>;
    children: ReactNode;
}

const SHEET_PADDING = 20;
const ENTRY_OFFSET = 40;

const useStyles = createThemedStyles(({ palette }) => ({
    backdrop: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'flex-end',
        overflow: 'hidden',
        backgroundColor: palette.backdrop,
    },
    wideBackdrop: { justifyContent: 'center' },
    sheet: {
        flexShrink: 1,
        width: '100%',
        maxWidth: 560,
        borderTopStartRadius: RADIUS.sheet,
        borderTopEndRadius: RADIUS.sheet,
        backgroundColor: palette.card,
    },
    wideSheet: { borderRadius: RADIUS.sheet, marginBottom: 24 },
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingStart: SHEET_PADDING,
        paddingEnd: 8,
        paddingTop: 14,
        paddingBottom: 8,
    },
    scroll: { flexGrow: 0 },
    content: {
        paddingHorizontal: SHEET_PADDING,
        paddingTop: 4,
        paddingBottom: 8,
        gap: 16,
    },
    footer: { paddingHorizontal: SHEET_PADDING, paddingTop: 8 },
}));

/** The frame of a route with `isSheet`: a bottom sheet on a phone, a centred panel on a wide screen. Closing it goes back. */
export function Sheet({
    title,
    subtitle,
    actions,
    footer,
    scrollRef: externalScrollRef,
    children,
}: SheetProps): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const insets = useSafeAreaInsets();
    const isWide = useIsWideLayout();
    const navigation = useNavigation();
    const focusRef = useOverlayFocus();
    const ownScrollRef = useRef<ScrollView>(null);
    const scrollRef = externalScrollRef ?? ownScrollRef;
    const hasOpenDialog = useFeedbackStore(
        (state) => state.openDialogCount > 0,
    );
    useEscapeKey(
        useIsFocused() && !hasOpenDialog ? navigation.goBack : undefined,
    );
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);

    const duration = useMotionStore().isReduced ? 0 : MOTION_DURATION_MS;
    const [translateY] = useState(
        () => new Animated.Value(duration > 0 ? ENTRY_OFFSET : 0),
    );
    useEffect(
        () =>
            Animated.timing(translateY, {
                toValue: 0,
                duration,
                useNativeDriver: Platform.OS !== 'web',
            }).start(),
        [translateY, duration],
    );

    return (
        <View
            style={[
                styles.backdrop,
                isWide && styles.wideBackdrop,
                { paddingTop: insets.top + 12 },
            ]}
        >
            <Pressable
                aria-hidden
                tabIndex={-1}
                onPress={() => navigation.goBack()}
                style={StyleSheet.absoluteFill}
            />
            <Animated.View
                ref={focusRef}
                role='dialog'
                aria-modal
                aria-label={title}
                style={[
                    styles.sheet,
                    isWide && styles.wideSheet,
                    {
                        paddingBottom: Math.max(insets.bottom + 8, 16),
                        transform: [{ translateY }],
                    },
                ]}
            >
                <FixedArea gap={0} style={styles.header}>
                    <Column gap={0} isFlexible>
                        <AppText
                            variant='title'
                            role='heading'
                            numberOfLines={3}
                            isUserText
                        >
                            {title}
                        </AppText>
                        {subtitle ? (
                            <AppText
                                variant='caption'
                                numberOfLines={2}
                                isUserText
                            >
                                {subtitle}
                            </AppText>
                        ) : null}
                    </Column>
                    {actions}
                    <IconButton
                        isPlain
                        icon='close'
                        label={t('common.close')}
                        onPress={navigation.goBack}
                    />
                </FixedArea>
                <ScrollView
                    ref={scrollRef}
                    onLayout={() =>
                        scrollRef.current &&
                        revealFocusedInput(scrollRef.current)
                    }
                    tabIndex={0}
                    style={styles.scroll}
                    contentContainerStyle={styles.content}
                    keyboardShouldPersistTaps='handled'
                >
                    {children}
                </ScrollView>
                {footer ? (
                    <FixedArea style={styles.footer}>{footer}</FixedArea>
                ) : null}
            </Animated.View>
        </View>
    );
}
