import { StyleSheet } from 'react-native';
import { useAppTheme, type AppTheme } from './theme';

/** Returns a hook for a style sheet that is built once per colour scheme. */
export function createThemedStyles<
    Styles extends StyleSheet.NamedStyles<Styles>,
>(
    buildStyles: (theme: AppTheme) => Styles & StyleSheet.NamedStyles<Styles>,
): () => Styles {
    const sheets = new Map<boolean, Styles>();
    const getSheet = (theme: AppTheme): Styles => {
        const sheet =
            sheets.get(theme.dark) ?? StyleSheet.create(buildStyles(theme));
        sheets.set(theme.dark, sheet);
        return sheet;
    };
    return function useThemedStyles() {
        return getSheet(useAppTheme());
    };
}
