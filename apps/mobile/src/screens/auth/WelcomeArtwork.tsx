import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/ui/AppText';
import { BrandMark } from '../../components/ui/BrandMark';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Stack';
import { CARD_SHADOW, RADIUS, useAppTheme } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsWideLayout } from '../../styles/use-layout';

const FEATURES = [
    {
        name: 'medications',
        icon: 'pill',
        tone: 'warning',
        position: { top: 22, start: 20 },
    },
    {
        name: 'vitals',
        icon: 'pulse',
        tone: 'brand',
        position: { top: 46, end: 16 },
    },
    {
        name: 'calendar',
        icon: 'calendar-outline',
        tone: 'blue',
        position: { bottom: 46, start: 20 },
    },
    {
        name: 'caregivers',
        icon: 'people-outline',
        tone: 'violet',
        position: { bottom: 20, end: 24 },
    },
] as const;

/** A shorter window shows only the mark, which leaves room for the sign-in buttons. */
const MIN_SCENE_WINDOW_HEIGHT = 760;
const MIN_ENLARGED_SCENE_WINDOW_WIDTH = 1100;

const useStyles = createThemedStyles(({ palette, tones }) => ({
    backdrop: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    scene: {
        width: '100%',
        maxWidth: 360,
        height: 280,
        alignItems: 'center',
        justifyContent: 'center',
    },
    enlargedScene: { transform: [{ scale: 1.4 }] },
    mark: { padding: 24 },
    ring: {
        width: 224,
        height: 224,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: `${tones.brand.color}66`,
        alignItems: 'center',
        justifyContent: 'center',
    },
    chip: {
        position: 'absolute',
        paddingHorizontal: 12,
        paddingVertical: 9,
        borderRadius: RADIUS.pill,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.card,
        boxShadow: CARD_SHADOW,
    },
}));

export function WelcomeArtwork(): ReactNode {
    const { t } = useTranslation();
    const { tones } = useAppTheme();
    const styles = useStyles();
    const { width, height } = useWindowDimensions();
    const hasScene = useIsWideLayout() || height >= MIN_SCENE_WINDOW_HEIGHT;
    return (
        <LinearGradient
            aria-hidden
            colors={[tones.brand.container, tones.blue.container]}
            start={[0, 0]}
            end={[1, 1]}
            style={[styles.backdrop, { paddingTop: useSafeAreaInsets().top }]}
        >
            {hasScene ? (
                <View
                    style={[
                        styles.scene,
                        width >= MIN_ENLARGED_SCENE_WINDOW_WIDTH &&
                            styles.enlargedScene,
                    ]}
                >
                    <View style={styles.ring}>
                        <BrandMark size={100} />
                    </View>
                    {FEATURES.map(({ name, icon, tone, position }) => (
                        <Row key={name} gap={6} style={[styles.chip, position]}>
                            <Icon name={icon} size={16} color={tone} />
                            <AppText variant='pill' maxFontScale={1}>
                                {t(`auth.features.${name}`)}
                            </AppText>
                        </Row>
                    ))}
                </View>
            ) : (
                <View style={styles.mark}>
                    <BrandMark size={72} />
                </View>
            )}
        </LinearGradient>
    );
}
