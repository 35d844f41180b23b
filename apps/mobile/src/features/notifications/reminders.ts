import { deriveId } from '@marva/domain/ids';
import {
    planReminders,
    type DoseReminderChoices,
    type PlannedReminder,
} from '@marva/domain/reminders/planner';
import { HOUR_MS } from '@marva/domain/time/local-date';
import { addMinutes, fromEpochMs } from '@marva/domain/time/zoned-time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';
import { queryClient } from '../../api/client';
import { subscribeToForeground } from '../../lib/app-activity';
import { getNow } from '../../lib/clock';
import { notificationCenter } from '../../lib/notifications/notification-center';
import type { DeviceNotification } from '../../lib/notifications/types';
import { useLocaleStore } from '../../stores/locale-store';
import { selectView } from '../../sync/optimistic-view';
import type { SyncState, SyncStore } from '../../sync/sync-state';
import { runUserTask } from './device-tasks';

const ID_PREFIX = 'reminder/';
const CHOICES_QUERY_KEY = ['dose-reminder-choices'];
/** Lets a tap's result render first, and merges the changes of one synchronization. */
const REPLAN_DELAY_MS = 250;
/** The system may fire a reminder this late, so one that is due and still valid is not cancelled. */
const DELIVERY_TOLERANCE_MINUTES = 15;
const TEST_REMINDER_DELAY_MS = 5_000;

function getChoicesKey(userId: string): string {
    return `marva/dose-reminders/${userId}`;
}

async function readChoices(userId: string): Promise<DoseReminderChoices> {
    return JSON.parse(
        (await AsyncStorage.getItem(getChoicesKey(userId))) ?? '{}',
    ) as DoseReminderChoices;
}

/** The id derives from the content, so a changed reminder replaces its predecessor. */
function toNotification({
    circleId,
    key,
    fireAt,
    path,
    text,
}: PlannedReminder): DeviceNotification & { fireAt: string } {
    const { title, body } = text[useLocaleStore.getState().locale];
    return {
        id: `${ID_PREFIX}${circleId}/${deriveId(key, fireAt, path, title, body)}`,
        channel: 'reminders',
        title,
        body,
        target: { circleId, path },
        fireAt,
    };
}

/** Makes the device's scheduled reminders match the records of all circles of `userId`. */
export function replanReminders(userId: string): Promise<void> {
    return runUserTask(userId, async (session) => {
        if ((await notificationCenter.getPermission()) !== 'granted') return;
        const choices = await readChoices(userId);
        const scheduledIds = await notificationCenter.listScheduledIds();
        const state = session.engine.store.getState();
        const circles = (session.circles ?? []).map(({ id }) => ({
            circleId: id,
            tables: selectView(state, id),
        }));
        const planned = planReminders({
            userId,
            circles,
            choices,
            now: addMinutes(getNow(), -DELIVERY_TOLERANCE_MINUTES),
        }).map(toNotification);
        // A circle whose cache was evicted keeps its reminders until its records return.
        const retainedPrefixes = [
            ...planned.map(({ id }) => id),
            ...circles
                .filter(({ tables }) => !tables.circle)
                .map(({ circleId }) => ID_PREFIX + circleId),
        ];
        for (const id of scheduledIds) {
            if (
                id.startsWith(ID_PREFIX) &&
                !retainedPrefixes.some((prefix) => id.startsWith(prefix))
            )
                await notificationCenter.cancelNotification(id);
        }
        for (const { fireAt, ...notification } of planned) {
            if (fireAt > getNow() && !scheduledIds.includes(notification.id))
                await notificationCenter.scheduleNotification(
                    notification,
                    fireAt,
                );
        }
    });
}

/** Replans now, on each change in `store`, and as time passes. Returns the function that stops it. */
export function startReminderPlanning(store: SyncStore): () => void {
    let replanTimer: ReturnType<typeof setTimeout> | undefined;
    const requestReplan = (): void => {
        replanTimer ??= setTimeout(() => {
            replanTimer = undefined;
            // The next replan completes a failed one.
            replanReminders(store.getState().userId).catch(() => undefined);
        }, REPLAN_DELAY_MS);
    };
    const listInputs = ({ queue, caches }: SyncState): unknown[] => [
        queue,
        ...Object.values(caches).map(({ tables }) => tables),
    ];
    const hourlyTimer = setInterval(requestReplan, HOUR_MS);
    const cleanups = [
        store.subscribe(
            (state, previous) =>
                shallow(listInputs(state), listInputs(previous)) ||
                requestReplan(),
        ),
        useLocaleStore.subscribe(requestReplan),
        subscribeToForeground(requestReplan),
        () => clearInterval(hourlyTimer),
        () => clearTimeout(replanTimer),
    ];
    requestReplan();
    return () => cleanups.forEach((cleanUp) => cleanUp());
}

export function useDoseReminderChoices(
    userId: string,
): DoseReminderChoices | undefined {
    return useQuery({
        queryKey: CHOICES_QUERY_KEY,
        queryFn: () => readChoices(userId),
    }).data;
}

export async function setDoseReminders(
    userId: string,
    circleId: string,
    isEnabled: boolean,
): Promise<void> {
    const choices = { ...(await readChoices(userId)), [circleId]: isEnabled };
    await AsyncStorage.setItem(getChoicesKey(userId), JSON.stringify(choices));
    queryClient.setQueryData(CHOICES_QUERY_KEY, choices);
    await replanReminders(userId);
}

/** The delay lets the user lock the screen first. */
export function scheduleTestReminder(
    title: string,
    body: string,
): Promise<void> {
    const fireAt = fromEpochMs(Date.parse(getNow()) + TEST_REMINDER_DELAY_MS);
    return notificationCenter.scheduleNotification(
        {
            id: `test/${fireAt}`,
            channel: 'reminders',
            title,
            body,
            target: { circleId: null, path: '/settings/notifications' },
        },
        fireAt,
    );
}
