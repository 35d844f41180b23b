import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FixedArea } from '../components/layout/FixedArea';
import { AppText } from '../components/ui/AppText';
import { BrandMark } from '../components/ui/BrandMark';
import { Column, Row } from '../components/ui/Stack';
import { GUTTER } from '../styles/theme';
import { createThemedStyles } from '../styles/themed-styles';
import { useIsNarrowLayout } from '../styles/use-layout';

const useStyles = createThemedStyles(({ palette }) => ({
    header: {
        paddingHorizontal: GUTTER,
        paddingVertical: 12,
        borderBottomWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
    },
    panel: {
        flexGrow: 1,
        justifyContent: 'center',
        alignSelf: 'center',
        width: '100%',
        maxWidth: 480,
        padding: GUTTER,
        gap: 16,
    },
}));

interface ConsoleFrameProps {
    subtitle: string;
    /** Icon buttons at the end of the header. */
    actions?: ReactNode;
    children: ReactNode;
}

export function ConsoleFrame({
    subtitle,
    actions,
    children,
}: ConsoleFrameProps): ReactNode {
    const styles = useStyles();
    const hasMarkSpace = !(useIsNarrowLayout() && actions);
    const insets = useSafeAreaInsets();
    const navigation = useNavigation();
    const title = useTranslation().t('chat.console.title');
    useEffect(() => navigation.setOptions({ title }), [navigation, title]);
    return (
        <Column
            gap={0}
            isFlexible
            style={{
                paddingBottom: insets.bottom,
                paddingHorizontal: Math.max(insets.left, insets.right),
            }}
        >
            <FixedArea role='banner' style={styles.header}>
                <Row style={{ marginTop: insets.top }}>
                    <Row gap={12} isFlexible>
                        {hasMarkSpace && (
                            <Column>
                                <BrandMark size={40} />
                            </Column>
                        )}
                        <Column gap={0} isFlexible>
                            <AppText variant='title' role='heading'>
                                {title}
                            </AppText>
                            <AppText variant='caption' numberOfLines={2}>
                                {subtitle}
                            </AppText>
                        </Column>
                    </Row>
                    {actions}
                </Row>
            </FixedArea>
            <Column role='main' gap={0} isFlexible>
                {children}
            </Column>
        </Column>
    );
}

export function CenteredPanel({
    children,
}: {
    children: ReactNode;
}): ReactNode {
    return (
        <ScrollView contentContainerStyle={useStyles().panel}>
            {children}
        </ScrollView>
    );
}
