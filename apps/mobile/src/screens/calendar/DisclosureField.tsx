import { useState, type ReactNode } from 'react';
import { Field, useInputStyles } from '../../components/form/Field';
import { AppText } from '../../components/ui/AppText';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatter } from '../../i18n/use-formatter';

interface DisclosureFieldProps {
    label: string;
    icon: IconName;
    /** The values of `children` in words. */
    summary: string;
    hint?: string;
    /** Expands the field, so that the error of a child is visible. */
    hasError?: boolean;
    children: ReactNode;
}

/** One row that expands into the rarely changed fields in `children`. */
export function DisclosureField({
    label,
    icon,
    summary,
    hint,
    hasError,
    children,
}: DisclosureFieldProps): ReactNode {
    const { joinParts } = useFormatter();
    const styles = useInputStyles();
    const [isExpanded, setIsExpanded] = useState(false);
    if (hasError && !isExpanded) setIsExpanded(true);
    return (
        <Field label={label} hint={hint}>
            <Column>
                <Touchable
                    aria-label={joinParts(label, summary)}
                    aria-expanded={isExpanded}
                    onPress={() => setIsExpanded(!isExpanded)}
                    style={styles.box}
                >
                    <Icon name={icon} size={18} />
                    <AppText
                        variant='input'
                        style={{ flex: 1, paddingVertical: 8 }}
                    >
                        {summary}
                    </AppText>
                    <Icon
                        name={isExpanded ? 'chevron-up' : 'chevron-down'}
                        size={18}
                    />
                </Touchable>
                {isExpanded && children}
            </Column>
        </Field>
    );
}
