import { useState, type ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { CARD_PADDING, ListCard } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { IconTile } from '../../components/ui/IconTile';
import { Section } from '../../components/ui/Section';
import { Column } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { useLinkableMembers } from '../../features/payroll/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useIsStackedLayout } from '../../styles/use-layout';
import type { CaregiverFieldsProps } from './caregiver-form-values';
import { AccountField } from './IdentityFields';
import {
    CONTRIBUTION_FIELDS,
    ContributionFields,
    DocumentFields,
    EXPIRY_FIELDS,
    LEAVE_FIELDS,
    LeaveFields,
} from './OptionalFields';

/** The collapsed parts of the caregiver form. A prompt elsewhere opens one of them as a sheet of its own. */
export const OPTIONAL_SECTIONS = [
    {
        name: 'contributions',
        icon: 'shield-checkmark-outline',
        tone: 'brand',
        fieldNames: CONTRIBUTION_FIELDS,
        Fields: ContributionFields,
    },
    {
        name: 'leave',
        icon: 'sunny-outline',
        tone: 'warning',
        fieldNames: LEAVE_FIELDS,
        Fields: LeaveFields,
    },
    {
        name: 'documents',
        icon: 'document-text-outline',
        tone: 'blue',
        fieldNames: [...EXPIRY_FIELDS, 'endDate'],
        Fields: DocumentFields,
    },
    {
        name: 'account',
        icon: 'person-add-outline',
        tone: 'violet',
        fieldNames: ['userId'],
        Fields: AccountField,
    },
] as const;

export type OptionalSection = (typeof OPTIONAL_SECTIONS)[number];

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 12,
    },
    fields: { padding: CARD_PADDING, paddingTop: 0 },
});

/** Collapsed at first; expands when one of its fields is refused. */
function CollapsibleSection({
    section,
    ...props
}: CaregiverFieldsProps & { section: OptionalSection }): ReactNode {
    const { t } = useFormatter();
    const isStacked = useIsStackedLayout();
    const [isExpanded, setIsExpanded] = useState(false);
    const { errors } = useFormState({ control: props.form.control });
    if (!isExpanded && section.fieldNames.some((name) => errors[name]))
        setIsExpanded(true);
    return (
        <>
            <Touchable
                aria-expanded={isExpanded}
                style={styles.header}
                onPress={() => setIsExpanded(!isExpanded)}
            >
                {!isStacked && (
                    <IconTile
                        icon={section.icon}
                        tone={section.tone}
                        size={32}
                    />
                )}
                <Column isFlexible>
                    <AppText variant='row'>
                        {t(`payroll.sections.${section.name}`)}
                    </AppText>
                </Column>
                <Icon
                    name={isExpanded ? 'chevron-up' : 'chevron-down'}
                    size={18}
                />
            </Touchable>
            {isExpanded && (
                <Column gap={16} style={styles.fields}>
                    <section.Fields {...props} />
                </Column>
            )}
        </>
    );
}

export function OptionalSections(props: CaregiverFieldsProps): ReactNode {
    const { t } = useFormatter();
    // `IdentityFields` offers an account that can be linked.
    const hasLinkableMember = useLinkableMembers(props.caregiver).length > 0;
    return (
        <Section
            title={t(
                props.caregiver ? 'payroll.form.more' : 'payroll.form.later',
            )}
        >
            <ListCard>
                {OPTIONAL_SECTIONS.filter(
                    ({ name }) => name !== 'account' || !hasLinkableMember,
                ).map((section) => (
                    <CollapsibleSection
                        key={section.name}
                        section={section}
                        {...props}
                    />
                ))}
            </ListCard>
        </Section>
    );
}
