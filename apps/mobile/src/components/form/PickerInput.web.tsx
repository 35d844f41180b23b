import { MAX_DATE, MIN_DATE } from '@marva/domain/validation/fields';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { RADIUS, useAppTheme } from '../../styles/theme';
import { getFontFamily, getTextMetrics } from '../../styles/typography';
import { useInputStyles } from './Field';
import { PICKER_FLEX, PickerValue, type PickerInputProps } from './PickerValue';

/** The browser's own input. It formats in the browser's language, so it stays invisible over the localized value until a key is pressed. */
export function PickerInput(props: PickerInputProps): ReactNode {
    const { mode, label, value, onChange, isInvalid } = props;
    const { palette, dark: isDark } = useAppTheme();
    const { locale } = useFormatter();
    const styles = useInputStyles();
    const [isFocused, setIsFocused] = useState(false);
    const [isTyping, setIsTyping] = useState(false);
    /** An incomplete value, such as the year 0002 on the way to 2027. */
    const [draft, setDraft] = useState<string | null>(null);

    return (
        <View
            style={[
                styles.box,
                { flex: PICKER_FLEX[mode] },
                isFocused && styles.focused,
                isInvalid && styles.invalid,
            ]}
        >
            <PickerValue {...props} />
            <input
                type={mode}
                aria-label={label}
                aria-invalid={isInvalid}
                {...(mode === 'date' && { min: MIN_DATE, max: MAX_DATE })}
                value={draft ?? value ?? ''}
                onChange={({ target }) => {
                    const isComplete =
                        target.value !== '' && target.validity.valid;
                    setDraft(isComplete ? null : target.value);
                    if (isComplete) onChange(target.value);
                }}
                onClick={({ currentTarget }) => currentTarget.showPicker()}
                onKeyUp={() => setIsTyping(true)}
                onFocus={() => setIsFocused(true)}
                onBlur={() => {
                    setIsFocused(false);
                    setIsTyping(false);
                    setDraft(null);
                }}
                style={{
                    position: 'absolute',
                    inset: 0,
                    width: '100%',
                    height: '100%',
                    boxSizing: 'border-box',
                    padding: '0 14px',
                    border: 0,
                    borderRadius: RADIUS.control,
                    outline: 0,
                    opacity: isTyping ? 1 : 0,
                    cursor: 'pointer',
                    background: palette.card,
                    color: palette.text,
                    colorScheme: isDark ? 'dark' : 'light',
                    fontFamily: getFontFamily(locale, 400),
                    fontSize: getTextMetrics('input').fontSize,
                }}
            />
        </View>
    );
}
