import type { LocalDate } from '@marva/domain/time/local-date';
import { toLocalDate } from '@marva/domain/time/zoned-time';
import isDeepEqual from 'fast-deep-equal';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Avatar } from '../../components/ui/Avatar';
import { CARD_PADDING } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { PendingPill, Pill } from '../../components/ui/Pill';
import { Row } from '../../components/ui/Stack';
import { Touchable } from '../../components/ui/Touchable';
import {
    useCurrentMember,
    useMemberNames,
    usePermission,
} from '../../features/circles/queries';
import {
    markTask,
    reopenTask,
    saveTaskTake,
} from '../../features/tasks/mutations';
import { useIsUnassigned, type Task } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { openScreen } from '../../navigation/actions';
import { MIN_TOUCH_SIZE, RADIUS } from '../../styles/theme';
import { createThemedStyles } from '../../styles/themed-styles';
import { useIsStackedLayout } from '../../styles/use-layout';
import { STATE_APPEARANCES } from './task-states';

interface TaskRowProps {
    task: Task;
    /** The day that the list shows; a task of another day names its own. */
    listDate: LocalDate;
    isReadOnly?: boolean;
}

const useStyles = createThemedStyles(({ palette, tones }) => ({
    row: { paddingEnd: CARD_PADDING },
    // As wide as an icon tile with its margins, so titles align with those of other rows.
    checkArea: {
        width: 66,
        minHeight: MIN_TOUCH_SIZE,
        alignSelf: 'stretch',
        alignItems: 'center',
        justifyContent: 'center',
    },
    narrowCheckArea: { width: 50 },
    check: {
        width: 26,
        height: 26,
        borderRadius: RADIUS.pill,
        alignItems: 'center',
        justifyContent: 'center',
    },
    open: { borderWidth: 2, borderColor: palette.inputOutline },
    done: { backgroundColor: tones.success.color },
    skipped: { backgroundColor: palette.caption },
    unavailable: { borderStyle: 'dotted' },
    content: { columnGap: 8 },
    lines: {
        paddingEnd: 8,
        flexGrow: 1,
        flexShrink: 1,
        flexBasis: 128,
        minHeight: 60,
        paddingVertical: 10,
        gap: 1,
        alignItems: 'flex-start',
        justifyContent: 'center',
    },
    stackedContent: { paddingVertical: 10, rowGap: 4 },
    fullWidthLines: { flexBasis: '100%', paddingVertical: 0 },
    status: {
        minHeight: MIN_TOUCH_SIZE,
        maxWidth: '100%',
        justifyContent: 'center',
    },
}));

function openTask({ id, date }: Task): void {
    openScreen('Task', { id, date });
}

function TaskCheckbox({
    task,
    canMark,
}: {
    task: Task;
    canMark: boolean;
}): ReactNode {
    const { t } = useFormatter();
    const styles = useStyles();
    const member = useCurrentMember();
    const areaStyle = [
        styles.checkArea,
        useIsStackedLayout() && styles.narrowCheckArea,
    ];
    const { state } = task;
    const toggleTask = (): Promise<void> | void => {
        if (state === 'open') return markTask(task, { state: 'done' });
        // An accidental tap must erase neither a note nor another member's mark.
        return task.doneBy === member.id && !task.note
            ? reopenTask(task)
            : openTask(task);
    };
    const indicator = (
        <View
            style={[
                styles.check,
                styles[state],
                !canMark && styles.unavailable,
            ]}
        >
            {state !== 'open' && (
                <Icon
                    name={STATE_APPEARANCES[state].icon}
                    size={18}
                    color='onFill'
                />
            )}
        </View>
    );
    return canMark ? (
        <Touchable
            role='checkbox'
            aria-checked={state === 'skipped' ? 'mixed' : state === 'done'}
            aria-label={task.title}
            onPress={toggleTask}
            style={areaStyle}
        >
            {indicator}
        </Touchable>
    ) : (
        <View
            accessible
            role='img'
            aria-label={t(`tasks.states.${state}`)}
            style={areaStyle}
        >
            {indicator}
        </View>
    );
}

function TaskStatus({
    task,
    canMark,
}: {
    task: Task;
    canMark: boolean;
}): ReactNode {
    const { t, joinParts } = useFormatter();
    const getMemberName = useMemberNames();
    const isUnassigned = useIsUnassigned(task);
    const styles = useStyles();
    const isStacked = useIsStackedLayout();
    if (task.isPending)
        return (
            <View style={styles.status}>
                <PendingPill />
            </View>
        );
    if (task.state !== 'open') return null;
    if (!isUnassigned)
        return !isStacked && <Avatar name={getMemberName(task.assigneeId)} />;
    return (
        canMark && (
            <Pill
                tone='brand'
                icon='hand-right-outline'
                label={t('tasks.take')}
                accessibilityLabel={joinParts(t('tasks.take'), task.title)}
                onPress={() => saveTaskTake(task)}
            />
        )
    );
}

// Untouched instances are derived anew on each change, so props are compared by value.
export const TaskRow = memo(function TaskRow({
    task,
    listDate,
    isReadOnly,
}: TaskRowProps): ReactNode {
    const { t, joinParts, timezone, formatDay, formatTime, formatDateTime } =
        useFormatter();
    const styles = useStyles();
    const getMemberName = useMemberNames();
    const canMark = usePermission('care.mark') && !isReadOnly;
    const isStacked = useIsStackedLayout();
    const Lines = isReadOnly ? View : Touchable;
    const isOtherDay = task.date !== listDate;
    const isOverdue = !task.doneAt && task.date < listDate;
    const subtitle = task.doneAt
        ? joinParts(
              t(`tasks.states.${task.state}`),
              getMemberName(task.doneBy),
              toLocalDate(task.doneAt, timezone) === listDate
                  ? formatTime(task.doneAt)
                  : formatDateTime(task.doneAt),
          )
        : joinParts(
              isOverdue && t('tasks.overdue'),
              isOtherDay && formatDay(task.date),
              task.time ?? (!isOtherDay && t('tasks.anyTime')),
              task.assigneeId && getMemberName(task.assigneeId),
          );
    return (
        <Row gap={0} style={styles.row} testID='task-row'>
            <TaskCheckbox task={task} canMark={canMark} />
            <Row
                gap={0}
                isFlexible
                isWrapping
                style={[styles.content, isStacked && styles.stackedContent]}
            >
                <Lines
                    {...(!isReadOnly && { onPress: () => openTask(task) })}
                    style={[styles.lines, isStacked && styles.fullWidthLines]}
                >
                    <AppText
                        variant='row'
                        color={task.doneAt ? 'secondary' : 'text'}
                        isUserText
                    >
                        {task.title}
                    </AppText>
                    <AppText
                        variant='caption'
                        color={isOverdue ? 'warning' : 'caption'}
                    >
                        {subtitle}
                    </AppText>
                    {task.note ? (
                        <AppText
                            variant='caption'
                            color='secondary'
                            numberOfLines={2}
                            isUserText
                        >
                            {task.note}
                        </AppText>
                    ) : null}
                </Lines>
                <TaskStatus task={task} canMark={canMark} />
            </Row>
        </Row>
    );
}, isDeepEqual);
