import type { Occurrence } from '@marva/domain/calendar/occurrences';
import { useState, type ReactNode } from 'react';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ChoiceDialog } from '../../components/ui/ChoiceDialog';
import { ChoiceGroup } from '../../components/ui/ChoiceGroup';
import { IconTile } from '../../components/ui/IconTile';
import { Column, Row } from '../../components/ui/Stack';
import { formatPeriod } from '../../features/calendar/format';
import {
    releaseOccurrence,
    saveEventChanges,
    takeOccurrence,
} from '../../features/calendar/mutations';
import {
    useCurrentMember,
    useMemberNames,
    useMembers,
    usePermission,
} from '../../features/circles/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useNow } from '../../stores/clock-store';
import { useIsStackedLayout } from '../../styles/use-layout';
import { ConflictBanner } from './ConflictBanner';

/** Who takes `occurrence`; every action here leaves the rest of its series as it is. */
export function AssigneeCard({
    occurrence,
    canAssign,
}: {
    occurrence: Occurrence;
    canAssign: boolean;
}): ReactNode {
    const formatter = useFormatter();
    const { t } = formatter;
    const members = useMembers();
    const getMemberName = useMemberNames();
    const { id: userId } = useCurrentMember();
    const hasEnded = occurrence.end < useNow();
    const canTake = usePermission('care.mark') && !hasEnded;
    const isStacked = useIsStackedLayout();
    const [isDialogOpen, setIsDialogOpen] = useState(false);
    const { assigneeId } = occurrence;
    const needsAssignee = !assigneeId && !hasEnded;
    const assignButton = canAssign && (
        <Button
            isCompact
            variant={isStacked ? 'outline' : 'text'}
            label={t(assigneeId ? 'calendar.reassign' : 'calendar.assign')}
            onPress={() => setIsDialogOpen(true)}
        />
    );

    return (
        <Card testID='assignee-card'>
            <Row gap={12}>
                {assigneeId ? (
                    <Avatar name={getMemberName(assigneeId)} size={40} />
                ) : (
                    <IconTile
                        icon='hand-right-outline'
                        tone={needsAssignee ? 'warning' : 'neutral'}
                    />
                )}
                <Column gap={0} isFlexible>
                    <AppText variant='caption'>
                        {t('calendar.assignee')}
                    </AppText>
                    <AppText
                        variant='title'
                        color={needsAssignee ? 'warning' : 'text'}
                        isUserText
                    >
                        {assigneeId
                            ? getMemberName(assigneeId)
                            : t(
                                  needsAssignee
                                      ? 'calendar.nobodyYet'
                                      : 'common.notSet',
                              )}
                    </AppText>
                </Column>
                {!isStacked && assignButton}
            </Row>
            <ConflictBanner
                draft={{ ...occurrence, id: occurrence.event.id }}
            />
            {canTake && !assigneeId && (
                <Button
                    isCompact
                    icon='hand-right-outline'
                    label={t('calendar.take')}
                    onPress={() => takeOccurrence(occurrence)}
                />
            )}
            {canTake && assigneeId === userId && (
                <Button
                    isCompact
                    variant='outline'
                    label={t('calendar.release')}
                    onPress={() => releaseOccurrence(occurrence)}
                />
            )}
            {isStacked && assignButton}
            {isDialogOpen && (
                <ChoiceDialog
                    title={t('calendar.assigneeQuestion')}
                    onDismiss={() => setIsDialogOpen(false)}
                >
                    <AppText color='secondary'>
                        {formatPeriod(formatter, occurrence)}
                    </AppText>
                    <ChoiceGroup<string | null>
                        label={t('calendar.assignee')}
                        choices={[
                            { value: null, label: t('calendar.nobodyYet') },
                            ...members.map(({ id }) => ({
                                value: id,
                                label: getMemberName(id),
                            })),
                        ]}
                        selectedValues={[assigneeId]}
                        onSelect={(value) => {
                            setIsDialogOpen(false);
                            return saveEventChanges(
                                occurrence,
                                'this',
                                occurrence,
                                {
                                    assigneeId: value,
                                },
                            );
                        }}
                    />
                </ChoiceDialog>
            )}
        </Card>
    );
}
