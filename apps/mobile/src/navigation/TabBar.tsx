import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { InertView } from '../components/layout/InertView';
import { AppText } from '../components/ui/AppText';
import { BrandMark } from '../components/ui/BrandMark';
import { Icon } from '../components/ui/Icon';
import { Row } from '../components/ui/Stack';
import { Touchable } from '../components/ui/Touchable';
import { CARD_SHADOW, MIN_TOUCH_SIZE, RADIUS } from '../styles/theme';
import { createThemedStyles } from '../styles/themed-styles';
import { useIsWideLayout, useTextWidth } from '../styles/use-layout';
import type { NamedRoute } from './route-table';

const RAISED_POSITION = 2;

const useStyles = createThemedStyles(({ palette, tones }) => ({
    bar: {
        backgroundColor: palette.card,
        borderTopWidth: 1,
        borderColor: palette.outline,
    },
    barTabs: { flexDirection: 'row' },
    barTab: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: MIN_TOUCH_SIZE,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'flex-end',
        gap: 3,
        paddingBottom: 10,
    },
    equalBarTab: { flexBasis: 0 },
    raisedIcon: {
        width: 54,
        height: 54,
        marginTop: -20,
        borderRadius: 18,
        borderWidth: 3,
        borderColor: palette.card,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: tones.brand.color,
        boxShadow: CARD_SHADOW,
    },
    rail: {
        width: 220,
        padding: 12,
        gap: 12,
        backgroundColor: palette.card,
        borderEndWidth: 1,
        borderColor: palette.outline,
    },
    railBrand: { padding: 8 },
    railTabs: { gap: 4 },
    railTab: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: 14,
        borderRadius: RADIUS.control,
    },
    selectedRailTab: { backgroundColor: tones.brand.container },
}));

interface TabBarProps {
    routes: NamedRoute[];
    /** Absent beside a screen that was opened by its URL. */
    selectedName?: string;
    onSelect(name: string): void;
}

/** A bottom bar with a raised middle tab, or a side rail on a wide screen. */
export function TabBar({
    routes,
    selectedName,
    onSelect,
}: TabBarProps): ReactNode {
    const insets = useSafeAreaInsets();
    const { t } = useTranslation();
    const styles = useStyles();
    const isWide = useIsWideLayout();
    // Below this width, tabs are sized by their labels so that none is cut.
    const hasEqualTabs = useTextWidth() >= 375;
    return (
        <InertView
            isInert={!useIsFocused()}
            role='navigation'
            style={[
                isWide ? styles.rail : styles.bar,
                { paddingBottom: insets.bottom },
                isWide && {
                    paddingTop: insets.top + 12,
                    paddingStart: Math.max(insets.left, insets.right, 12),
                },
            ]}
        >
            {isWide && (
                <Row gap={10} style={styles.railBrand}>
                    <BrandMark size={36} />
                    <AppText variant='headline'>{t('common.appName')}</AppText>
                </Row>
            )}
            <View
                role='tablist'
                style={isWide ? styles.railTabs : styles.barTabs}
            >
                {routes.map(({ name, tab }) => {
                    if (!tab) return null;
                    const isSelected = name === selectedName;
                    const isRaised =
                        !isWide && tab.position === RAISED_POSITION;
                    const color = isSelected ? 'brand' : 'caption';
                    return (
                        <Touchable
                            key={name}
                            role='tab'
                            aria-selected={isSelected}
                            onPress={() => onSelect(name)}
                            style={
                                isWide
                                    ? [
                                          styles.railTab,
                                          isSelected && styles.selectedRailTab,
                                      ]
                                    : [
                                          styles.barTab,
                                          hasEqualTabs && styles.equalBarTab,
                                      ]
                            }
                        >
                            <View style={isRaised && styles.raisedIcon}>
                                <Icon
                                    name={tab.icon}
                                    size={23}
                                    color={isRaised ? 'onFill' : color}
                                />
                            </View>
                            <AppText
                                variant={isWide ? 'row' : 'small'}
                                color={color}
                                numberOfLines={1}
                                maxFontScale={1.2}
                            >
                                {t(tab.labelKey)}
                            </AppText>
                        </Touchable>
                    );
                })}
            </View>
        </InertView>
    );
}
