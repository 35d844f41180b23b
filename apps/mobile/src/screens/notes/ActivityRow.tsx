import type { ActivityEntry } from '@marva/domain/notes/activity';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { CARD_PADDING } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/IconTile';
import { PendingPill } from '../../components/ui/Pill';
import { Column, Row, StackableRow } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import { UnreadDot } from '../../components/ui/UnreadDot';
import { useSession } from '../../features/auth/queries';
import { useMemberNames } from '../../features/circles/queries';
import {
    formatSchedule,
    formatVersionChange,
} from '../../features/medications/format';
import { formatReading } from '../../features/vitals/format';
import type { Formatter } from '../../i18n/formatter';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { useIsStackedLayout } from '../../styles/use-layout';
import { CHANGE_APPEARANCES } from '../medications/dose-appearances';
import { STATE_APPEARANCES, TASK_ICON } from '../tasks/task-states';
import { VITAL_ICONS } from '../vitals/vital-types';
import { NoteText } from './NoteText';

interface EntryContent {
    leading: ReactNode;
    label: string;
    lines: {
        title: string;
        comment?: string | null;
        /** Absent if a pending write of the record would not concern this line. */
        record?: { id: string; isPending?: boolean };
    }[];
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: 12,
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 11,
    },
    lines: { alignItems: 'flex-start' },
    summary: { alignSelf: 'stretch', alignItems: 'flex-start' },
});

const SKIPPED_TILE = <IconTile {...STATE_APPEARANCES.skipped} />;

function describeEntry(
    formatter: Formatter,
    entry: ActivityEntry,
    name: string,
    weekStart: number,
): EntryContent {
    const { t, joinParts } = formatter;
    switch (entry.kind) {
        case 'note':
            return {
                leading: <Avatar name={name} size={40} />,
                label: joinParts(
                    t(`notes.kinds.${entry.note.kind}`),
                    t(`circles.roles.${entry.note.byRole}`),
                ),
                lines: [{ title: name, record: entry.note }],
            };
        case 'task':
            return {
                leading:
                    entry.task.state === 'done' ? (
                        <IconTile icon={TASK_ICON} tone='success' />
                    ) : (
                        SKIPPED_TILE
                    ),
                label: joinParts(t(`tasks.states.${entry.task.state}`), name),
                lines: [
                    {
                        title: entry.task.title,
                        comment: entry.task.note,
                        record: entry.task,
                    },
                ],
            };
        case 'vital':
            return {
                leading: (
                    <IconTile
                        icon={VITAL_ICONS[entry.reading.type]}
                        tone='blue'
                    />
                ),
                label: joinParts(t(`vitals.types.${entry.reading.type}`), name),
                lines: [
                    {
                        title: formatReading(formatter, entry.reading),
                        comment: entry.reading.note,
                        record: entry.reading,
                    },
                ],
            };
        case 'doses':
            return {
                leading:
                    entry.state === 'given' ? (
                        <IconTile icon='pill' tone='success' />
                    ) : (
                        SKIPPED_TILE
                    ),
                label: joinParts(t(`notes.doseStates.${entry.state}`), name),
                lines: entry.doses.map(({ dose, mark }) => ({
                    title: joinParts(dose.name, mark.doseText),
                    comment: mark.note,
                    record: dose,
                })),
            };
        case 'medications':
            return {
                leading: <IconTile {...CHANGE_APPEARANCES[entry.change]} />,
                label: joinParts(
                    t(`medications.changes.${entry.change}`),
                    name,
                ),
                lines: entry.items.map(
                    ({ medication, version, previousVersion, isLatest }) => ({
                        title: joinParts(version.name, version.doseText),
                        comment:
                            entry.change === 'added'
                                ? formatSchedule(formatter, version, weekStart)
                                : previousVersion &&
                                  formatVersionChange(
                                      formatter,
                                      previousVersion,
                                      version,
                                      weekStart,
                                  ),
                        record: isLatest ? medication : undefined,
                    }),
                ),
            };
    }
}

export const ActivityRow = memo(function ActivityRow({
    entry,
    isUnseen,
}: {
    entry: ActivityEntry;
    isUnseen: boolean;
}): ReactNode {
    const formatter = useFormatter();
    const { leading, label, lines } = describeEntry(
        formatter,
        entry,
        useMemberNames()(entry.byUser),
        useSession().user.weekStart,
    );
    const note = entry.kind === 'note' ? entry.note : undefined;
    const isStacked = useIsStackedLayout();
    const Container = note ? Touchable : View;
    return (
        <Container
            {...(note && {
                onPress: () => openScreen('Note', { id: note.id }),
            })}
            style={styles.row}
            testID='activity-row'
        >
            {!isStacked && leading}
            <Column gap={4} isFlexible style={styles.lines}>
                <StackableRow gap={isStacked ? 0 : 8} style={styles.summary}>
                    <Column gap={1} isFlexible>
                        {lines.map(({ title, comment }, index) => (
                            <View key={index}>
                                <AppText variant='row' isUserText>
                                    {title}
                                </AppText>
                                {comment ? (
                                    <AppText
                                        variant='caption'
                                        color='secondary'
                                        isUserText
                                    >
                                        {comment}
                                    </AppText>
                                ) : null}
                            </View>
                        ))}
                        <AppText variant='caption'>{label}</AppText>
                    </Column>
                    <Row gap={6}>
                        {isUnseen && (
                            <UnreadDot label={formatter.t('notes.unseen')} />
                        )}
                        <AppText variant='caption'>
                            {formatter.formatTime(entry.occurredAt)}
                        </AppText>
                    </Row>
                </StackableRow>
                {note && <NoteText note={note} numberOfLines={8} />}
                {lines.some(({ record }) => record?.isPending) && (
                    <PendingPill />
                )}
            </Column>
        </Container>
    );
});
