/** The system's side of notifications, which tests read and assign. */
export const systemState = {};

beforeEach(() => {
    Object.assign(systemState, {
        permission: { status: 'granted', canAskAgain: true },
        promptResult: { status: 'granted', canAskAgain: true },
        scheduled: new Map(),
        displayed: [],
        channels: {},
        lastResponse: null,
    });
});

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

export const setNotificationHandler = jest.fn();
export const addNotificationResponseReceivedListener = jest.fn(() => ({
    remove: jest.fn(),
}));
export const getPermissionsAsync = async () => systemState.permission;
export const requestPermissionsAsync = async () =>
    (systemState.permission = systemState.promptResult);
export const getLastNotificationResponse = () => systemState.lastResponse;
export const clearLastNotificationResponse = () =>
    void (systemState.lastResponse = null);
export const setNotificationChannelAsync = async (id, channel) =>
    void (systemState.channels[id] = channel);
export const getAllScheduledNotificationsAsync = async () => [
    ...systemState.scheduled.values(),
];
export const cancelScheduledNotificationAsync = async (id) =>
    void systemState.scheduled.delete(id);
export const cancelAllScheduledNotificationsAsync = async () =>
    systemState.scheduled.clear();
export const dismissAllNotificationsAsync = async () =>
    void (systemState.displayed = []);

export async function scheduleNotificationAsync(request) {
    if (request.trigger.type === 'date')
        systemState.scheduled.set(request.identifier, request);
    else systemState.displayed.push(request);
}
