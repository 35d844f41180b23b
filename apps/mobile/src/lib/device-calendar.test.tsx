import { format } from 'date-fns/format';
import {
    createEventInCalendarAsync,
    requestCalendarPermissionsAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { copyToDeviceCalendar } from './device-calendar';

jest.mock('expo-calendar/legacy', () => ({
    createEventInCalendarAsync: jest.fn(),
    requestCalendarPermissionsAsync: jest.fn(),
}));

const occurrence = {
    title: 'Eye clinic',
    location: 'Carmel',
    start: '2027-04-21T21:00:00.000Z',
    end: '2027-04-22T21:00:00.000Z',
    isAllDay: false,
    firstDate: '2027-04-22',
    lastDate: '2027-04-22',
};

function mockDevice(version, isGranted) {
    jest.clearAllMocks();
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    requestCalendarPermissionsAsync.mockResolvedValue({ granted: isGranted });
}

test('a current system opens its form without asking for access', async () => {
    mockDevice('18.1', false);
    expect(await copyToDeviceCalendar(occurrence)).toBe('opened');
    expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
    expect(createEventInCalendarAsync).toHaveBeenCalledWith({
        title: 'Eye clinic',
        location: 'Carmel',
        allDay: false,
        startDate: new Date(occurrence.start),
        endDate: new Date(occurrence.end),
    });
});

test('an all-day event keeps its date in the timezone of the device', async () => {
    mockDevice('16.4', true);
    await copyToDeviceCalendar({ ...occurrence, isAllDay: true });
    const [{ startDate, endDate }] = createEventInCalendarAsync.mock.lastCall;
    expect(
        [startDate, endDate].map((date) => format(date, 'yyyy-MM-dd')),
    ).toEqual(['2027-04-22', '2027-04-22']);
});

test('a denied permission is reported on iOS 16, and is not needed on Android', async () => {
    mockDevice('16.4', false);
    const isIos = Platform.OS === 'ios';
    expect(await copyToDeviceCalendar(occurrence)).toBe(
        isIos ? 'denied' : 'opened',
    );
    expect(createEventInCalendarAsync).toHaveBeenCalledTimes(isIos ? 0 : 1);
});
