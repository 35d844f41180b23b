import { isRtlLocale, type Locale } from '@marva/domain/locales';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import { I18nManager, type TextStyle, type ViewProps } from 'react-native';

const RELOAD_MARKER_KEY = 'marva/direction-reload';

/** React Native reads the direction at start, so a change reloads the app. Store `locale` first. */
export async function applyLayoutDirection(locale: Locale): Promise<void> {
    const isRtl = isRtlLocale(locale);
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
    if (I18nManager.isRTL === isRtl)
        return AsyncStorage.removeItem(RELOAD_MARKER_KEY);
    // The marker limits this to one reload, should the host ignore `forceRTL`.
    if ((await AsyncStorage.getItem(RELOAD_MARKER_KEY)) === locale) return;
    await AsyncStorage.setItem(RELOAD_MARKER_KEY, locale);
    await reloadAppAsync('layout direction changed');
}

/** Props that set the layout direction of a View and its descendants. */
export function getDirectionProps(
    isRtl: boolean,
    style?: ViewProps['style'],
): ViewProps {
    return { style: [style, { direction: isRtl ? 'rtl' : 'ltr' }] };
}

/** React Native mirrors `left` on Text in a right-to-left layout. */
export function getStartAlignment(_isRtl: boolean): TextStyle['textAlign'] {
    return 'left';
}
