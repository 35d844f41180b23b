import type { Member } from '@marva/domain/circles/records';
import { changeMemberRole } from '@marva/domain/members/mutations';
import { isLastAdmin } from '@marva/domain/members/rules';
import { ROLES } from '@marva/domain/permissions';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { ChoiceField } from '../../components/form/ChoiceFields';
import { FormSheet } from '../../components/form/FormSheet';
import { useEditedRecord } from '../../components/form/use-edited-record';
import { useEntryForm } from '../../components/form/use-entry-form';
import { MissingRecord } from '../../components/layout/MissingRecord';
import { Banner } from '../../components/ui/Banner';
import {
    useCircle,
    useCurrentMember,
    useMembers,
} from '../../features/circles/queries';
import {
    removeFromCircle,
    saveMemberRole,
} from '../../features/members/mutations';
import { useRecord } from '../../features/sync/queries';
import { useFormatter } from '../../i18n/use-formatter';
import type { ScreenProps } from '../../navigation/area';
import { confirmAction, showToast } from '../../stores/feedback-store';
import { buildRoleChoices } from './role-choices';

function MemberForm({ member }: { member: Member }): ReactNode {
    const { t, timezone, formatDate } = useFormatter();
    const { id: userId, displayName: name } = member;
    const isSelf = useCurrentMember().id === userId;
    const isOnlyAdmin = isLastAdmin(useMembers(), userId);
    const form = useEntryForm({
        defaultValues: { role: member.role },
        schema: changeMemberRole.schema,
        buildInput: ({ role }) => ({ userId, role }),
        onSubmit: async (input) =>
            input.role === member.role || saveMemberRole(input),
    });
    const role = useWatch({ control: form.control, name: 'role' });

    const confirmRemoval = async (): Promise<boolean> => {
        const isConfirmed = await confirmAction({
            title: t('members.removeTitle', { name }),
            message: t('members.removeMessage'),
            confirmLabel: t('members.remove'),
            isDestructive: true,
        });
        if (isConfirmed) {
            await removeFromCircle(userId);
            showToast(t('members.removed', { name }));
        }
        return isConfirmed;
    };

    return (
        <FormSheet
            form={form}
            title={name}
            subtitle={t('members.joinedOn', {
                name: useCircle().patientName,
                date: formatDate(
                    toLocalDate(member.joinedAt, timezone),
                    'short',
                ),
            })}
            deleteAction={
                !isSelf && {
                    label: t('members.remove'),
                    onPress: confirmRemoval,
                }
            }
        >
            <ChoiceField
                control={form.control}
                name='role'
                label={t('members.role')}
                hint={t(`members.roleHints.${role}`)}
                columnCount={2}
                choices={buildRoleChoices(t, ROLES)}
            />
            {isSelf && !isOnlyAdmin && role !== 'admin' && (
                <Banner tone='warning' text={t('members.selfDemotion')} />
            )}
            {role === 'professional' && member.role !== role && (
                <Banner tone='warning' text={t('members.unassignment')} />
            )}
        </FormSheet>
    );
}

export function MemberSheet({ params }: ScreenProps<'Member'>): ReactNode {
    const { t } = useFormatter();
    const member = useEditedRecord(useRecord('member', params.userId));
    return member ? (
        <MemberForm member={member} />
    ) : (
        <MissingRecord title={t('members.title')} isSheet />
    );
}
