import { isRtlLocale } from '@marva/domain/locales';
import { countDoneTasks, groupByRoutine } from '@marva/domain/tasks/schedule';
import {
    addDays,
    getMonthDay,
    getWeekday,
    type LocalDate,
} from '@marva/domain/time/local-date';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import {
    DeferredContent,
    useDeferredItems,
} from '../../components/ui/DeferredContent';
import { Icon } from '../../components/ui/Icon';
import { PeriodStepper } from '../../components/ui/PeriodStepper';
import { Column, Row } from '../../components/ui/Stack';
import { useTaskHistory, type Task } from '../../features/tasks/queries';
import { useFormatter } from '../../i18n/use-formatter';
import { useAppTheme } from '../../styles/theme';
import { DayTaskList } from './DayTaskList';
import { STATE_APPEARANCES } from './task-states';

const CELL_GAP = 4;
const INITIAL_ROW_COUNT = 10;

const styles = StyleSheet.create({
    column: { flex: 1 },
    cell: {
        height: 28,
        borderRadius: 8,
        borderWidth: 1,
        alignItems: 'center',
        justifyContent: 'center',
    },
    heading: { alignItems: 'baseline' },
});

function StateCell({ task }: { task: Task }): ReactNode {
    const { t, joinParts, formatWeekday } = useFormatter();
    const { icon, tone } = STATE_APPEARANCES[task.state];
    const { color, container } = useAppTheme().tones[tone];
    return (
        <View
            accessible
            role='img'
            aria-label={joinParts(
                formatWeekday(getWeekday(task.date)),
                t(`tasks.states.${task.state}`),
            )}
            style={[
                styles.cell,
                { backgroundColor: container, borderColor: `${color}40` },
            ]}
        >
            <Icon name={icon} size={15} color={tone} />
        </View>
    );
}

const CompletionGrid = memo(function CompletionGrid({
    dates,
    tasks,
}: {
    dates: LocalDate[];
    tasks: Task[];
}): ReactNode {
    const { t, today, locale, formatWeekday } = useFormatter();
    const rows = useDeferredItems(groupByRoutine(tasks), INITIAL_ROW_COUNT);
    const renderCells = (
        renderCell: (date: LocalDate) => ReactNode,
    ): ReactNode => (
        <Row gap={CELL_GAP}>
            {dates.map((date) => (
                <View key={date} style={styles.column}>
                    {renderCell(date)}
                </View>
            ))}
        </Row>
    );
    return (
        <Card testID='completion-grid'>
            <Row gap={6} isWrapping style={styles.heading}>
                <AppText variant='numeral'>
                    {t('tasks.fraction', {
                        done: countDoneTasks(tasks),
                        total: tasks.length,
                    })}
                </AppText>
                <AppText variant='caption'>{t('tasks.doneInWeek')}</AppText>
            </Row>
            {rows.length > 0 &&
                renderCells((date) => (
                    <AppText
                        variant='small'
                        color={date === today ? 'brand' : 'caption'}
                        maxFontScale={1.3}
                        isCentered
                    >
                        {`${formatWeekday(getWeekday(date), isRtlLocale(locale) ? 'narrow' : 'short')}\n${getMonthDay(date)}`}
                    </AppText>
                ))}
            {rows.map((row) => (
                <Column key={row.id} gap={CELL_GAP}>
                    <Row style={styles.heading}>
                        <AppText
                            variant='label'
                            isUserText
                            style={styles.column}
                        >
                            {row.title}
                        </AppText>
                        <AppText variant='caption'>{row.time}</AppText>
                    </Row>
                    {renderCells((date) => {
                        const task = row.tasks.find(
                            (candidate) => candidate.date === date,
                        );
                        return task && <StateCell task={task} />;
                    })}
                </Column>
            ))}
        </Card>
    );
});

export function TaskHistory(): ReactNode {
    const { t, today, formatDateWithWeekday } = useFormatter();
    const { dates, tasks } = useTaskHistory();
    const [dayOffset, setDayOffset] = useState(-1);
    const date = addDays(today, dayOffset);
    const createStepHandler = (step: number): (() => void) | undefined =>
        dates.includes(addDays(date, step))
            ? () => setDayOffset(dayOffset + step)
            : undefined;
    return (
        <>
            <CompletionGrid dates={dates} tasks={tasks} />
            <Column gap={0}>
                <PeriodStepper
                    title={formatDateWithWeekday(date)}
                    previousLabel={t('tasks.previousDay')}
                    nextLabel={t('tasks.nextDay')}
                    onPrevious={createStepHandler(-1)}
                    onNext={createStepHandler(1)}
                />
                <DeferredContent>
                    <DayTaskList
                        date={date}
                        tasks={tasks.filter((task) => task.date === date)}
                    />
                </DeferredContent>
            </Column>
        </>
    );
}
