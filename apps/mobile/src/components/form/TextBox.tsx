import { isRtlLocale } from '@marva/domain/locales';
import { useState, type ReactNode, type Ref } from 'react';
import {
    Platform,
    StyleSheet,
    TextInput,
    View,
    type TextInputProps,
} from 'react-native';
import { isolateText } from '../../i18n/bidi';
import { useLocaleStore } from '../../stores/locale-store';
import { useAppTheme } from '../../styles/theme';
import {
    getFontFamily,
    getTextMetrics,
    TEXT_VARIANTS,
} from '../../styles/typography';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { useInputStyles } from './Field';

export interface TextBoxProps extends TextInputProps {
    /** Read by screen readers. */
    label: string;
    icon?: IconName;
    /** A unit, shown at the end. */
    suffix?: string;
    /** Heavy numerals, for the main value of a form. */
    isLarge?: boolean;
    isInvalid?: boolean;
    ref?: Ref<TextInput>;
}

const styles = StyleSheet.create({
    // The box draws the focus ring.
    input: {
        flex: 1,
        minWidth: 0,
        paddingVertical: 12,
        paddingHorizontal: 0,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: {
        minHeight: 88,
        maxHeight: 176,
        textAlignVertical: 'top',
        // A phone's input grows with its text by itself.
        ...(Platform.OS === 'web' && { fieldSizing: 'content' }),
    },
});

/** A text input outside a form; inside one, use `TextField`. */
export function TextBox({
    label,
    icon,
    suffix,
    isLarge,
    isInvalid,
    style,
    onFocus,
    onBlur,
    ...props
}: TextBoxProps): ReactNode {
    const { palette } = useAppTheme();
    const inputStyles = useInputStyles();
    const locale = useLocaleStore((state) => state.locale);
    const [isFocused, setIsFocused] = useState(false);
    const variant = isLarge ? 'numeral' : 'input';
    const { fontSize, maxFontSizeMultiplier } = getTextMetrics(variant);
    return (
        <View
            style={[
                inputStyles.box,
                isFocused && inputStyles.focused,
                isInvalid && inputStyles.invalid,
            ]}
        >
            {icon && <Icon name={icon} size={18} />}
            <TextInput
                {...props}
                aria-label={label}
                placeholder={
                    props.placeholder && isolateText(props.placeholder, locale)
                }
                aria-invalid={isInvalid}
                maxFontSizeMultiplier={maxFontSizeMultiplier}
                placeholderTextColor={palette.caption}
                onFocus={(event) => {
                    setIsFocused(true);
                    onFocus?.(event);
                }}
                onBlur={(event) => {
                    setIsFocused(false);
                    onBlur?.(event);
                }}
                style={[
                    styles.input,
                    props.multiline && styles.multiline,
                    {
                        fontSize,
                        fontFamily: getFontFamily(
                            locale,
                            TEXT_VARIANTS[variant].weight,
                        ),
                        color: palette.text,
                        textAlign: isRtlLocale(locale) ? 'right' : 'left',
                    },
                    style,
                ]}
            />
            {suffix ? (
                <AppText color='caption' style={{ flexShrink: 0 }} isUserText>
                    {suffix}
                </AppText>
            ) : null}
        </View>
    );
}
