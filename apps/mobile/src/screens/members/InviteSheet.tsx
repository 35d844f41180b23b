import {
    INVITE_ROLES,
    type Invite,
    type InviteRole,
} from '@marva/domain/circles/invites';
import { useState, type ReactNode } from 'react';
import { Field } from '../../components/form/Field';
import { Sheet } from '../../components/layout/Sheet';
import { AppText } from '../../components/ui/AppText';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { copyText } from '../../components/ui/copy-text';
import { ErrorCard, LoadingCard } from '../../components/ui/MessageCard';
import { Column } from '../../components/ui/Stack';
import { createInvite } from '../../features/circles/mutations';
import { useCircle, useInvites } from '../../features/circles/queries';
import { stripIsolates } from '../../i18n/bidi';
import { useFormatter } from '../../i18n/use-formatter';
import { canShareMessage, shareMessage } from '../../lib/share';
import type { ScreenProps } from '../../navigation/area';
import { getServices } from '../../services';
import { useNow } from '../../stores/clock-store';
import { confirmAction } from '../../stores/feedback-store';
import { buildRoleChoices } from './role-choices';

function InviteCard({
    invite: { code, expiresAt },
}: {
    invite: Invite;
}): ReactNode {
    const { t, isolateLtr, formatDateTime, lowercaseInitial } = useFormatter();
    const { patientName } = useCircle();
    return (
        <Card>
            <Column gap={0}>
                <AppText
                    variant='numeral'
                    color='brand'
                    selectable
                    isCentered
                    testID='invite-code'
                >
                    {isolateLtr(`${code.slice(0, 4)} ${code.slice(4)}`)}
                </AppText>
                <AppText variant='caption' isCentered>
                    {t('members.validUntil', {
                        time: lowercaseInitial(formatDateTime(expiresAt)),
                    })}
                </AppText>
            </Column>
            <Column gap={8}>
                {canShareMessage() && (
                    <Button
                        isCompact
                        icon='share-outline'
                        label={t('common.share')}
                        onPress={() =>
                            shareMessage(
                                stripIsolates(
                                    t('members.inviteMessage', {
                                        name: patientName,
                                        code,
                                        url: getServices().apiUrl,
                                    }),
                                ),
                            )
                        }
                    />
                )}
                <Button
                    isCompact
                    variant={canShareMessage() ? 'outline' : 'filled'}
                    icon='copy-outline'
                    label={t('common.copy')}
                    onPress={() => copyText(t, code)}
                />
            </Column>
        </Card>
    );
}

export function InviteSheet({ params }: ScreenProps<'Invite'>): ReactNode {
    const { t } = useFormatter();
    const circle = useCircle();
    const now = useNow();
    const [role, setRole] = useState<InviteRole>(
        INVITE_ROLES.find((value) => value === params?.role) ?? 'family',
    );
    const { data: invites, error, refetch } = useInvites();
    const invite = invites?.find((candidate) => candidate.role === role);
    const isValid = invite !== undefined && invite.expiresAt > now;

    const generateCode = async (): Promise<void> => {
        if (
            isValid &&
            !(await confirmAction({
                title: t('members.regenerateTitle'),
                message: t('members.regenerateMessage'),
                confirmLabel: t('members.regenerate'),
            }))
        )
            return;
        await createInvite(circle.id, role);
    };

    return (
        <Sheet
            title={t('members.invite')}
            subtitle={circle.patientName}
            footer={
                invites && (
                    <Button
                        variant={isValid ? 'outline' : 'filled'}
                        label={t(
                            invite
                                ? 'members.regenerate'
                                : 'members.createCode',
                        )}
                        onPress={generateCode}
                    />
                )
            }
        >
            <Field
                label={t('members.joinsAs')}
                hint={t(`members.roleHints.${role}`)}
            >
                <ChoiceGroup
                    label={t('members.joinsAs')}
                    columnCount={3}
                    choices={buildRoleChoices(t, INVITE_ROLES)}
                    selectedValues={[role]}
                    onSelect={setRole}
                />
            </Field>
            {!invites &&
                (error ? (
                    <ErrorCard error={error} onRetry={refetch} />
                ) : (
                    <LoadingCard />
                ))}
            {invite &&
                (isValid ? (
                    <InviteCard invite={invite} />
                ) : (
                    <Banner
                        tone='warning'
                        icon='time-outline'
                        text={t('members.codeExpired')}
                    />
                ))}
        </Sheet>
    );
}
